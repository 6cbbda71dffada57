<?xml version="1.0" encoding="utf-8"?>
<!-- The app draws its own field borders. AppCompat's underline can also crash a TextInput. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@android:color/transparent" />
</shape>
