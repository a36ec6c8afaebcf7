/** The classes for each meaning that a colour can carry. Tailwind needs them spelled out. */
export const TONES = {
  neutral: {
    tinted: 'bg-surface-muted text-text',
    dot: 'bg-outline',
    stripe: 'border-l-outline',
  },
  primary: {
    tinted: 'bg-primary-tint text-primary',
    dot: 'bg-primary',
    stripe: 'border-l-primary',
  },
  success: {
    tinted: 'bg-success-tint text-success-text',
    dot: 'bg-success',
    stripe: 'border-l-success',
  },
  warning: {
    tinted: 'bg-warning-tint text-warning-text',
    dot: 'bg-warning',
    stripe: 'border-l-warning',
  },
  danger: {
    tinted: 'bg-danger-tint text-danger-text',
    dot: 'bg-danger',
    stripe: 'border-l-danger',
  },
};
