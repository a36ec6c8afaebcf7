/** Gives `enqueue(key, task)`, which runs the tasks of each key one after the other. */
export function createQueues() {
  const lastTurns = new Map();

  return async function enqueue(key, task) {
    const turn = Promise.resolve(lastTurns.get(key)).then(task, task);
    lastTurns.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastTurns.get(key) === turn) lastTurns.delete(key);
    }
  };
}
