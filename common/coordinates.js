const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`${DECIMAL}(?:(?: ?° ?| )${DECIMAL}(?:(?: ?' ?| )${DECIMAL})?)? ?[°'"]?`;
// With fewer decimals it could be a price or a time, and would be a kilometre off anyway.
const SIGNED = String.raw`(?:- ?)?\d{1,3}[.,]\d{3,}`;
// In English and in Dutch.
const [NORTH_SOUTH, EAST_WEST] = ['[NSZ]B?', '[EOW]L?'];
const BETWEEN = '[ ,;/]*';

const SPELLINGS = [
  `(?<lat>${ANGLE}) ?(?<latSide>${NORTH_SOUTH})${BETWEEN}-?(?<lng>${ANGLE}) ?(?<lngSide>${EAST_WEST})\\b`,
  `(?<latSide>${NORTH_SOUTH}) ?(?<lat>${ANGLE})${BETWEEN}(?<lngSide>${EAST_WEST}) ?(?<lng>${ANGLE})`,
  `(?<lat>${SIGNED})°?(?:\\W+(?:lng|lon|long|longitude|lengtegraad)[ :="]*|[ ,;/]+|(?=-))(?<lng>${SIGNED})`,
].map((spelling) => new RegExp(`(?<![\\p{L}\\d]|\\d[.,])${spelling}`, 'giu'));

const withPlainSigns = (text) =>
  text
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[\s+]+/g, ' ');

function degreesOf(angle, side = '') {
  const [degrees, minutes = 0, seconds = 0] = angle.replaceAll(',', '.').match(/[\d.]+/g);
  const size = Number((Number(degrees) + minutes / 60 + seconds / 3600).toFixed(7));
  return angle.startsWith('-') || /^[SZW]/i.test(side) ? -size : size;
}

/** Every position that a text spells out, in degrees with decimals, minutes or seconds. */
export const coordinatesIn = (text) =>
  SPELLINGS.flatMap((spelling) => [...withPlainSigns(text).matchAll(spelling)])
    .map(({ groups }) => groups)
    // Whole degrees are more likely house numbers: "5 n 7 e".
    .filter(({ lat }) => /\d\D+\d/.test(lat))
    .map(({ lat, latSide, lng, lngSide }) => ({
      lat: degreesOf(lat, latSide),
      lng: degreesOf(lng, lngSide),
    }))
    .filter(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);

/** To about a metre, as the police or any map app takes it. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
