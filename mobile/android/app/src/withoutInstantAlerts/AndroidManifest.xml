<!-- Merged into a release when EXPO_PUBLIC_INSTANT_ALERTS is "off". -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" tools:node="remove" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_SPECIAL_USE" tools:node="remove" />

  <application>
    <service android:name="app.notifee.core.ForegroundService" tools:node="remove" />
  </application>
</manifest>
