<!-- assets/logo.svg, inside the safe zone of an adaptive icon -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="144"
        android:translateY="144">
        <path
            android:pathData="M-47.4,47.4A67,67 0 1 1 47.4,47.4"
            android:strokeAlpha="0.16"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <path
            android:pathData="M-47.4,47.4A67,67 0 1 1 65.3,-15.1"
            android:strokeColor="#86DF20"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <path
            android:fillColor="#86DF20"
            android:pathData="M-5,-14h10a2,2 0 0 1 2,2v35a2,2 0 0 1 -2,2h-10a2,2 0 0 1 -2,-2v-35a2,2 0 0 1 2,-2z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M-28,-23v-2a2,2 0 0 1 2,-2h6a2,2 0 0 1 2,2v2a4,4 0 0 1 4,4v42a4,4 0 0 1 -4,4h-10a4,4 0 0 1 -4,-4v-42a4,4 0 0 1 4,-4zM-27,-4h8a2,2 0 0 1 2,2v24a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-24a2,2 0 0 1 2,-2z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M-5,-23v-2a2,2 0 0 1 2,-2h6a2,2 0 0 1 2,2v2a4,4 0 0 1 4,4v42a4,4 0 0 1 -4,4h-10a4,4 0 0 1 -4,-4v-42a4,4 0 0 1 4,-4zM-4,-13h8a2,2 0 0 1 2,2v33a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-33a2,2 0 0 1 2,-2z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M18,-23v-2a2,2 0 0 1 2,-2h6a2,2 0 0 1 2,2v2a4,4 0 0 1 4,4v42a4,4 0 0 1 -4,4h-10a4,4 0 0 1 -4,-4v-42a4,4 0 0 1 4,-4zM19,-4h8a2,2 0 0 1 2,2v24a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-24a2,2 0 0 1 2,-2z" />
    </group>
</vector>
