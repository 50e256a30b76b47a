<resources>
  <color name="splashscreen_background">#4f46e5</color>
  <color name="iconBackground">#4f46e5</color>
  <color name="colorPrimary">#4f46e5</color>
  <color name="colorAccent">#4f46e5</color>
</resources>