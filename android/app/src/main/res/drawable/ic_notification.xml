<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="-7.5" android:translateY="-5.25">
        <path
            android:pathData="M19,11 L29.5,45 C31.5,51.5 42,52 44,44"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38.5,27 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0 z" />
    </group>
</vector>
