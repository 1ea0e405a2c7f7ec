<resources>
  <string name="app_name">Tallystar</string>
</resources>
