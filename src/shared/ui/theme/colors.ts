import type { ProjectStatus } from '@kosmark/domain';

/** Each key is also a Tailwind colour: `card` gives `bg-card`, `border-card` and `text-card`. */
const LIGHT_COLORS = {
  background: '#FAFBFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  foreground: '#0F172A',
  secondary: '#566579',
  muted: '#F1F5F9',
  primary: '#2563EB',
  'on-primary': '#FFFFFF',
  destructive: '#DC2626',
  physical: '#2563EB',
  financial: '#0D9488',
  info: '#1D4ED8',
  'info-fill': '#DBEAFE',
  success: '#15803D',
  'success-fill': '#DCFCE7',
  warning: '#92400E',
  'warning-fill': '#FEF3C7',
  danger: '#B91C1C',
  'danger-fill': '#FEE2E2',
  accent: '#6D28D9',
  'accent-fill': '#EDE9FE',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  background: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  foreground: '#F8FAFC',
  secondary: '#A3B1C6',
  muted: '#2B394F',
  primary: '#2563EB',
  'on-primary': '#FFFFFF',
  destructive: '#DC2626',
  physical: '#60A5FA',
  financial: '#2DD4BF',
  info: '#93C5FD',
  'info-fill': '#1E3A8A',
  success: '#86EFAC',
  'success-fill': '#14532D',
  warning: '#FCD34D',
  'warning-fill': '#4A3208',
  danger: '#FCA5A5',
  'danger-fill': '#5B1A1A',
  accent: '#C4B5FD',
  'accent-fill': '#3B1D78',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Solid colours of map pins and chart segments, the same in both schemes. */
export const STATUS_COLORS: Record<ProjectStatus, string> = {
  not_started: '#64748B',
  in_progress: '#2563EB',
  stalled: '#D97706',
  completed: '#16A34A',
  closed: '#8B5CF6',
};
