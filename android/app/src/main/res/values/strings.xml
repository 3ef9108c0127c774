<resources>
  <string name="app_name">Automatic Lifelogging</string>
</resources>