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
  /* Visible only in the keyboard's area. */
  background: #7b817d;
}

input:focus,
textarea:focus {
  outline: none;
}

.activity {
  position: fixed;
  inset: 0 0 var(--keyboard-height, 0);
  display: flex;
  flex-direction: column;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > [style*='safe-area-inset'] {
  padding: 28px 0 24px !important;

  /* A phone in landscape has its camera cutout at the side. */
  @media (max-height: 480px) and (orientation: landscape) {
    padding-left: 32px !important;
  }
}

/* The status bar's clock and the gesture bar. */
body::before,
body::after {
  position: fixed;
  z-index: 1;
  color-scheme: light dark;
  color: light-dark(#121513, white);
  pointer-events: none;
}

body::before {
  content: attr(data-time) / '';
  inset: 0 auto auto 28px;
  font: 13px/28px Inter-SemiBold;
}

body::after {
  content: '';
  inset: auto calc(50% - 54px) 10px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}
