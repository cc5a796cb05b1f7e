/* Phones break Korean lines between words, and draw no browser outline inside a field. */
body {
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}
input:focus,
textarea:focus {
  outline: none;
}
* {
  scrollbar-width: thin;
}
