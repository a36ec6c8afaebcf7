import { PAGE_SIZE } from '@tyari/common/limits.js';
import { Refusal } from '../../utils/refusal.js';
import { wordPatterns } from './wordSearch.js';

// The class of PostgreSQL's error codes for a value that cannot be read as its type.
const DATA_EXCEPTION = '22';

/** Conditions that are false are left out, so an optional filter reads `value && 'column = $value'`. */
export const allOf = (conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

/** A cursor is the sort key of a page's last row, as a JSON array. */
export function afterCursor({ order, newestFirst }) {
  const values = Object.values(order).map(
    (type, index) => `($cursor::jsonb ->> ${index})::${type}`,
  );
  return `(${Object.keys(order)}) ${newestFirst ? '<' : '>'} (${values})`;
}

/**
 * One page of a list, found by its key and not by an offset, with no count. `order` gives the SQL
 * type of each expression to sort by, and together they must tell all rows apart.
 */
export async function selectPage(sql, list, { cursor, q, ...values }) {
  const { columns, from, where = [], order, newestFirst } = list;
  const keys = Object.keys(order);
  const found = await sql(
    `SELECT ${columns}, jsonb_build_array(${keys})::text AS "sortKey"
     FROM ${from}
     WHERE ${allOf([...where, cursor && afterCursor(list)])}
     ORDER BY ${keys.map((key) => (newestFirst ? `${key} DESC` : key))}
     LIMIT ${PAGE_SIZE + 1}`,
    {
      ...values,
      wordPatterns: q && wordPatterns(q),
      cursor: cursor && Buffer.from(cursor, 'base64url').toString(),
    },
  ).catch((error) => {
    if (!cursor || !error.parent?.code?.startsWith(DATA_EXCEPTION)) throw error;
    throw new Refusal('invalid_input', { field: 'cursor', problem: 'unknown_cursor' });
  });

  const page = found.slice(0, PAGE_SIZE);
  return {
    rows: page.map(({ sortKey, ...row }) => row),
    nextCursor:
      found.length > PAGE_SIZE ? Buffer.from(page.at(-1).sortKey).toString('base64url') : null,
  };
}
