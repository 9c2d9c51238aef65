<!-- Only JavaScript names this icon, so the resource shrinker cannot see its use. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
