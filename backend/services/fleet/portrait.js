import sharp from 'sharp';
import { Refusal } from '../../utils/refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];
// Sharp on a phone's screen, and about 10 KB for a rider on a weak signal.
const SIDE_PIXELS = 256;
const MOST_PIXELS = 110e6;

/** A small, upright, square JPEG, without the camera's notes on where and when it was taken. */
export async function portraitOf(file) {
  try {
    const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_PIXELS });
    const { format } = await image.metadata();
    if (!FORMATS.includes(format)) throw new Error(`${format} is not a photo format`);
    return await image
      .resize(SIDE_PIXELS, SIDE_PIXELS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal('not_a_photo');
  }
}
