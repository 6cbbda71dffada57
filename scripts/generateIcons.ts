/**
 * Renders the raster icons from src/assets/brand: `npx tsx scripts/generateIcons.ts`.
 * From Android 8 on, the launcher uses the vector drawables in res/drawable.
 */
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const IOS_ASSETS = 'ios/Bellhour/Images.xcassets';
const MAC_ASSETS = 'macos/BellhourMenuBar/Assets.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const LAUNCH_MARK_POINTS = 120;
const IOS_SCALES = { '': 1, '@2x': 2, '@3x': 3 };
const LAUNCHER_ICON_DP = 48;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const MAC_ICON_WIDTHS = [16, 32, 64, 128, 256, 512, 1024];
const PNG_COLOR_TYPE_RGB = 2;

/** Lighter than the brand's, which would blend into the watch's black display. */
const WATCH_BACKGROUND_SVG = '<rect width="100" height="100" fill="#40341A"/>';

function readBrandSvg(fileName: string): string {
  return readFileSync(
    path.join(ROOT_DIRECTORY, 'src/assets/brand', fileName),
    'utf8',
  );
}

/** Centers the mark on the background. `cornerRadius` is a percentage. */
function composeIcon(
  cornerRadius: number,
  backgroundSvg: string = readBrandSvg('icon-background.svg'),
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <clipPath id="outline"><rect width="100" height="100" rx="${cornerRadius}"/></clipPath>
    <g clip-path="url(#outline)">${backgroundSvg}</g>
    <g transform="translate(12 12) scale(0.76)">${readBrandSvg('mark.svg')}</g>
  </svg>`;
}

/** macOS icons include their own outline: 824 points wide on a 1024-point canvas. */
function composeMacIcon(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <svg x="100" y="100" width="824" height="824">${composeIcon(22.5)}</svg>
  </svg>`;
}

function renderPng(svg: string, widthPixels: number): Buffer {
  return new Resvg(svg, { fitTo: { mode: 'width', value: widthPixels } })
    .render()
    .asPng();
}

function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

function writePng(relativePath: string, png: Buffer): void {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
}

// App Store Connect rejects an icon that has an alpha channel.
writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/app-icon.png`,
  removeAlphaChannel(renderPng(composeIcon(0), 1024)),
);
writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/watch-icon.png`,
  removeAlphaChannel(renderPng(composeIcon(0, WATCH_BACKGROUND_SVG), 1024)),
);

for (const widthPixels of MAC_ICON_WIDTHS) {
  writePng(
    `${MAC_ASSETS}/AppIcon.appiconset/app-icon-${widthPixels}.png`,
    renderPng(composeMacIcon(), widthPixels),
  );
}

for (const [suffix, scale] of Object.entries(IOS_SCALES)) {
  writePng(
    `${IOS_ASSETS}/LaunchMark.imageset/launch-mark${suffix}.png`,
    renderPng(readBrandSvg('mark.svg'), LAUNCH_MARK_POINTS * scale),
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  writePng(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    renderPng(composeIcon(22), LAUNCHER_ICON_DP * scale),
  );
}
