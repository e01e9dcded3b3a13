import type { ColorRole } from '../../theme';

export type Tone = 'primary' | 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { readonly background: ColorRole; readonly content: ColorRole }> = {
    primary: { background: 'primaryContainer', content: 'primary' },
    neutral: { background: 'inputBackground', content: 'textSecondary' },
    accent: { background: 'accentContainer', content: 'accent' },
    success: { background: 'successContainer', content: 'success' },
    warning: { background: 'warningContainer', content: 'warning' },
    danger: { background: 'dangerContainer', content: 'danger' },
};
