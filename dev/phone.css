@font-face {
  font-family: Inter-Regular;
  src: url('../android/app/src/main/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../android/app/src/main/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../android/app/src/main/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../android/app/src/main/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Lucide;
  src: url('../node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

* {
  scrollbar-width: none;
}

body {
  margin: 0;
  overflow: hidden;
}

input:focus,
textarea:focus {
  outline: none;
}

.activity {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}
