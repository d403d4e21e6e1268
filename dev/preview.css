@font-face {
  font-family: 'Inter-Regular';
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scroll bars and no focus outline around a text input. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* React Native does not shrink a view unless it is asked to. */
svg {
  flex-shrink: 0;
}
