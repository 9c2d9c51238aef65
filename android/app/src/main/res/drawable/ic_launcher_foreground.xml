<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path android:pathData="M38 58a16 16 0 0 1 32 0z" android:fillColor="#FFBD00"/>
    <path android:pathData="M54 30v5M34.2 38.2l3.5 3.5M73.8 38.2l-3.5 3.5" android:strokeColor="#FFBD00" android:strokeWidth="4" android:strokeLineCap="round"/>
    <path android:pathData="M32 65h44M42 74h24" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round"/>
  </group>
</vector>
