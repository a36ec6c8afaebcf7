// Remakes the sound that calls a driver: three rising bell notes, twice.
import { writeFile } from 'node:fs/promises';

const RATE = 22050;
const SECONDS = 2;
const NOTES = [0, 0.85].flatMap((bar) =>
  [784, 988, 1319].map((hertz, index) => ({ hertz, start: bar + index * 0.16 })),
);

function bell({ hertz, start }, time) {
  const age = Math.max(0, time - start);
  const phase = 2 * Math.PI * hertz * age;
  return (Math.sin(phase) + Math.sin(2 * phase) / 4) * Math.min(1, age * 200) * Math.exp(-6 * age);
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) => {
  const level = NOTES.reduce((sum, note) => sum + bell(note, index / RATE), 0);
  return 32000 * Math.tanh(level * 0.9);
});

const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const halves = (...values) => Buffer.from(Uint16Array.from(values).buffer);

await writeFile(new URL('../../../mobile/assets/ride_alert.wav', import.meta.url), [
  ...['RIFF', words(36 + samples.byteLength), 'WAVE'],
  ...['fmt ', words(16), halves(1, 1), words(RATE, RATE * 2), halves(2, 16)],
  ...['data', words(samples.byteLength), Buffer.from(samples.buffer)],
]);
