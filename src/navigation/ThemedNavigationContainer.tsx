import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../theme';
import type { Theme } from '../theme';

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
    return {
        ...DefaultTheme,
        dark: isDark,
        colors: {
            primary: colors.primary,
            background: colors.background,
            card: colors.surface,
            text: colors.text,
            border: colors.border,
            notification: colors.danger,
        },
    };
}

/** Applies the theme to the navigators, the status bar and the window that shows during a rotation. */
export function ThemedNavigationContainer({ children }: { readonly children: ReactNode }): ReactElement {
    const theme = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    useEffect(() => {
        void setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return (
        <NavigationContainer theme={navigationTheme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            {children}
        </NavigationContainer>
    );
}
