<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/inter_300light" app:fontStyle="normal" app:fontWeight="300"/>
  <font app:font="@font/inter_400regular" app:fontStyle="normal" app:fontWeight="400"/>
  <font app:font="@font/inter_500medium" app:fontStyle="normal" app:fontWeight="500"/>
  <font app:font="@font/inter_600semi_bold" app:fontStyle="normal" app:fontWeight="600"/>
</font-family>