<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,6h18v4a2,2 0,0 0,0 4v4H3v-4a2,2 0,0 0,0 -4zM15,9v1M15,14v1"
        android:strokeColor="#D4A93F"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.6" />
</vector>
