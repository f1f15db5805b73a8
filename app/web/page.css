/* What React Native's styles cannot say: the page before the app runs, and focus rings. */
html {
  color-scheme: light dark;
  background: light-dark(#f6f6f6, #131313);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid light-dark(#1f1f1f, #ffffff);
  outline-offset: -2px;
}

/* A field draws the ring around its whole box. */
input:not([type='range']):focus-visible,
textarea:focus-visible {
  outline: none;
}

input {
  font-family: system-ui, sans-serif;
}
