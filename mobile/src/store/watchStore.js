/** Calls `listener` whenever the selected value changes. Returns a function that stops it. */
export function watchStore(store, select, listener) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    listener(value);
  });
}
