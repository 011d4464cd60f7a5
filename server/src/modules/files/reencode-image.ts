import sharp from 'sharp';
import { createValidationError } from '../../errors.ts';

export const MAX_IMAGE_MEGABYTES = 15;
const MAX_IMAGE_MEGAPIXELS = 50;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// libvips would otherwise keep decoded uploads, identity photos included, in memory.
sharp.cache(false);

/**
 * Decodes an upload and returns an upright JPEG without metadata, at most `maxSize` pixels a side.
 * Throws a 422 for the field `fieldName` when `content` is not an acceptable image.
 */
export async function reencodeImage(
  content: Buffer,
  fieldName: string,
  maxSize: number,
): Promise<Buffer> {
  const invalidImageError = createValidationError({
    path: fieldName,
    code: 'invalid_image',
    message: 'must be a complete JPEG, PNG or WebP image',
  });
  const rejectImage = () => Promise.reject(invalidImageError);
  if (content.length === 0) return rejectImage();

  const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(format)) return rejectImage();
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw createValidationError({
      path: fieldName,
      code: 'too_many_pixels',
      message: `must be at most ${MAX_IMAGE_MEGAPIXELS} megapixels, received ${width}×${height}`,
    });
  }
  return image
    .autoOrient()
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectImage);
}
