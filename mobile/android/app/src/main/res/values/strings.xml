<resources>
  <string name="app_name">أسعار البنوك</string>
</resources>
