<!-- Android draws only the shape of a status bar icon, so the launcher's would be a blank disc. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2"
        android:pathData="M6,12a6,6 0,1 0,12 0a6,6 0,1 0,-12 0M12,2v20M2,12h20" />
</vector>
