import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SCALE_BY_SUFFIX = { '': 1, '@2x': 2, '@3x': 3 };

export function renderSvg(svg: string, widthPx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(widthPx);
}

export async function writePng(outputPath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

export async function writeScaledPngs(
  pathStem: string,
  svg: string,
  widthDp: number,
): Promise<void> {
  for (const [suffix, scale] of Object.entries(SCALE_BY_SUFFIX)) {
    await writePng(`${pathStem}${suffix}.png`, renderSvg(svg, widthDp * scale));
  }
}
