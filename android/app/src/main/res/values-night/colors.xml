<resources>
  <color name="app_background">#0B110D</color>
  <color name="app_primary">#34D399</color>
</resources>
