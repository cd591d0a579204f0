export const TONE_COLORS = {
  neutral: { content: 'textSecondary', container: 'surfaceVariant' },
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
