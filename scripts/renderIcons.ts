/** Writes the app's icons and the logo of the server's pages. */
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import initializeCanvasKit, {type CanvasKit} from 'canvaskit-wasm';
import {BRAND_COLOR} from '../plugins/brand';
import {
  LOGO_CORNER_RADIUS,
  LOGO_SHAPES,
  LOGO_SIZE,
} from '../src/components/common/logoShapes';

interface IconVariant {
  pixelSize: number;
  logoScale: number;
  /** The background is transparent if omitted. */
  cornerRadius?: number;
}

const OUTPUT_DIRECTORY = join(__dirname, '../assets/images');

const ICON_VARIANTS: Record<string, IconVariant> = {
  'icon.png': {pixelSize: 1024, logoScale: 1, cornerRadius: 0},
  // Android masks everything outside a circle of 66/108 of the width.
  'adaptive-icon.png': {pixelSize: 1024, logoScale: 0.66},
  'splash-icon.png': {pixelSize: 1024, logoScale: 1},
  'favicon.png': {
    pixelSize: 96,
    logoScale: 1.15,
    cornerRadius: LOGO_CORNER_RADIUS,
  },
};

function renderSvg(): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">`,
    `  <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${LOGO_CORNER_RADIUS}" fill="${BRAND_COLOR}"/>`,
    ...LOGO_SHAPES.map(
      ({path, opacity}) =>
        `  <path d="${path}" fill="#fff" opacity="${opacity}"/>`,
    ),
    '</svg>\n',
  ].join('\n');
}

function renderPng(
  canvasKit: CanvasKit,
  {pixelSize, logoScale, cornerRadius}: IconVariant,
): Uint8Array {
  const surface = canvasKit.MakeSurface(pixelSize, pixelSize)!;
  const canvas = surface.getCanvas();
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  canvas.scale(pixelSize / LOGO_SIZE, pixelSize / LOGO_SIZE);

  if (cornerRadius !== undefined) {
    const bounds = canvasKit.XYWHRect(0, 0, LOGO_SIZE, LOGO_SIZE);
    paint.setColor(canvasKit.parseColorString(BRAND_COLOR));
    canvas.drawRRect(
      canvasKit.RRectXY(bounds, cornerRadius, cornerRadius),
      paint,
    );
  }

  const margin = (LOGO_SIZE * (1 - logoScale)) / 2;
  canvas.translate(margin, margin);
  canvas.scale(logoScale, logoScale);
  for (const {path, opacity} of LOGO_SHAPES) {
    paint.setColor(canvasKit.Color(255, 255, 255, opacity));
    canvas.drawPath(canvasKit.Path.MakeFromSVGString(path)!, paint);
  }
  return surface.makeImageSnapshot().encodeToBytes()!;
}

initializeCanvasKit().then(canvasKit => {
  writeFileSync(join(__dirname, '../server/views/logo.svg'), renderSvg());
  for (const [fileName, variant] of Object.entries(ICON_VARIANTS)) {
    writeFileSync(
      join(OUTPUT_DIRECTORY, fileName),
      renderPng(canvasKit, variant),
    );
  }
});
