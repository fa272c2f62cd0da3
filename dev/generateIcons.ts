/* Renders the Android and iOS icons from assets/icon.svg: `npx tsx dev/generateIcons.ts`. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp, { Sharp } from 'sharp';

const ROOT_DIRECTORY = join(__dirname, '..');
const ANDROID_DIRECTORY = join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_DIRECTORY = join(ROOT_DIRECTORY, 'ios/Daybinder/Images.xcassets/AppIcon.appiconset');
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SIZES = [40, 58, 60, 80, 87, 120, 180, 1024];
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const BACKGROUND_COLOR = '#2350B5';

// The source is 96 units wide, and its first rectangle is the background.
const sourceSvg = readFileSync(join(ROOT_DIRECTORY, 'assets/icon.svg'), 'utf8');
const artwork = sourceSvg.replace(/^<svg[^>]*>\s*<rect[^>]*>/, '').replace('</svg>', '');

function buildSvg(content: string, padding: number): string {
  const viewBox = [-padding, -padding, 96 + 2 * padding, 96 + 2 * padding].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`;
}

// A themed icon uses only alpha, so the marks on the page become holes.
const maskArtwork = artwork.replace(/#2350B5|#B9C8E8/g, '#000').replace(/#F2BE63|#8FB2FF/g, '#fff');
// The padding keeps the artwork inside the 66 dp circle that no launcher crops.
const foregroundSvg = buildSvg(artwork, 30);
const monochromeSvg = buildSvg(
  `<mask id="mask">${maskArtwork}</mask><rect width="96" height="96" mask="url(#mask)"/>`,
  30,
);
const roundSvg = buildSvg(
  `<circle cx="48" cy="48" r="52" fill="${BACKGROUND_COLOR}"/>${artwork}`,
  4,
);

function renderSvg(svg: string, size: number): Sharp {
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function generateIcons(): Promise<void> {
  const androidIcons = [
    { name: 'ic_launcher', svg: sourceSvg, sizeDp: LEGACY_ICON_DP },
    { name: 'ic_launcher_round', svg: roundSvg, sizeDp: LEGACY_ICON_DP },
    { name: 'ic_launcher_foreground', svg: foregroundSvg, sizeDp: ADAPTIVE_ICON_DP },
    { name: 'ic_launcher_monochrome', svg: monochromeSvg, sizeDp: ADAPTIVE_ICON_DP },
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { name, svg, sizeDp } of androidIcons) {
      const path = join(ANDROID_DIRECTORY, `mipmap-${density}`, `${name}.png`);
      await renderSvg(svg, sizeDp * scale).toFile(path);
    }
  }

  // iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
  for (const size of IOS_SIZES) {
    await renderSvg(buildSvg(artwork, 0), size)
      .flatten({ background: BACKGROUND_COLOR })
      .toFile(join(IOS_DIRECTORY, `icon-${size}.png`));
  }
}

generateIcons();
