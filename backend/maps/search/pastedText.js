import { unescape } from 'node:querystring';
import { CITY_CENTRE } from '@tyari/common/city.js';
import { coordinatesIn } from '@tyari/common/coordinates.js';
import { metresBetween, roundPoint } from '@tyari/common/geo.js';
import { OpenLocationCode } from 'open-location-code';

const AROUND_THE_CITY_METRES = 100_000;

const LINK =
  /\b(?:[a-z]{4,15}:\/\/|geo:|google\.navigation:|(?:[a-z]{1,20}\.){1,3}[a-z]{2,5}\/(?=\S))\S*/gi;
const DEGREES = String.raw`-?\d{1,3}\.\d+`;
const PAIR = `(?<lat>${DEGREES})[,~_/][ +]*(?<lng>${DEGREES})`;

/** Where map apps put the marked spot or the destination in a link, the surest first. */
const SPOTS_IN_LINKS = [
  `.*!3d(?<lat>${DEGREES})!4d(?<lng>${DEGREES})`,
  `[?&](?:destination|daddr|to)=(?:ll\\.)?${PAIR}`,
  `/(?:dir|place|search)/(?:[^@]*/)?${PAIR}/?(?:$|[@?]|data)`,
  `/dir/.*!1d(?<lng>${DEGREES})!2d(?<lat>${DEGREES})`,
  `[?&:](?:q|query|coordinate|sp)=(?:loc:|point\\.|[^&@]*@)?[ +]*${PAIR}`,
  `[?&]m?lat=(?<lat>${DEGREES})&m?(?:lon|lng)=(?<lng>${DEGREES})`,
  `(?:[?&]ll=|^geo:)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));
const MIDDLE_OF_VIEW = new RegExp(`(?:@|[?&](?:cp|center)=|map=[\\d.]+/)${PAIR}`, 'i');
const NAME_IN_LINK = /(?:[?&](?:q|query|destination|daddr|address)=|\/(?:place|search)\/)([^&/?]+)/;

const DIGIT = '[2-9CFGHJMPQRVWX]';
const PLUS_CODE = new RegExp(`\\b(?!\\d+\\+597)(?:${DIGIT}{2}){2,4}\\+${DIGIT}{2,3}\\b`, 'i');
const plusCodes = new OpenLocationCode();

function spotIn(links, patterns) {
  const found = links
    .flatMap((link) => patterns.map((pattern) => pattern.exec(link)))
    .find(Boolean)?.groups;
  const spot = found && { lat: Number(found.lat), lng: Number(found.lng) };
  return spot && Math.abs(spot.lat) <= 90 && Math.abs(spot.lng) <= 180 ? spot : undefined;
}

/** A short code repeats every degree, so the town named after it says which one is meant. */
function spotOfPlusCode(text, findTown) {
  const [code] = PLUS_CODE.exec(text) ?? [];
  if (!code || !(plusCodes.isShort(code) || plusCodes.isFull(code))) return undefined;
  const { lat, lng } = findTown(text.split(code)[1]) ?? CITY_CENTRE;
  const cell = plusCodes.decode(plusCodes.recoverNearest(code, lat, lng));
  return roundPoint({ lat: cell.latitudeCenter, lng: cell.longitudeCenter });
}

/** People leave the minus sign out, or put the longitude first. */
function withSlipsUndone(spot) {
  const { lat, lng } = spot;
  const isNearCity = (point) => metresBetween(point, CITY_CENTRE) <= AROUND_THE_CITY_METRES;
  const meant = [
    { lat, lng: -lng },
    { lat: lng, lng: lat },
  ].find(isNearCity);
  return meant ? { spot: meant, isGuess: true } : { spot, isGuess: false };
}

/**
 * Reads a map link, coordinates or a plus code anywhere in a text, as `{ spot, isGuess }`. With none,
 * it gives `{ rest, hasUnreadLink }`: what is left to look up by name. No link is ever fetched.
 */
export function readPasted(text, findTown) {
  if (!/[/:+]|\d\D+\d/.test(text)) return { rest: text };

  const links = (text.match(LINK) ?? []).map((link) => unescape(link));
  const view = spotIn(links, [MIDDLE_OF_VIEW]);
  const besideView = unescape(text).replace(MIDDLE_OF_VIEW, ' ');
  const spot =
    spotIn(links, SPOTS_IN_LINKS) ??
    coordinatesIn(besideView)[0] ??
    spotOfPlusCode(besideView, findTown);
  if (spot) return withSlipsUndone(spot);

  const name = links.map((link) => NAME_IN_LINK.exec(link)?.[1]).find(Boolean);
  // A link to a named place or a route shows it somewhere in the view, seldom in the middle.
  if (view) return { spot: view, isGuess: Boolean(name) || text.includes('/dir/') };
  return { rest: name ?? text.replace(LINK, ' '), hasUnreadLink: !name && links.length > 0 };
}
