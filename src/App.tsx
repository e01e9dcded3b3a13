import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './components/app/AppErrorBoundary';
import { OverlayProvider } from './components/ui';
import type { DeviceServices } from './device/DeviceServices';
import { SessionProvider } from './hooks/SessionProvider';
import { DeviceServicesContext } from './hooks/useDeviceServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { engraveOpening } from './notation/engraving/opening';
import { loadThemePreference, useThemePreference } from './store/themePreferenceStore';
import { FONT_SOURCES, ThemeProvider } from './theme';

// RootNavigator hides the splash screen once the stored session is known.
void preventAutoHideAsync();

interface AppProps {
    readonly services: DeviceServices;
    readonly apiUrl: string;
}

function Screens(): ReactElement {
    return (
        <AppErrorBoundary>
            <ThemedNavigationContainer>
                <OverlayProvider>
                    <RootNavigator />
                </OverlayProvider>
            </ThemedNavigationContainer>
        </AppErrorBoundary>
    );
}

export function App({ services, apiUrl }: AppProps): ReactElement {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const themePreference = useThemePreference();

    useLayoutEffect(() => loadThemePreference(services.files), [services]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ThemeProvider preference={themePreference}>
                    <DeviceServicesContext value={services}>
                        <SessionProvider config={{ services, apiUrl, computeOpening: engraveOpening }}>
                            {(areFontsLoaded || fontError !== null) && <Screens />}
                        </SessionProvider>
                    </DeviceServicesContext>
                </ThemeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
