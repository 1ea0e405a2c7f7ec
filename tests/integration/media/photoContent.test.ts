import sharp from 'sharp';
import { transcodePhoto } from '../../../functions/src/media/transcodePhoto';
import { createImage, createJpeg, createNoiseJpeg, readMetadata } from './support/images';
import { getPhoto, putPhoto } from './support/mediaServer';
import { buildChatKey, countPhotoDocuments, createGroupWithMember } from './support/photoScenarios';

describe('an accepted photo', () => {
  let group;

  beforeAll(async () => {
    group = await createGroupWithMember();
  });

  async function uploadAndDownload(body, size) {
    const storageKey = buildChatKey(group);
    await putPhoto(group.userId, storageKey, body);
    return (await getPhoto(group.creatorId, storageKey, size)).bytes;
  }

  describe.each(['full', 'thumbnail'])(
    'with EXIF orientation 6 and a GPS tag, at size %s',
    size => {
      let uploadedBytes;
      let servedBytes;

      beforeAll(async () => {
        // 80 by 40 with a black left half. Orientation 6 turns the left edge into the top edge.
        uploadedBytes = await createImage(40, 40)
          .extend({ left: 40, background: 'black' })
          .withMetadata({ orientation: 6 })
          .withExif({ IFD3: { GPSLatitude: '52/1 31/1 0/1', GPSMapDatum: 'WGS-84' } })
          .jpeg()
          .toBuffer();
        servedBytes = await uploadAndDownload(uploadedBytes, size);
      });

      it('is served upright', async () => {
        const pixels = await sharp(servedBytes).threshold().raw().toBuffer();

        expect(await readMetadata(servedBytes)).toMatchObject({ width: 40, height: 80 });
        expect({ top: pixels.at(0), bottom: pixels.at(-1) }).toEqual({ top: 0, bottom: 255 });
      });

      it('is served without the tag', async () => {
        expect(uploadedBytes.includes('WGS-84')).toBe(true);
        expect(servedBytes.includes('WGS-84')).toBe(false);
        expect((await readMetadata(servedBytes)).exif).toBeUndefined();
      });
    },
  );

  it.each([
    ['full', { width: 2048, height: 512 }],
    ['thumbnail', { width: 640, height: 160 }],
  ])('of 4,000 by 1,000 is served at size %s as %j', async (size, expectedDimensions) => {
    const servedBytes = await uploadAndDownload(await createJpeg(4000, 1000), size);

    expect(await readMetadata(servedBytes)).toMatchObject(expectedDimensions);
  });

  function addPadding(jpeg) {
    const scanIndex = jpeg.indexOf(Buffer.from([0xff, 0xda]));
    return Buffer.concat([jpeg.subarray(0, scanIndex), Buffer.alloc(8), jpeg.subarray(scanIndex)]);
  }

  it.each([
    ['padding bytes', addPadding],
    ['no end marker', jpeg => jpeg.subarray(0, -2)],
    ['padding bytes and no end marker', jpeg => addPadding(jpeg).subarray(0, -2)],
  ])('with %s is served like an intact one', async (_description, addDefect) => {
    const jpeg = await createJpeg(800, 600);

    const servedBytes = await uploadAndDownload(addDefect(jpeg), 'full');

    expect(servedBytes.equals((await transcodePhoto(jpeg)).full)).toBe(true);
  });

  it('that is a 24-megapixel panorama is scaled down', async () => {
    const servedBytes = await uploadAndDownload(await createJpeg(16_000, 1500), 'full');

    expect(await readMetadata(servedBytes)).toMatchObject({ width: 2048, height: 192 });
  });

  it('is served intact when it exceeds one Firestore document', async () => {
    const body = await createNoiseJpeg(1);

    const servedBytes = await uploadAndDownload(body, 'full');

    expect(servedBytes.length).toBeGreaterThan(1024 * 1024);
    expect(servedBytes.equals((await transcodePhoto(body)).full)).toBe(true);
  });
});

describe('a rejected body', () => {
  let group;

  beforeAll(async () => {
    group = await createGroupWithMember();
  });

  async function createJpegDeclaring(edgePixels) {
    const jpeg = await createJpeg();
    const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(edgePixels, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(edgePixels, frameHeaderIndex + 7);
    return jpeg;
  }

  it.each([
    ['absent', 'PHOTO_INVALID', () => undefined],
    ['empty', 'PHOTO_INVALID', () => Buffer.alloc(0)],
    ['text', 'PHOTO_INVALID', () => Buffer.from('Shopping list')],
    ['a PNG', 'PHOTO_INVALID', () => createImage().png().toBuffer()],
    ['truncated in its header', 'PHOTO_INVALID', async () => (await createJpeg()).subarray(0, 20)],
    [
      'truncated in its pixels',
      'PHOTO_INVALID',
      async () => (await createJpeg(800, 600)).subarray(0, -500),
    ],
    [
      'one byte over 5 MB',
      'PHOTO_TOO_LARGE',
      async () => Buffer.concat([await createJpeg()], 5 * 1024 * 1024 + 1),
    ],
    ['small but declares 60,000 px per edge', 'PHOTO_TOO_LARGE', () => createJpegDeclaring(60_000)],
  ])('that is %s gets %s and stores nothing', async (_description, expectedCode, createBody) => {
    const outcome = await putPhoto(group.userId, buildChatKey(group), await createBody());

    expect(outcome).toBe(expectedCode);
    expect(await countPhotoDocuments(group)).toMatchObject({ photos: 0, photoChunks: 0 });
  });

  it('that has too many pixels names the pixel limit', async () => {
    await expect(transcodePhoto(await createJpegDeclaring(60_000))).rejects.toMatchObject({
      details: { maxMegapixels: 100 },
    });
  });
});
