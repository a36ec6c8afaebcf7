/** Gives `inLine(key, task)`, which runs the tasks of each key one after the other. */
export function createLines() {
  const lastInLine = new Map();

  return async function inLine(key, task) {
    const turn = Promise.resolve(lastInLine.get(key)).then(task, task);
    lastInLine.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    }
  };
}
