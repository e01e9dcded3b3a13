export type ThemeName = 'light' | 'sepia' | 'stage';
export type ThemePreference = 'system' | ThemeName;

const lightColors = {
    primary: '#5B21E0',
    onPrimary: '#FFFFFF',
    primaryContainer: '#EFE9FD',
    background: '#FAF9FD',
    surface: '#FFFFFF',
    /** The selected segment of a control whose track is `inputBackground`. */
    surfaceRaised: '#FFFFFF',
    inputBackground: '#F1EFF7',
    border: '#E5E2EE',
    /** Outlines of unselected controls; at least 3:1 against `surface`. */
    outline: '#8D879E',
    text: '#1B1726',
    textSecondary: '#645F73',
    scoreBackground: '#FFFDF8',
    notation: '#1B1726',
    playbackHighlight: '#00796B',
    accent: '#00695C',
    accentContainer: '#DDF1EE',
    success: '#2B762F',
    successContainer: '#E6F3E7',
    warning: '#8A4B00',
    warningContainer: '#FFF2DE',
    danger: '#C62828',
    onDanger: '#FFFFFF',
    dangerContainer: '#FDECEC',
    searchMatch: '#FFE999',
    inverseSurface: '#262232',
    onInverseSurface: '#F4F2FA',
    inversePrimary: '#C9B5FF',
    backdrop: 'rgba(20, 14, 36, 0.45)',
};

export type ColorRole = keyof typeof lightColors;
export type ThemeColors = Readonly<Record<ColorRole, string>>;

export interface Theme {
    readonly name: ThemeName;
    readonly isDark: boolean;
    readonly colors: ThemeColors;
}

const sepiaColors: ThemeColors = {
    ...lightColors,
    primary: '#5A26C4',
    primaryContainer: '#EADFE6',
    background: '#F4ECDB',
    surface: '#FBF5E8',
    surfaceRaised: '#FDF9F0',
    inputBackground: '#EBE1CC',
    border: '#DFD2B8',
    outline: '#8C7D66',
    text: '#2E2416',
    textSecondary: '#655742',
    scoreBackground: '#F7EEDA',
    notation: '#2E2416',
    playbackHighlight: '#00695C',
    accentContainer: '#DAE7D8',
    success: '#256B29',
    successContainer: '#E0EAD0',
    warning: '#7A4100',
    warningContainer: '#F6DFB5',
    danger: '#B3201F',
    dangerContainer: '#F7DFD3',
    searchMatch: '#F5D976',
    inverseSurface: '#2E2416',
    onInverseSurface: '#FBF5E8',
    backdrop: 'rgba(36, 26, 12, 0.45)',
};

const stageColors: ThemeColors = {
    primary: '#B79CFF',
    onPrimary: '#1B1040',
    primaryContainer: '#2C2247',
    background: '#0E0C14',
    surface: '#1B1824',
    surfaceRaised: '#3A3450',
    inputBackground: '#262232',
    border: '#2F2B3C',
    outline: '#77718A',
    text: '#ECE9F4',
    textSecondary: '#A49FB5',
    scoreBackground: '#0E0C14',
    notation: '#ECE9F4',
    playbackHighlight: '#5EEAD4',
    accent: '#5EEAD4',
    accentContainer: '#15332F',
    success: '#81C784',
    successContainer: '#1A2E1D',
    warning: '#FFB74D',
    warningContainer: '#33260F',
    danger: '#FF8A80',
    onDanger: '#3B0906',
    dangerContainer: '#3A1B1C',
    searchMatch: '#5A4A12',
    // A light toast would flash on a dark stage, so this theme keeps it dim.
    inverseSurface: '#3A3450',
    onInverseSurface: '#ECE9F4',
    inversePrimary: '#C9B5FF',
    backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const themes: Readonly<Record<ThemeName, Theme>> = {
    light: { name: 'light', isDark: false, colors: lightColors },
    sepia: { name: 'sepia', isDark: false, colors: sepiaColors },
    stage: { name: 'stage', isDark: true, colors: stageColors },
};
