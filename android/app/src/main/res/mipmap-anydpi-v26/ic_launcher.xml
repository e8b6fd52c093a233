<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_navy" />
    <foreground android:drawable="@drawable/logo" />
    <!-- A themed icon uses only the alpha channel. -->
    <monochrome android:drawable="@drawable/logo" />
</adaptive-icon>
