/** Renders assets/icon.svg into every icon of the iOS and Android projects. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type RenderedImage, Resvg } from '@resvg/resvg-js';

import { encodeOpaquePng } from './icons/encodeOpaquePng';
import {
  ANDROID_RESOURCE_DIRECTORY,
  IOS_ASSET_CATALOG,
  PROJECT_ROOT,
} from './projectPaths';

/** `layerIds` are element ids of the SVG. The image is a centred square, `cropSize` SVG units wide. */
type Artwork = { layerIds: string[]; cropSize: number; cornerRadius?: number };

const SOURCE_SVG = readFileSync(
  path.join(PROJECT_ROOT, 'assets/icon.svg'),
  'utf8',
);
const CANVAS_SIZE = 108;
const LAUNCH_ICON_POINTS = 112;

const SQUARE_ICON: Artwork = {
  layerIds: ['background', 'underlay', 'thermometer'],
  cropSize: 72,
};
const ROUNDED_ICON: Artwork = { ...SQUARE_ICON, cornerRadius: 17 };

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_IMAGES: (Artwork & { resource: string; sizeDp: number })[] = [
  { resource: 'mipmap/ic_launcher', sizeDp: 48, ...ROUNDED_ICON },
  {
    resource: 'mipmap/ic_launcher_background',
    sizeDp: 108,
    layerIds: ['background'],
    cropSize: CANVAS_SIZE,
  },
  {
    resource: 'mipmap/ic_launcher_foreground',
    sizeDp: 108,
    layerIds: ['underlay', 'thermometer'],
    cropSize: CANVAS_SIZE,
  },
  {
    resource: 'mipmap/ic_launcher_monochrome',
    sizeDp: 108,
    layerIds: ['thermometer'],
    cropSize: CANVAS_SIZE,
  },
  {
    resource: 'drawable/ic_notification',
    sizeDp: 24,
    layerIds: ['thermometer'],
    cropSize: 57,
  },
  {
    resource: 'drawable/launch_icon',
    sizeDp: LAUNCH_ICON_POINTS,
    ...ROUNDED_ICON,
  },
];

function renderArtwork(
  { layerIds, cropSize, cornerRadius = 0 }: Artwork,
  sizePx: number,
): RenderedImage {
  const inset = (CANVAS_SIZE - cropSize) / 2;
  const layers = layerIds.map(id => `<use href="#${id}"/>`).join('');
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${inset} ${inset} ${cropSize} ${cropSize}">
      <defs>${SOURCE_SVG}</defs>
      <clipPath id="crop">
        <rect x="${inset}" y="${inset}" width="${cropSize}" height="${cropSize}" rx="${cornerRadius}"/>
      </clipPath>
      <g clip-path="url(#crop)">${layers}</g>
    </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render();
}

function writeImage(filePath: string, png: Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
  console.log(path.relative(PROJECT_ROOT, filePath));
}

writeImage(
  path.join(IOS_ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'),
  encodeOpaquePng(renderArtwork(SQUARE_ICON, 1024)),
);
for (const scale of [2, 3]) {
  writeImage(
    path.join(
      IOS_ASSET_CATALOG,
      `LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    ),
    renderArtwork(ROUNDED_ICON, LAUNCH_ICON_POINTS * scale).asPng(),
  );
}
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const image of ANDROID_IMAGES) {
    const [type, name] = image.resource.split('/');
    writeImage(
      path.join(ANDROID_RESOURCE_DIRECTORY, `${type}-${density}/${name}.png`),
      renderArtwork(image, image.sizeDp * scale).asPng(),
    );
  }
}
