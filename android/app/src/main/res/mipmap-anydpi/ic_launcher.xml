<?xml version="1.0" encoding="utf-8"?>
<!-- API 24 and 25 have no adaptive icons: ic_launcher_foreground on a disc. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <path
        android:fillColor="@color/launcher_background"
        android:pathData="M2,38 a36,36 0 1,0 72,0 a36,36 0 1,0 -72,0 Z" />
    <group
        android:translateX="-16"
        android:translateY="-16">
        <path
            android:fillColor="#3DDC84"
            android:fillType="evenOdd"
            android:pathData="M35,37.5 L47.4,41 C50.2,41.7 52.3,40.2 52.8,37.2 C53.5,32.8 56.5,30 60.5,30 C63.7,30 66.2,31.8 67.4,34.6 L72,36.9 L68,39.1 C68,48.2 62.8,54.5 54.8,54.5 C45.8,54.5 40.4,47.4 35,37.5 Z M60.6,36.2 a1.5,1.5 0 1,0 3,0 a1.5,1.5 0 1,0 -3,0 Z M45.6,44.6 C48,48.8 51.2,50.6 54.6,50.6 C57.6,50.6 59.8,48.6 59.8,46 C59.8,43.8 58,42.4 55.8,42.7 C52.6,43.2 50.4,45 45.6,44.6 Z" />
        <path
            android:pathData="M52.6,54 V59.5 M57.6,53.6 V59.5"
            android:strokeColor="#3DDC84"
            android:strokeLineCap="round"
            android:strokeWidth="1.8" />
        <path
            android:pathData="M39,60 H69 a7.75,7.75 0 0 1 0,15.5 H39 a7.75,7.75 0 0 1 0,-15.5 Z"
            android:strokeColor="#3DDC84"
            android:strokeWidth="2.4" />
        <path
            android:pathData="M37.2,67.1 a2.9,2.9 0 1,0 5.8,0 a2.9,2.9 0 1,0 -5.8,0 M42.3,69.3 L44.3,71.3 M49.5,67.75 H63"
            android:strokeColor="#F3F5F3"
            android:strokeLineCap="round"
            android:strokeWidth="1.7" />
    </group>
</vector>
