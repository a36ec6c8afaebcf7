import { SingleBar } from 'cli-progress';

/** Runs `work(advance)` under a progress bar, which shows only on a terminal. */
export async function withProgress(title, total, work) {
  const bar = new SingleBar({ format: `${title} [{bar}] {percentage}%`, clearOnComplete: true });
  bar.start(total, 0);
  try {
    return await work((steps = 1) => bar.increment(steps));
  } finally {
    bar.stop();
  }
}
