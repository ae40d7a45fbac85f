/*
 * On a phone, a list scrolls under a gesture that has not activated. In a browser, Gesture Handler sets
 * `touch-action: none` on the gesture's view, which stops the list around it.
 */
#root [style*='overflow-anchor'] [style*='touch-action: none'] {
  touch-action: pan-y !important;
}
