<!-- Written by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="52" android:viewportHeight="52">
  <group android:translateX="14" android:translateY="14">
    <path android:pathData="M3.5,7.6 L12,2.8 L20.5,7.6 Z" android:fillColor="#D6A832" android:strokeColor="#D6A832" android:strokeWidth="1.7" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M7.8,18 V11 M5.2,13.6 L7.8,11 L10.4,13.6 M16.2,11 V18 M13.6,15.4 L16.2,18 L18.8,15.4 M3.5,21.2 H20.5" android:strokeColor="#D6A832" android:strokeWidth="1.7" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
