export { createThemedStyles } from './createThemedStyles';
export { FONT_SOURCES } from './fonts';
export { MaxFontScaleContext, useFontScale } from './fontScale';
export { getHighlightOpacity, HIGHLIGHT_COLORS, INK_COLORS, resolveInkColor } from './inkColors';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { themes, type ColorRole, type Theme, type ThemePreference } from './themes';
export {
    fontFamilies,
    maxFontScales,
    opacities,
    radii,
    shadows,
    sizes,
    spacing,
    typography,
    type TextVariant,
} from './tokens';
