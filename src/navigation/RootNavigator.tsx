import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ErrorState, Screen } from '../components/ui';
import { useSession, useSessionState } from '../hooks/useSession';
import { AudioAlignmentScreen } from '../screens/alignment/AudioAlignmentScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyEmailScreen } from '../screens/auth/VerifyEmailScreen';
import { ScoreDetailsScreen } from '../screens/library/ScoreDetailsScreen';
import { PerformanceScreen } from '../screens/performance/PerformanceScreen';
import { SyncStatusScreen } from '../screens/syncStatus/SyncStatusScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import { describeError } from '../services/account/describeError';
import { TabsNavigator } from './TabsNavigator';
import type { RootStackParamList } from './routes';

// The iOS back swipe would compete with drawing and with the swipe between setlist items.
const SCORE_SCREEN_OPTIONS = { gestureEnabled: false, autoHideHomeIndicator: true };

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The auth guard: only the routes of the current session state exist. */
export function RootNavigator(): ReactElement | null {
    const session = useSession();
    const state = useSessionState();
    const isRestoring = state.status === 'restoring';

    useEffect(() => {
        if (!isRestoring) {
            void hideAsync();
        }
    }, [isRestoring]);

    if (isRestoring) {
        return null;
    }
    if (state.status === 'failed') {
        return (
            <Screen>
                <ErrorState
                    title="Your library didn’t open"
                    message={describeError(state.error)}
                    onRetry={() => session.restore()}
                />
            </Screen>
        );
    }
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {state.status === 'signedIn' ? (
                <Stack.Group navigationKey={state.user.id}>
                    <Stack.Screen name="Tabs" component={TabsNavigator} />
                    <Stack.Screen name="Viewer" component={ViewerScreen} options={SCORE_SCREEN_OPTIONS} />
                    <Stack.Screen name="Performance" component={PerformanceScreen} options={SCORE_SCREEN_OPTIONS} />
                    <Stack.Screen name="AudioAlignment" component={AudioAlignmentScreen} />
                    <Stack.Screen name="ScoreDetails" component={ScoreDetailsScreen} />
                    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
                    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
                </Stack.Group>
            ) : (
                <Stack.Group>
                    <Stack.Screen name="SignIn" component={SignInScreen} />
                    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
                </Stack.Group>
            )}
        </Stack.Navigator>
    );
}
