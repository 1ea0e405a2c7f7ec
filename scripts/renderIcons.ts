// Renders the committed PNG icons from assets/star.svg. Run it after changing that file.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';

const STAR_PATH = 'assets/star.svg';
const TILE_COLOR = '#047857';
const IOS_CATALOG = 'ios/Tallystar/Images.xcassets';
const LAUNCH_LOGO_POINTS = 96;
// Android 7 only; later versions use the vector drawables.
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

async function renderRoundedTile(size: number, outputPath: string): Promise<void> {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="31%"/></svg>`;
  await sharp(STAR_PATH)
    .flatten({ background: TILE_COLOR })
    .resize(size)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toFile(outputPath);
}

async function renderIcons(): Promise<void> {
  const iconSet = `${IOS_CATALOG}/AppIcon.appiconset`;
  await sharp(STAR_PATH).flatten({ background: TILE_COLOR }).toFile(`${iconSet}/light.png`);
  await sharp(STAR_PATH).toFile(`${iconSet}/dark.png`);
  await sharp(STAR_PATH).flatten().grayscale().toFile(`${iconSet}/tinted.png`);

  for (const scale of [2, 3]) {
    const outputPath = `${IOS_CATALOG}/LaunchLogo.imageset/logo@${scale}x.png`;
    await renderRoundedTile(LAUNCH_LOGO_POINTS * scale, outputPath);
  }

  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    const outputDirectory = `android/app/src/main/res/mipmap-${density}`;
    mkdirSync(outputDirectory, { recursive: true });
    await renderRoundedTile(size, `${outputDirectory}/ic_launcher.png`);
  }
}

void renderIcons();
