<resources>
  <string name="app_name">"鸿雁账"</string>
  <string name="widget_description">"今日、本周和本月的个人与商务支出。"</string>
  <string name="widget_label">"支出概览"</string>
</resources>