// Renders the PNG files in assets/ from the app's own drawings. Usage: npm run icons:build
import { LOTUS, MANDALA } from '../src/theme/artwork.js';
import { colors } from '../src/theme/colors.js';
import { launchChromium } from './chromium.js';

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${colors.primaryGradientEnd}"/><stop offset="1" stop-color="${colors.primaryDark}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>
  <svg x="-14" y="-14" width="128" height="128" viewBox="${MANDALA.viewBox}">
    <path d="${MANDALA.outerPath}" fill="none" stroke="${colors.onPrimaryAccent}" stroke-opacity="0.16" stroke-width="0.6"/>
  </svg>`;

function drawLotus({ width, fill, stroke }) {
  const petals = LOTUS.petalPaths.map((path) => `<path d="${path}"/>`).join('');
  return `<svg x="${(100 - width) / 2}" width="${width}" height="100" viewBox="${LOTUS.viewBox}"
    fill="${fill}" stroke="${stroke}" stroke-width="2.6" stroke-linejoin="round">${petals}</svg>`;
}

function drawGoldLotus(width) {
  return drawLotus({ width, fill: colors.onPrimaryAccent, stroke: colors.primary });
}

// Android uses only the alpha channel of these icons, so the petals' outlines are cut out.
function drawSilhouette(width) {
  return `<mask id="lotus">${drawLotus({ width, fill: 'white', stroke: 'black' })}</mask>
    <rect width="100" height="100" fill="white" mask="url(#lotus)"/>`;
}

const IMAGES = {
  icon: { size: 1024, content: BACKGROUND + drawGoldLotus(70) },
  'adaptive-icon-background': { size: 432, content: BACKGROUND },
  'adaptive-icon-foreground': { size: 432, content: drawGoldLotus(52) },
  'adaptive-icon-monochrome': { size: 432, content: drawSilhouette(52) },
  'notification-icon': { size: 96, content: drawSilhouette(100) },
  splash: { size: 512, content: drawLotus({ width: 80, fill: colors.accentTint, stroke: colors.accent }) },
  'lock-screen-artwork': { size: 600, content: BACKGROUND + drawGoldLotus(50) },
};

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, { size, content }] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${content}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
