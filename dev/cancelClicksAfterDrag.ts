const DRAG_THRESHOLD_PX = 10;

/**
 * On a phone, a swipe cancels the press of the control beneath it. A browser
 * fires a click after a mouse drag, which would open the row that was swiped.
 */
export function cancelClicksAfterDrag(): void {
  let startX = 0;

  function cancelClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.abs(event.clientX - startX) > DRAG_THRESHOLD_PX) {
      event.stopPropagation();
    }
  }

  addEventListener("mousedown", (event) => (startX = event.clientX), true);
  addEventListener("click", cancelClick, true);
}
