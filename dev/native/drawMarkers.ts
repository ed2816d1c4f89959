import { readFileSync } from 'node:fs';
import type { ProjectStatus, WorkType } from '@kosmark/domain';
import { STATUS_COLORS, THEME_COLORS } from '../../src/shared/ui/theme/colors';

const { primary: PRIMARY_COLOR, foreground: SHADOW_COLOR } = THEME_COLORS.light;

const LUCIDE_ICON_NAMES: Record<WorkType, string> = {
  road: 'route',
  bridge: 'waves-horizontal',
  building: 'building-complex',
  drainage: 'droplets',
  other: 'hard-hat',
};

/** The tip is at 92% of the height, which `PIN_ANCHOR` in the map adapter relies on. */
export function drawPin(status: ProjectStatus, workType: WorkType): string {
  const iconPath = require.resolve(`lucide-static/icons/${LUCIDE_ICON_NAMES[workType]}.svg`);
  const outline = 'M18 37.8 7.75 27.25a14.5 14.5 0 1 1 20.5 0z';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 36 42">
    <filter id="blur"><feGaussianBlur stdDeviation="1.2"/></filter>
    <path d="${outline}" transform="translate(0 1.2)" fill="${SHADOW_COLOR}" stroke="${SHADOW_COLOR}"
      opacity=".4" filter="url(#blur)"/>
    <path d="${outline}" fill="${STATUS_COLORS[status]}" stroke="#fff" stroke-width="1.8"
      stroke-linejoin="round"/>
    <g transform="translate(10 9) scale(.667)" color="#fff">${readFileSync(iconPath, 'utf8')}</g>
  </svg>`;
}

export function drawPositionDot(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-16 -16 32 32">
    <circle r="16" fill="${PRIMARY_COLOR}" opacity=".22"/>
    <circle r="7.5" fill="${PRIMARY_COLOR}" stroke="#fff" stroke-width="3"/>
  </svg>`;
}

export function drawLinePoint(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-7 -7 14 14">
    <circle r="5" fill="#fff" stroke="${PRIMARY_COLOR}" stroke-width="3"/>
  </svg>`;
}
