<resources>
  <color name="colorAccent">#a5b4fc</color>
  <color name="splashscreen_background">#312e81</color>
</resources>