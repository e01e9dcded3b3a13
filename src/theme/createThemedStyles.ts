import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a hook that gives the stylesheet for the current theme. Each theme's stylesheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    defineStyles: (theme: Theme) => Styles,
): () => Styles {
    const stylesByTheme = new Map<Theme, Styles>();

    function getStyles(theme: Theme): Styles {
        const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
        stylesByTheme.set(theme, styles);
        return styles;
    }

    return function useStyles(): Styles {
        return getStyles(useTheme());
    };
}
