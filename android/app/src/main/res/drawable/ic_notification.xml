<!-- Notifee looks this drawable up by name, from a notification's smallIcon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M12,3.7 L14.8,9.1 L20.7,10.1 L16.5,14.4 L17.4,20.3 L12,17.6 L6.6,20.3 L7.5,14.4 L3.3,10.1 L9.2,9.1 Z"
    android:strokeColor="#FFFFFF"
    android:strokeLineJoin="round"
    android:strokeWidth="3" />
</vector>
