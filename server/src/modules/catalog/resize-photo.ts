import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { reencodeImage } from '../files/reencode-image.ts';

const HERO_SIZE = 1600;
const CARD_SIZE = 720;
/** ThumbHash accepts at most 100 pixels a side. */
const PLACEHOLDER_SIZE = 64;

/** Throws a 422 for the field `photo` when `content` is not an acceptable image. */
export async function resizePhoto(content: Buffer) {
  const hero = await reencodeImage(content, 'photo', HERO_SIZE);
  const card = await reencodeImage(hero, 'photo', CARD_SIZE);
  const { data, info } = await sharp(card)
    .resize(PLACEHOLDER_SIZE, PLACEHOLDER_SIZE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(info.width, info.height, data);
  return { hero, card, placeholderHash: Buffer.from(hash).toString('base64') };
}
