/* Keeps the preview at a phone's width. The transform makes sheets position themselves inside it too. */
html {
  background: #59636e;
}
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}
* {
  scrollbar-width: none;
}
input {
  outline: none;
}
/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}
/* As on a phone, a covered screen keeps its layout. Its lists would otherwise measure 0 and render every row. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
