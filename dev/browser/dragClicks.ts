const MAX_TAP_DISTANCE = 16;

/** A mouse drag ends with a click on the control under its start. A swipe on a phone does not. */
export function suppressDragClicks(): void {
  let start = { x: 0, y: 0 };

  function handlePointerDown({ x, y }: PointerEvent) {
    start = { x, y };
  }

  function handleClick(event: MouseEvent) {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.x - start.x, event.y - start.y);
    if (isFromPointer && distance > MAX_TAP_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
