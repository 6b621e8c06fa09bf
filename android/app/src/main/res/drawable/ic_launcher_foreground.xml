<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="23">
        <path
            android:pathData="M19,11 L29.5,45 C31.5,51.5 42,52 44,44"
            android:strokeColor="@color/logo_stick"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38.5,27 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0 z" />
    </group>
</vector>
