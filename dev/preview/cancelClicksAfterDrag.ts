const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, which would press the swiped card. A finger's drag does not. */
export function cancelClicksAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', event => (startX = event.clientX), { capture: true });
  addEventListener(
    'click',
    event => {
      const isMouseClick = event.detail > 0;
      if (isMouseClick && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
        event.stopPropagation();
    },
    { capture: true }
  );
}
