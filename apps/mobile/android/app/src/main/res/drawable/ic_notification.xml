<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M24 3C14.6 3 7 10.6 7 20C7 30.5 18.2 40.6 22.4 44.1A2.5 2.5 0 0 0 25.6 44.1C29.8 40.6 41 30.5 41 20C41 10.6 33.4 3 24 3ZM14.3 22.5C14.3 17.6 16.6 14.2 20.6 12.8L21.6 14.8C19.9 15.7 18.9 16.8 18.5 18.3A4.2 4.2 0 1 1 14.3 22.5ZM25.3 22.5C25.3 17.6 27.6 14.2 31.6 12.8L32.6 14.8C30.9 15.7 29.9 16.8 29.5 18.3A4.2 4.2 0 1 1 25.3 22.5Z" />
</vector>
