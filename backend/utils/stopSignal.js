/** Resolves on SIGTERM or Ctrl-C. A repeat is ignored, since npm passes each signal on once more. */
export const stopSignal = () =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
