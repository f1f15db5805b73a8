<?xml version="1.0" encoding="utf-8"?>
<!-- A clock whose hands make a tick: the same path as public/favicon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,29a25,25 0 0,1 0,50a25,25 0 0,1 0,-50zM44,52.5L52,60.5L65.5,45.5M54,29v5.5M54,79v-5.5M29,54h5.5M79,54h-5.5"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>
