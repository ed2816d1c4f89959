export const TONES = {
  neutral: { color: 'secondary', fillClass: 'bg-muted' },
  info: { color: 'info', fillClass: 'bg-info-fill' },
  success: { color: 'success', fillClass: 'bg-success-fill' },
  warning: { color: 'warning', fillClass: 'bg-warning-fill' },
  danger: { color: 'danger', fillClass: 'bg-danger-fill' },
  accent: { color: 'accent', fillClass: 'bg-accent-fill' },
} as const;

export type Tone = keyof typeof TONES;
