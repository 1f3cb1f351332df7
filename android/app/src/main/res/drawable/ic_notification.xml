<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="74"
    android:viewportHeight="74">
    <group android:translateX="2" android:translateY="13">
        <path
            android:pathData="M4,24 a20,20 0 1,0 40,0 a20,20 0 1,0 -40,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
        <path
            android:pathData="M26,24 a20,20 0 1,0 40,0 a20,20 0 1,0 -40,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
    </group>
</vector>
