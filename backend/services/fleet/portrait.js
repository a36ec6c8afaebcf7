import sharp from 'sharp';
import { Refusal } from '../../utils/refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];
// Sharp on a phone's screen, and about 10 KB for a rider on a weak signal.
const SIDE_PIXELS = 256;
// A camera's JPEG shrinks as it is read. Other files may have to be held whole, however small they are.
const MOST_MEGAPIXELS = { cameraJpeg: 65, other: 20 };

function refuseUnreadable() {
  throw new Refusal('not_a_photo');
}

/** Reads the header alone. */
async function open(file) {
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  return { image, ...(await image.metadata()) };
}

/** A small, upright, square JPEG, without the camera's notes on where and when it was taken. */
export async function portraitOf(file) {
  const { image, format, width, height, isProgressive } = await open(file).catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  const most = MOST_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'cameraJpeg' : 'other'];
  if (width * height > most * 1e6) {
    throw new Refusal('not_a_photo', { problem: 'too_many_pixels', most });
  }

  return image
    .resize(SIDE_PIXELS, SIDE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
}
