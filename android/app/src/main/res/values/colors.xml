<resources>
  <color name="app_background">#F6F9F7</color>
  <color name="app_primary">#047857</color>
  <color name="ic_launcher_background">#047857</color>
</resources>
