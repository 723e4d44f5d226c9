/** Not longer than the app's long-press delay. */
const HOLD_DURATION_MS = 250;

/**
 * Chromium starts to scroll, and cancels the pointer, when a touch moves. On a phone the drag
 * gesture takes priority after a long press, so this blocks scrolling for a touch that was held.
 */
export function enableTouchDrag(): void {
  let startTimeMs = 0;
  let firstMoveTimeMs: number | null = null;
  let wasCardDragged = false;

  function handleTouchStart(event: TouchEvent): void {
    startTimeMs = event.timeStamp;
    firstMoveTimeMs = null;
  }

  function handleTouchMove(event: TouchEvent): void {
    firstMoveTimeMs ??= event.timeStamp;
    if (event.cancelable && firstMoveTimeMs - startTimeMs >= HOLD_DURATION_MS) {
      event.preventDefault();
    }
  }

  function handlePointerUp(): void {
    wasCardDragged = document.querySelector('[data-testid="dragged-card"]') !== null;
  }

  /** Chromium also clicks where a held touch ends, which would close the menu that it has opened. */
  function handleTouchEnd(event: TouchEvent): void {
    if (event.cancelable && wasCardDragged) {
      event.preventDefault();
    }
  }

  document.addEventListener('touchstart', handleTouchStart, { capture: true });
  document.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
  document.addEventListener('pointerup', handlePointerUp, { capture: true });
  document.addEventListener('touchend', handleTouchEnd, { capture: true });
}
