<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@android:color/white" />
    <item
        android:width="112dp"
        android:height="112dp"
        android:drawable="@drawable/launch_icon"
        android:gravity="center" />
</layer-list>
