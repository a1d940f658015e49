<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M10,2.5h4v1.5h-1.2v2.04A8,8 0,0 1,20 14v1.5H4V14A8,8 0,0 1,11.2 6.04V4H10zM3,16.5h18a1,1 0,0 1,0 2H11l-5,3.5l0.8,-3.5H3a1,1 0,0 1,0 -2z" />
</vector>
