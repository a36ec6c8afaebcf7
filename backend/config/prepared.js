const MARK = '/* prepared */';
const names = new Map();

/**
 * Marks SQL that each connection should plan once. It is for frequent statements that take longer to
 * plan than to run, and whose best plan does not depend on their values.
 */
export const prepared = (text) => `${MARK} ${text}`;

/** The name under which to prepare a statement, if it is marked. */
export function preparedNameOf(text) {
  if (typeof text !== 'string' || !text.startsWith(MARK)) return undefined;
  if (!names.has(text)) names.set(text, `tyari_${names.size}`);
  return names.get(text);
}
