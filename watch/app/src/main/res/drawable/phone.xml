<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8.5,2h7a2,2 0,0 1,2 2v16a2,2 0,0 1,-2 2h-7a2,2 0,0 1,-2 -2V4a2,2 0,0 1,2 -2zM10,2.5v1h4v-1"
        android:strokeColor="#D4A93F"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.6" />
</vector>
