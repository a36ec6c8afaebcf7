/** Driver mode's work outside React. */
export function createDriverServices(_services) {
  return {};
}
