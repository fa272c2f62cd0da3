html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f5f7fa;
  color: #16202f;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0f141d;
    color: #e9edf3;
  }
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* The app draws its own focus state on text fields. */
input[dir]:focus,
textarea:focus {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* native-stack sets `display: none` on a covered screen. FlashList then measures a height of 0
   for each row and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Approximates a system text size of 200%. Icons keep their size, as on a phone.
   `maxFontSizeMultiplier` has no effect, because react-native-web drops it. */
.large-text [dir='auto']:not([style*='MaterialDesignIcons'], [dir='auto'] *) {
  zoom: 2;
}

.preview-status {
  margin: auto;
  padding: 32px;
  font:
    16px/24px Inter-Regular,
    sans-serif;
  text-align: center;
}

.pin-hint {
  position: fixed;
  top: 0;
  left: 50%;
  margin: 6px 0;
  padding: 4px 12px;
  border-radius: 12px;
  background: #f2be63;
  color: #16202f;
  font:
    12px/16px Inter-SemiBold,
    sans-serif;
  white-space: nowrap;
  translate: -50%;
  pointer-events: none;
}
