import {colors} from '@/constants/theme';

/** Foreground and background pairs that meet WCAG AA contrast. */
export const TONES = {
  neutral: {
    color: colors.gray[70],
    textClass: 'text-gray-70',
    fillClass: 'bg-gray-10',
  },
  info: {
    color: colors.brand[60],
    textClass: 'text-brand-60',
    fillClass: 'bg-brand-10',
  },
  success: {
    color: colors.success[60],
    textClass: 'text-success-60',
    fillClass: 'bg-success-10',
  },
  warning: {
    color: colors.warning[60],
    textClass: 'text-warning-60',
    fillClass: 'bg-warning-10',
  },
  error: {
    color: colors.error[60],
    textClass: 'text-error-60',
    fillClass: 'bg-error-10',
  },
} as const;

export type Tone = keyof typeof TONES;
