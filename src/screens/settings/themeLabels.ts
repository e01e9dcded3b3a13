import type { ThemePreference } from '../../theme';

export const THEME_LABELS: Readonly<Record<ThemePreference, { readonly name: string; readonly description: string }>> =
    {
        system: { name: 'System', description: 'Follows your device' },
        light: { name: 'Light', description: 'Ink on white' },
        sepia: { name: 'Sepia', description: 'Warm paper' },
        stage: { name: 'Stage', description: 'For dark rooms' },
    };
