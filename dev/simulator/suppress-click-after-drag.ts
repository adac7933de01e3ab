const MAX_CLICK_DISTANCE_PX = 10;

/** A browser sends a click at the end of a mouse swipe, which would also press the swiped row. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE_PX)
        event.stopPropagation();
    },
    { capture: true },
  );
}
