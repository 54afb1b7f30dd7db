<?xml version="1.0" encoding="utf-8"?>
<!-- The Rollcall mark for Android's status bar: 20 dp of white in a 24 dp square. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
  <path
      android:pathData="M7,14.5 A7.5,7.5 0 1 0 22,14.5 A7.5,7.5 0 1 0 7,14.5 Z"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="5" />
  <path
      android:pathData="M4,39.5 V34.5 H8 A24,24 0 0 0 32,10.5 V8.5 H40 V39.5 Z"
      android:fillColor="#FFFFFF" />
</vector>
