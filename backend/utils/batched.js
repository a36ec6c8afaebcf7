import DataLoader from 'dataloader';

/**
 * Turns `work(items)`, which gives a result for each, into a function of one item. Calls from requests
 * that arrive together share one `work`. No result is kept for a later call.
 */
export function batched(work) {
  const loader = new DataLoader(work, { cache: false, batchScheduleFn: setImmediate });
  return (item) => loader.load(item);
}
