/**
 * On a phone, a touch belongs to the view on which it began. A browser clicks whatever is under the finger
 * when it lifts, such as the scrim of the sheet that a long press has just opened.
 */
export function preventRetargetedClicks(): void {
  document.addEventListener('touchend', (event) => {
    const touch = event.changedTouches[0];
    if (!touch || !event.cancelable || !(event.target instanceof Element)) return;
    const modal = document.elementFromPoint(touch.clientX, touch.clientY)?.closest('[aria-modal]');
    if (modal && !modal.contains(event.target)) event.preventDefault();
  });
}
