// Corrects the route engine's times by what the fleet's own drives have shown. The logarithm of
// actual time over engine time is the sum of one effect for each trait of the drive. Each finished
// drive updates those effects, as in a Kalman filter that keeps no covariances.
//
// A model is `{ drives, trust, absorbedScale, effects }`. `effects` maps a trait's key to
// `{ size, doubt, at }`, where `doubt` is the share of its first variance that is left. Times are
// in milliseconds. docs/arrival-times.md says how the settings were chosen.
import { clamp, sumBy } from 'es-toolkit/math';
import { flatMetres } from '../../maps/shapes.js';
import { traitsOfDrive, traitsOfMoment } from './traits.js';

/** How much two drives with the same traits differ. */
const NOISE = 0.25;
/** A drive counts as if it were at most this many standard deviations off. */
const MOST_SURPRISE = 1.5;
/** No effect is ever certain, so that the model follows a city that changes. */
const LEAST_DOUBT = 0.002;

/** In a shorter drive, the moment of the tap counts for more than the traffic. */
export const SHORTEST_TIMED_SECONDS = 60;
/** Beyond these multiples of the engine's time, a tap was forgotten or made in advance. */
const BELIEVABLE_RATIO = { least: 1 / 3, most: 8 };

const DRIVES_BEFORE_TRUST = 20;
/** The share of what is left of ops' scale that each further drive takes over. */
const TAKEOVER_PER_DRIVE = 1 / 20;

/** At the engine's speeds, no drive through town averages more than these 40 km/h as the crow flies. */
const TOP_METRES_PER_SECOND = 11;
/** How much quicker than the city's traffic of the moment the quickest drive may be. */
const QUICKEST_EFFECT = Math.log(0.8);

const UNSEEN = { size: 0, doubt: 1, at: null };

export const untrainedModel = () => ({ drives: 0, trust: 0, absorbedScale: 0, effects: new Map() });

function effectOf({ effects }, { kind, key }, at) {
  const effect = effects.get(key) ?? UNSEEN;
  if (!kind.lastsMs || at <= effect.at) return effect;
  const left = Math.exp((effect.at - at) / kind.lastsMs);
  return { size: effect.size * left, doubt: 1 - (1 - effect.doubt) * left ** 2, at };
}

const totalEffect = (model, traits, at) =>
  sumBy(traits, (trait) => trait.share * effectOf(model, trait, at).size);

/**
 * Times drives that start at `at`. `secondsOf` takes `{ from, to }` with the engine's `metres` and
 * `seconds`. `leastSeconds` takes metres as the crow flies, and no drive that long is quicker.
 */
export function driveTimer(model, { at, etaScale }) {
  const { trust, absorbedScale } = model;
  const cityEffect = trust * totalEffect(model, traitsOfMoment(at), at) - absorbedScale;
  const factorOf = (effect) => etaScale * Math.exp(cityEffect + trust * effect);
  const leastFactor = factorOf(QUICKEST_EFFECT);

  return {
    leastSeconds: (metres) => Math.floor((metres / TOP_METRES_PER_SECOND) * leastFactor),
    secondsOf(drive) {
      const { from, to, seconds } = drive;
      const expected = seconds * factorOf(totalEffect(model, traitsOfDrive(drive, at), at));
      const least = Math.min(seconds, flatMetres(from, to) / TOP_METRES_PER_SECOND) * leastFactor;
      return Math.round(Math.max(expected, least));
    },
  };
}

function isBelievable({ seconds, actualSeconds }) {
  const ratio = actualSeconds / seconds;
  return (
    Math.min(seconds, actualSeconds) >= SHORTEST_TIMED_SECONDS &&
    ratio >= BELIEVABLE_RATIO.least &&
    ratio <= BELIEVABLE_RATIO.most
  );
}

/** A short drive names one zone several times. */
function merged(traits) {
  const byKey = new Map();
  for (const trait of traits) {
    byKey.set(trait.key, { ...trait, share: trait.share + (byKey.get(trait.key)?.share ?? 0) });
  }
  return [...byKey.values()];
}

/**
 * What a finished drive changes in the model, or null if its time cannot be believed. A `timing` is
 * what `secondsOf` takes, with `startedAt`, `endedAt` and `actualSeconds`.
 */
export function updateFrom(model, timing, etaScale) {
  if (!isBelievable(timing)) return null;
  const { seconds, actualSeconds, startedAt, endedAt } = timing;
  const traits = merged([...traitsOfMoment(startedAt), ...traitsOfDrive(timing, startedAt)]);
  const varianceOf = (trait) => effectOf(model, trait, endedAt).doubt * trait.kind.spread ** 2;

  const variance = NOISE ** 2 + sumBy(traits, (trait) => varianceOf(trait) * trait.share ** 2);
  const limit = MOST_SURPRISE * Math.sqrt(variance);
  const miss = Math.log(actualSeconds / seconds) - totalEffect(model, traits, endedAt);
  const surprise = clamp(miss, -limit, limit);

  const effects = traits.map((trait) => {
    const { size, doubt, at } = effectOf(model, trait, endedAt);
    const gain = (varianceOf(trait) * trait.share) / variance;
    return {
      key: trait.key,
      size: size + gain * surprise,
      doubt: Math.max(doubt * (1 - gain * trait.share), LEAST_DOUBT),
      at,
    };
  });

  const takeover = model.drives < DRIVES_BEFORE_TRUST ? 0 : TAKEOVER_PER_DRIVE;
  const moved = (value, towards) => value + (towards - value) * takeover;
  return {
    drives: model.drives + 1,
    trust: moved(model.trust, 1),
    absorbedScale: moved(model.absorbedScale, Math.log(etaScale)),
    effects,
  };
}

/** Changes the model in place, unless it already holds the update. */
export function applyUpdate(model, { effects, ...totals }) {
  if (totals.drives <= model.drives) return;
  Object.assign(model, totals);
  for (const { key, size, doubt, at } of effects) model.effects.set(key, { size, doubt, at });
}
