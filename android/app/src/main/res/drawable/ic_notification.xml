<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M6.5,15.5 A5.5,5.5 0 0 1 17.5,15.5 Z" />
    <path
        android:pathData="M3,19 H21 M12,4.5 V7 M4.2,7.7 L6,9.5 M19.8,7.7 L18,9.5 M2,14.5 H3.5 M20.5,14.5 H22"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round" />
</vector>
