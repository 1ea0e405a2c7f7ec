<!-- The themed icon. Android keeps only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M54,35.9 L59.9,47.3 L72.5,49.4 L63.5,58.5 L65.5,71.2 L54,65.4 L42.5,71.2 L44.5,58.5 L35.5,49.4 L48.1,47.3 Z"
    android:strokeColor="#FFFFFF"
    android:strokeLineJoin="round"
    android:strokeWidth="7" />
</vector>
