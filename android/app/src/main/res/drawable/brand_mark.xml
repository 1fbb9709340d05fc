<!-- The cart of src/assets/BrandMark.js, inside an adaptive icon's safe zone. The bed
     stops at the wheel, so that the drawing also works in one colour. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group android:translateX="31" android:translateY="37">
        <path
            android:fillColor="@color/accent"
            android:pathData="M10.5,1 h11 a2.5,2.5 0 0 1 2.5,2.5 v10 a2.5,2.5 0 0 1 -2.5,2.5 h-11 a2.5,2.5 0 0 1 -2.5,-2.5 v-10 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path
            android:fillColor="@color/accent_soft"
            android:pathData="M28.5,6 h8 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-8 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path
            android:strokeColor="@color/on_brand"
            android:strokeWidth="3.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:pathData="M2,20 H18.5 M25.5,20 H42 l12,-7 M12,29.5 a10,10 0 0 1 20,0 a10,10 0 0 1 -20,0 z" />
        <path
            android:fillColor="@color/on_brand"
            android:pathData="M19.2,29.5 a2.8,2.8 0 0 1 5.6,0 a2.8,2.8 0 0 1 -5.6,0 z" />
    </group>
</vector>
