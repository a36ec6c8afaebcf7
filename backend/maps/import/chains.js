import { groupBy } from '../../utils/groupBy.js';

// A chain is a list of node ids.

export const isClosed = (chain) => chain.length > 3 && chain[0] === chain.at(-1);

/** The unbroken stretches of a chain in which every step passes `isKept(from, to)`. */
export function stretchesOf(chain, isKept) {
  const stretches = [[chain[0]]];
  for (let at = 1; at < chain.length; at++) {
    if (isKept(chain[at - 1], chain[at])) stretches.at(-1).push(chain[at]);
    else stretches.push([chain[at]]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** Joins chains that share an end. Each result runs the way that its first piece did. */
export function joinChains(pieces) {
  const ends = pieces.flatMap((piece) => [piece[0], piece.at(-1)].map((id) => ({ id, piece })));
  const endsById = groupBy(ends, ({ id }) => id);
  const unused = new Set(pieces);

  function extend(chain) {
    while (!isClosed(chain)) {
      const next = endsById.get(chain.at(-1)).find(({ piece }) => unused.has(piece))?.piece;
      if (!next) break;
      unused.delete(next);
      chain.push(...(next[0] === chain.at(-1) ? next : next.toReversed()).slice(1));
    }
    return chain;
  }

  const joined = [];
  for (const piece of unused) {
    unused.delete(piece);
    joined.push(extend(extend([...piece]).reverse()).reverse());
  }
  return joined;
}
