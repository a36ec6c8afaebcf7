const DOUBLE_CLICK_MS = 500;
const SAME_SPOT_PX = { mouse: 6, pen: 12, touch: 24 };
const CONTROLS = 'a, button, input, select, textarea, label, tr';
const STATES = ['aria-label', 'aria-checked', 'aria-pressed', 'aria-expanded'];
const PARTS_OF_A_CLICK = ['pointerdown', 'mousedown', 'pointerup', 'touchend', 'mouseup', 'click'];

function pressOf({ target, clientX: x, clientY: y, timeStamp, pointerType }) {
  const control = target.closest(CONTROLS) ?? target;
  const meaning = [control.textContent, ...STATES.map((name) => control.getAttribute(name))].join();
  return { control, meaning, x, y, timeStamp, pointerType };
}

const landsOnSomethingNew = (first, second) =>
  second.timeStamp - first.timeStamp < DOUBLE_CLICK_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) <= SAME_SPOT_PX[second.pointerType] &&
  (second.control !== first.control || second.meaning !== first.meaning);

/**
 * Drops the second half of a double click if the first put something else under the pointer: the
 * next row's button, a dialog, or the same button with a new meaning. Moving the pointer or typing
 * shows that a click is meant, so quick work never waits.
 */
export function guardDoubleClicks() {
  let first = null;
  let isDropped = false;
  const listen = (types, listener) =>
    types.forEach((type) => window.addEventListener(type, listener, { capture: true }));

  listen(['pointerdown'], (event) => {
    const press = pressOf(event);
    isDropped = first !== null && landsOnSomethingNew(first, press);
    if (!isDropped) first = press;
  });

  listen(PARTS_OF_A_CLICK, (event) => {
    const isByKeyboard = event.type === 'click' && event.detail === 0;
    if (!isDropped || isByKeyboard) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  });

  listen(['beforeinput'], () => {
    first = null;
  });
}
