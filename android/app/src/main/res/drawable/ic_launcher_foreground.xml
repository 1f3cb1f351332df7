<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="148"
    android:viewportHeight="148">
    <group android:translateX="39" android:translateY="50">
        <path
            android:pathData="M4,24 a20,20 0 1,0 40,0 a20,20 0 1,0 -40,0 z"
            android:strokeColor="#0E5F72"
            android:strokeWidth="7" />
        <path
            android:pathData="M26,24 a20,20 0 1,0 40,0 a20,20 0 1,0 -40,0 z"
            android:strokeColor="#89C6CD"
            android:strokeWidth="7" />
        <path
            android:pathData="M44,24 a20,20 0 0,1 -20,20"
            android:strokeColor="#0E5F72"
            android:strokeWidth="7" />
    </group>
</vector>
