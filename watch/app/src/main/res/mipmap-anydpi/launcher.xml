<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@android:color/black" />
    <foreground>
        <inset
            android:drawable="@drawable/flag"
            android:inset="28%" />
    </foreground>
</adaptive-icon>
