<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Colours the text cursor and the system's date and time pickers. -->
        <item name="colorAccent">@color/brand</item>
    </style>
</resources>
