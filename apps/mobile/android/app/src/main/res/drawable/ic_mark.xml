<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#E5307F" android:pathData="M38,54a16,16 0,1 0,32 0a16,16 0,1 0,-32 0" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="4" android:pathData="M54,27v54M27,54h54" />
</vector>
