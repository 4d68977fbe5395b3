import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { fixedColors } from '../src/theme/colors';
import { LOGO_CORNER_RADIUS, LOGO_SHAPES } from '../src/theme/logo';

type IconSpec = {
  filePath: string;
  sizePixels: number;
  logoScale: number;
  cornerRadius?: number;
  isMonochrome?: boolean;
};

const ICONS: IconSpec[] = [
  { filePath: 'assets/icon.png', sizePixels: 1024, logoScale: 1, cornerRadius: 0 },
  {
    filePath: 'assets/splash-icon.png',
    sizePixels: 512,
    logoScale: 1,
    cornerRadius: LOGO_CORNER_RADIUS
  },
  {
    filePath: 'dev/public/favicon.ico',
    sizePixels: 64,
    logoScale: 1,
    cornerRadius: LOGO_CORNER_RADIUS
  },
  // Android's masks can hide all but the central 61% of an adaptive icon.
  { filePath: 'assets/adaptive-icon.png', sizePixels: 1024, logoScale: 0.66 },
  { filePath: 'assets/monochrome-icon.png', sizePixels: 1024, logoScale: 0.66, isMonochrome: true },
  { filePath: 'assets/notification-icon.png', sizePixels: 96, logoScale: 1.45, isMonochrome: true }
];

function buildSvg({ logoScale, cornerRadius, isMonochrome }: IconSpec): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${fixedColors.brand}"/>`;
  const shapes = LOGO_SHAPES.map(({ x, y, width, height, rx, fill }) => {
    const color = isMonochrome ? fixedColors.white : fill;
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${color}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${background}
    <g transform="translate(50 50) scale(${logoScale}) translate(-50 -50)">${shapes.join('')}</g>
  </svg>`;
}

for (const icon of ICONS) {
  const image = new Resvg(buildSvg(icon), { fitTo: { mode: 'width', value: icon.sizePixels } });
  writeFileSync(path.join(__dirname, '..', icon.filePath), image.render().asPng());
}
