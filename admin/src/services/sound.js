const VOLUME = 0.3;
const CHIME = { notesHz: [880, 1175], noteSeconds: 0.2, seconds: 0.9 };
const SIREN = { middleHz: 800, swingHz: 160, swingsPerSecond: 1.2 };

let audio;

/** A browser keeps a page silent until someone has clicked or typed in it. */
function output() {
  if (!audio) {
    audio = new AudioContext();
    for (const type of ['click', 'keydown']) {
      window.addEventListener(type, () => audio.resume(), { capture: true });
    }
  }
  return audio;
}

export const isSoundOn = () => output().state === 'running';

export function onSoundChange(listener) {
  output().addEventListener('statechange', listener);
  return () => output().removeEventListener('statechange', listener);
}

function startTone(frequency) {
  const tone = new OscillatorNode(output(), { type: 'triangle', frequency });
  const volume = new GainNode(output(), { gain: VOLUME });
  tone.connect(volume).connect(output().destination);
  tone.start();
  return { tone, volume };
}

export function playChime() {
  const now = output().currentTime;
  const { tone, volume } = startTone(CHIME.notesHz[0]);
  tone.frequency.setValueAtTime(CHIME.notesHz[1], now + CHIME.noteSeconds);
  volume.gain.setValueAtTime(VOLUME, now).linearRampToValueAtTime(0, now + CHIME.seconds);
  tone.stop(now + CHIME.seconds);
}

/** Sounds until the function that it gives is called. It needs no timer, which a hidden tab slows. */
export function startSiren() {
  const { tone } = startTone(SIREN.middleHz);
  const swing = new OscillatorNode(output(), { type: 'square', frequency: SIREN.swingsPerSecond });
  swing.connect(new GainNode(output(), { gain: SIREN.swingHz })).connect(tone.frequency);
  swing.start();
  return () => [tone, swing].forEach((each) => each.stop());
}
