import { THEME_COLORS } from '../../src/shared/ui/theme/colors';

const PRIMARY_COLOR = THEME_COLORS.light.primary;
const CAP_COLOR = '#FBBF24';

// The kilometre stone is 60 units wide and 64 high, centred on the origin.
const CAP = '<path d="M-22-10a22 22 0 0 1 44 0v3h-44z"/>';
const STONE = '<path d="M-22-7h44v33h-44z"/><rect x="-30" y="25" width="60" height="7" rx="3.5"/>';
const CHECK =
  '<path d="M-10 10l7 7 14-15" fill="none" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>';

const LOGO = `<g fill="${CAP_COLOR}">${CAP}</g><g fill="#fff">${STONE}</g><g stroke="${PRIMARY_COLOR}">${CHECK}</g>`;

function createSquareSvg(canvasSize: number, content: string): string {
  const viewBox = `${-canvasSize / 2} ${-canvasSize / 2} ${canvasSize} ${canvasSize}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

/** `cornerRadius` is a percentage of the icon's width. */
export function drawAppIcon(cornerRadius: number): string {
  const background = `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${PRIMARY_COLOR}"/>`;
  return createSquareSvg(100, background + LOGO);
}

/** Draws the logo on a transparent square of `canvasSize` logo units. */
export function drawLogo(canvasSize: number): string {
  return createSquareSvg(canvasSize, LOGO);
}

/** Android's themed icons use only the alpha channel, so the details are cut out. */
export function drawMonochromeLogo(canvasSize: number): string {
  return createSquareSvg(
    canvasSize,
    `<mask id="logo">
      <g fill="#fff">${CAP}${STONE}</g>
      <g stroke="#000">${CHECK}<path d="M-23-8h46" stroke-width="3"/></g>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" mask="url(#logo)"/>`,
  );
}
