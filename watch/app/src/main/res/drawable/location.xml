<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,22c-4,-5 -7,-8.5 -7,-13a7,7 0,0 1,14 0c0,4.5 -3,8 -7,13zM12,6.5a2.5,2.5 0,1 0,0 5a2.5,2.5 0,1 0,0 -5z"
        android:strokeColor="#D4A93F"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.6" />
</vector>
