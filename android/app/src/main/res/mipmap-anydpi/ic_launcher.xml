<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="M16,0 h32 a16,16 0 0,1 16,16 v32 a16,16 0 0,1 -16,16 h-32 a16,16 0 0,1 -16,-16 v-32 a16,16 0 0,1 16,-16 z" />
    <path
        android:pathData="M19,11 L29.5,45 C31.5,51.5 42,52 44,44"
        android:strokeColor="@color/logo_stick"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M38.5,27 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0 z" />
</vector>
