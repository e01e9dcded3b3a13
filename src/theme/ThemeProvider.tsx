import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FontScaleProvider } from './fontScale';
import { themes, type Theme, type ThemePreference } from './themes';

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
    readonly preference: ThemePreference;
    readonly children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
    const systemTheme = useColorScheme() === 'dark' ? themes.stage : themes.light;
    return (
        <ThemeContext value={preference === 'system' ? systemTheme : themes[preference]}>
            <FontScaleProvider>{children}</FontScaleProvider>
        </ThemeContext>
    );
}

export function useTheme(): Theme {
    return useContext(ThemeContext);
}
