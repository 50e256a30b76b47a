<resources>
  <string name="app_name">"Tallygoose"</string>
  <string name="widget_description">"Personal and business spending for today, this week and this month."</string>
  <string name="widget_label">"Spending"</string>
</resources>