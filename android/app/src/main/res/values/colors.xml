<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#FFFFFF</color>
  <color name="colorPrimary">#B3125E</color>
</resources>