<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF" android:pathData="M9,9h6v6h-6z" />
  <path android:strokeColor="#FFFFFFFF" android:strokeWidth="2" android:pathData="M3,12a9,9 0,1 0,18 0a9,9 0,1 0,-18 0z" />
</vector>
