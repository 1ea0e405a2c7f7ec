import { DomainError, MAX_PHOTO_EDGE_PIXELS } from '@tallystar/domain';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Bounds the decoder's memory: a small file can declare a very large image. */
const MAX_PIXEL_COUNT = 4096 * 4096;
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
function encodeJpeg(input: Buffer, maxEdgePixels: number, quality: number): Promise<Buffer> {
  return sharp(input)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
}

/** Verifies `body` and encodes it again: upright, bounded in size and without metadata. */
export async function transcodePhoto(body: Buffer): Promise<TranscodedPhoto> {
  // Checked before sharp runs, so that its decoders for other formats never parse a request.
  if (!body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new DomainError('PHOTO_INVALID', `body of byteCount=${body.length} is not a JPEG`);
  }
  const { width, height } = await sharp(body, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new DomainError(
      'PHOTO_TOO_LARGE',
      `width=${width} by height=${height} exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }

  const full = await encodeJpeg(body, MAX_PHOTO_EDGE_PIXELS, FULL_QUALITY).catch(throwDecodeError);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS, THUMBNAIL_QUALITY) };
}
