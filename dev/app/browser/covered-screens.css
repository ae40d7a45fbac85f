/*
 * A covered screen keeps its layout on a phone, but the browser's navigators give it `display: none`.
 * A list that changes there would measure every row as 0 high, and mount all of them.
 */
#root [inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
