import { resolve } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '../src/theme/palette';

const LOGO_PATH = resolve(__dirname, '../src/assets/logo.svg');
const ANDROID_RESOURCES = resolve(__dirname, '../android/app/src/main/res');
const IOS_ICON_PATH = resolve(
  __dirname,
  '../ios/Tuskline/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Centres the logo on a transparent square of `size` pixels. */
function renderLogo(size: number, logoFraction: number): Sharp {
  const margin = Math.round((size * (1 - logoFraction)) / 2);
  return sharp(LOGO_PATH)
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    });
}

async function writeOpaqueIcon(path: string, size: number): Promise<void> {
  await sharp(await renderLogo(size, 0.84).toBuffer())
    .flatten({ background: PALETTES.light.pageTop })
    .toFile(path);
}

async function writeLauncherIcons(): Promise<void> {
  await writeOpaqueIcon(IOS_ICON_PATH, 1024);
  for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writeOpaqueIcon(`${directory}/ic_launcher.png`, 48 * scale);
    // An adaptive icon is 108 dp wide, and only its middle 66 dp are never
    // masked.
    await renderLogo(108 * scale, 0.6).toFile(
      `${directory}/ic_launcher_foreground.png`,
    );
  }
}

void writeLauncherIcons();
