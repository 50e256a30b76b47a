<resources>
  <string name="app_name">Tallygoose</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <string name="widget_description">Personal and business spending for today, this week and this month.</string>
  <string name="widget_label">Spending</string>
  <string name="widget_spending_description" translatable="false">@string/widget_description</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
  <string name="ExpoLocalization_supportsRTL" translatable="false">false</string>
</resources>