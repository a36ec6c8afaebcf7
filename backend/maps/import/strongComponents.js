/** Yields each node that can be reached from `start` and isn't yet `seen`, after all that it leads to. */
function* walk(start, neighbours, seen) {
  if (seen.has(start)) return;
  seen.add(start);
  const trail = [start];
  while (trail.length > 0) {
    const next = neighbours.get(trail.at(-1))?.find((node) => !seen.has(node));
    if (next === undefined) {
      yield trail.pop();
    } else {
      seen.add(next);
      trail.push(next);
    }
  }
}

/** Splits a graph of `[from, to]` edges into groups whose nodes all reach each other (Kosaraju). */
export function strongComponents(edges) {
  const [ahead, behind] = [new Map(), new Map()];
  for (const [from, to] of edges) {
    ahead.set(from, (ahead.get(from) ?? []).concat(to));
    behind.set(to, (behind.get(to) ?? []).concat(from));
  }
  const [visited, grouped] = [new Set(), new Set()];
  const finished = [...ahead.keys()].flatMap((node) => [...walk(node, ahead, visited)]);
  return finished
    .reverse()
    .map((node) => [...walk(node, behind, grouped)])
    .filter((group) => group.length > 0);
}
