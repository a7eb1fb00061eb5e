import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { renderIcon, type IconDesign } from './renderIcon';

const SQUARE = {
  markScale: 0.66,
  background: LIGHT_COLORS.primaryFill,
  cornerRadius: 0,
  shades: { front: LIGHT_COLORS.onFill, top: DARK_COLORS.primary, side: '#5A9BDA' },
};
const ROUNDED = { ...SQUARE, cornerRadius: 0.22 };
// Android masks an adaptive icon down to a circle of 66 of its 108 dp.
const ADAPTIVE = { ...SQUARE, size: 432, markScale: 0.46, background: '#00000000' };
const MONOCHROME_SHADES = { front: '#FFFFFF', top: '#FFFFFF99', side: '#FFFFFF55' };

const ICONS: Record<string, IconDesign> = {
  'src/assets/icons/icon.png': { ...SQUARE, size: 1024 },
  'src/assets/icons/adaptive-icon.png': ADAPTIVE,
  'src/assets/icons/monochrome-icon.png': { ...ADAPTIVE, shades: MONOCHROME_SHADES },
  // Android crops the splash image to a circle.
  'src/assets/icons/splash-icon.png': { ...SQUARE, size: 640, markScale: 0.6, cornerRadius: 0.5 },
  'src/assets/icons/favicon.png': { ...ROUNDED, size: 144, markScale: 0.72 },
  'public/icons/icon-192.png': { ...ROUNDED, size: 192 },
  'public/icons/icon-512.png': { ...ROUNDED, size: 512 },
  'public/icons/icon-maskable-512.png': { ...SQUARE, size: 512, markScale: 0.56 },
};

for (const [outputPath, design] of Object.entries(ICONS)) {
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderIcon(design));
  console.log(`Wrote ${outputPath}`);
}
