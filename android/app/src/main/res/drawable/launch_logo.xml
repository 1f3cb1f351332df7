<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="192dp"
    android:height="192dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="45" android:translateY="56">
        <path
            android:pathData="M4,24 a20,20 0 1,0 40,0 a20,20 0 1,0 -40,0 z"
            android:strokeColor="@color/app_primary"
            android:strokeWidth="7" />
        <path
            android:pathData="M26,24 a20,20 0 1,0 40,0 a20,20 0 1,0 -40,0 z"
            android:strokeColor="@color/app_primary_soft"
            android:strokeWidth="7" />
        <path
            android:pathData="M44,24 a20,20 0 0,1 -20,20"
            android:strokeColor="@color/app_primary"
            android:strokeWidth="7" />
    </group>
</vector>
