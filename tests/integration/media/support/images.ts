import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function createJpeg(width?, height?) {
  return createImage(width, height).jpeg().toBuffer();
}

/** Seeded noise, which compresses so poorly that the stored photo needs two chunks. */
export function createNoiseJpeg(seed) {
  const raw = { width: 1500, height: 1300, channels: 3 };
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16));
  const pixels = cipher.update(Buffer.alloc(raw.width * raw.height * raw.channels));
  return sharp(pixels, { raw }).jpeg({ quality: 90 }).toBuffer();
}

export function readMetadata(bytes) {
  return sharp(bytes).metadata();
}
