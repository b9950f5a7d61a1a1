// Writes every icon from one drawing: a bank whose columns are the price arrows.
// Run after changing it: npx tsx mobile/scripts/drawIcons.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const GOLD = '#D6A832';
const PAGE = '#050505';

const GRID = 24;
const STROKE = 1.7;
const ROOF = 'M3.5,7.6 L12,2.8 L20.5,7.6 Z';
const LINES = [
  'M7.8,18 V11 M5.2,13.6 L7.8,11 L10.4,13.6',
  'M16.2,11 V18 M13.6,15.4 L16.2,18 L18.8,15.4',
  'M3.5,21.2 H20.5',
].join(' ');

/** `margin` is in units of the grid, on each side. */
function svg(size: number, margin: number): string {
  const box = [-margin, -margin, GRID + 2 * margin, GRID + 2 * margin];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box.join(' ')}">
  <g stroke="${GOLD}" stroke-width="${STROKE}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${ROOF}" fill="${GOLD}"/>
    <path d="${LINES}" fill="none"/>
  </g>
</svg>
`;
}

function vectorDrawable(size: number, margin: number, color: string): string {
  const viewport = GRID + 2 * margin;
  const stroke = `android:strokeColor="${color}" android:strokeWidth="${STROKE}" android:strokeLineCap="round" android:strokeLineJoin="round"`;
  return `<!-- Written by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
  <group android:translateX="${margin}" android:translateY="${margin}">
    <path android:pathData="${ROOF}" android:fillColor="${color}" ${stroke} />
    <path android:pathData="${LINES}" ${stroke} />
  </group>
</vector>
`;
}

/** The App Store refuses an icon with an alpha channel. */
function opaquePng(drawing: string): Buffer {
  const image = new Resvg(drawing, { background: PAGE }).render().asPng();
  return PNG.sync.write(PNG.sync.read(image), { colorType: 2 });
}

const DRAWABLES = 'android/app/src/main/res/drawable';
const CATALOGUE = 'ios/BankRates/Images.xcassets';

const FILES = {
  // Launchers may crop all but a central circle 66 dp across.
  [`${DRAWABLES}/ic_mark.xml`]: vectorDrawable(108, 14, GOLD),
  [`${DRAWABLES}/ic_notification.xml`]: vectorDrawable(24, 0, '#FFFFFF'),
  [`${CATALOGUE}/AppIcon.appiconset/icon.png`]: opaquePng(svg(1024, 5)),
  [`${CATALOGUE}/LaunchMark.imageset/mark.svg`]: svg(96, 0),
  'assets/favicon.png': opaquePng(svg(48, 2)),
};

for (const [path, content] of Object.entries(FILES)) {
  writeFileSync(join(__dirname, '..', path), content);
}
