import { range } from 'es-toolkit';
import { GridLayer, type Coords } from 'leaflet';
import type { ColorScheme } from '../../../../src/shared/ui/theme/colors';
import { createRandom } from '../../../illustrations/createRandom';

const TILE_SIZE_PX = 256;
const FOREST_SPACING_PX = 400;

const PALETTES = {
  light: {
    land: '#EDF0E8',
    forest: '#D7E8CE',
    water: '#B3D4F0',
    road: '#FFFFFF',
    highway: '#FADB90',
  },
  dark: {
    land: '#1A2433',
    forest: '#1A3131',
    water: '#1B3D63',
    road: '#303E52',
    highway: '#62563A',
  },
};

/** Families of parallel meandering lines, drawn in this order. */
const LINE_FAMILIES = [
  { color: 'water', isVertical: false, spacingPx: 740, widthPx: 11, amplitudePx: 110 },
  { color: 'road', isVertical: true, spacingPx: 170, widthPx: 2.5, amplitudePx: 55 },
  { color: 'road', isVertical: false, spacingPx: 190, widthPx: 2.5, amplitudePx: 60 },
  { color: 'road', isVertical: false, spacingPx: 430, widthPx: 5, amplitudePx: 80 },
  { color: 'highway', isVertical: true, spacingPx: 470, widthPx: 7, amplitudePx: 50 },
] as const;

/** Returns the indexes of the features, `spacingPx` apart, that can reach the tile. */
function listNearbyIndexes(tileIndex: number, spacingPx: number): number[] {
  const startPx = tileIndex * TILE_SIZE_PX;
  return range(
    Math.floor(startPx / spacingPx) - 1,
    Math.ceil((startPx + TILE_SIZE_PX) / spacingPx) + 2,
  );
}

function drawForests(context: CanvasRenderingContext2D, tile: Coords): void {
  for (const column of listNearbyIndexes(tile.x, FOREST_SPACING_PX)) {
    for (const row of listNearbyIndexes(tile.y, FOREST_SPACING_PX)) {
      const random = createRandom(column * 7919 + row);
      const x = (column + random.getFloat(0, 0.7)) * FOREST_SPACING_PX;
      const y = (row + random.getFloat(0, 0.7)) * FOREST_SPACING_PX;
      const meanRadius = random.getFloat(40, 130);
      const phase = random.getFloat(0, 7);
      context.beginPath();
      for (let angle = 0; angle < 2 * Math.PI; angle += 0.08) {
        const radius = meanRadius * (1 + Math.sin(2 * angle + phase) / 5 + Math.sin(3 * angle) / 9);
        context.lineTo(
          x + radius * Math.cos(angle) - tile.x * TILE_SIZE_PX,
          y + radius * Math.sin(angle) - tile.y * TILE_SIZE_PX,
        );
      }
      context.fill();
    }
  }
}

function drawLines(
  context: CanvasRenderingContext2D,
  tile: Coords,
  { isVertical, spacingPx, amplitudePx }: (typeof LINE_FAMILIES)[number],
): void {
  const [crossTile, mainTile] = isVertical ? [tile.x, tile.y] : [tile.y, tile.x];
  for (const index of listNearbyIndexes(crossTile, spacingPx)) {
    const random = createRandom(index * 31 + spacingPx);
    const phase = random.getFloat(0, 100);
    const wavelengthPx = random.getFloat(170, 300);
    context.beginPath();
    for (const mainPx of range(-16, TILE_SIZE_PX + 24, 8)) {
      const angle = (mainTile * TILE_SIZE_PX + mainPx) / wavelengthPx + phase;
      const offsetPx = amplitudePx * (Math.sin(angle) + Math.sin(2.7 * angle) / 4);
      const crossPx = index * spacingPx + offsetPx - crossTile * TILE_SIZE_PX;
      context.lineTo(isVertical ? crossPx : mainPx, isVertical ? mainPx : crossPx);
    }
    context.stroke();
  }
}

/** Invented terrain that is drawn locally. It is continuous across tiles and differs per zoom. */
export class BackdropLayer extends GridLayer {
  constructor(private readonly colorScheme: ColorScheme) {
    super();
  }

  protected override createTile(tile: Coords): HTMLElement {
    const palette = PALETTES[this.colorScheme];
    const sizePx = TILE_SIZE_PX * window.devicePixelRatio;
    const canvas = Object.assign(document.createElement('canvas'), {
      width: sizePx,
      height: sizePx,
    });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    context.fillStyle = palette.land;
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
    context.fillStyle = palette.forest;
    drawForests(context, tile);
    for (const family of LINE_FAMILIES) {
      context.strokeStyle = palette[family.color];
      context.lineWidth = family.widthPx;
      drawLines(context, tile, family);
    }
    return canvas;
  }
}
