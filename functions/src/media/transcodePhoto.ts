import { DomainError, MAX_PHOTO_EDGE_PIXELS } from '@tallystar/domain';
import sharp, { type Sharp } from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);
// These bound the decoder's memory, since a small file can declare a very large image. A baseline
// JPEG is scaled down while it is decoded, but a progressive one is held whole.
const MAX_BASELINE_MEGAPIXELS = 100;
const MAX_PROGRESSIVE_MEGAPIXELS = 17;
const THUMBNAIL_EDGE_PIXELS = 640;
const FULL_QUALITY = 82;
const THUMBNAIL_QUALITY = 70;

interface TranscodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

function throwDecodeError(error: Error): never {
  throw new DomainError('PHOTO_INVALID', `body is not a valid JPEG: ${error.message}`);
}

/** sharp's output carries no EXIF, GPS, XMP or IPTC metadata. */
function encodeJpeg(image: Sharp, maxEdgePixels: number, quality: number): Promise<Buffer> {
  return image
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
}

/** Fails on a decoder warning, except for the two defects that lose no pixels. */
async function encodeFullSize(body: Buffer): Promise<Buffer> {
  // Supplies a missing end marker. The decoder ignores a second one.
  const input = Buffer.concat([body, JPEG_END_MARKER]);
  try {
    return await encodeJpeg(sharp(input), MAX_PHOTO_EDGE_PIXELS, FULL_QUALITY);
  } catch (error) {
    const hasPaddingBytes = String(error).includes('extraneous bytes');
    if (!hasPaddingBytes) {
      throw error;
    }
    return encodeJpeg(sharp(input, { failOn: 'error' }), MAX_PHOTO_EDGE_PIXELS, FULL_QUALITY);
  }
}

/** Verifies `body` and encodes it again: upright, bounded in size and without metadata. */
export async function transcodePhoto(body: Buffer): Promise<TranscodedPhoto> {
  // Checked before sharp runs, so that its decoders for other formats never parse a request.
  if (!body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new DomainError('PHOTO_INVALID', `body of byteCount=${body.length} is not a JPEG`);
  }
  const { width, height, isProgressive } = await sharp(body, {
    limitInputPixels: false,
    failOn: 'error',
  })
    .metadata()
    .catch(throwDecodeError);
  const maxMegapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_BASELINE_MEGAPIXELS;
  if (width * height > maxMegapixels * 1_000_000) {
    const message = `width=${width} by height=${height} exceeds maxMegapixels=${maxMegapixels}`;
    throw new DomainError('PHOTO_TOO_LARGE', message, { maxMegapixels });
  }

  const full = await encodeFullSize(body).catch(throwDecodeError);
  const thumbnail = await encodeJpeg(sharp(full), THUMBNAIL_EDGE_PIXELS, THUMBNAIL_QUALITY);
  return { full, thumbnail };
}
