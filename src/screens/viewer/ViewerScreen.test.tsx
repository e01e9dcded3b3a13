import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DEMO_SCORES } from '../../../dev/demo/scores';
import { createTestAccount } from '../../../test/createTestAccount';
import { OverlayProvider } from '../../components/ui';
import { AccountContext } from '../../hooks/useAccount';
import { DeviceServicesContext } from '../../hooks/useDeviceServices';
import { SessionContext } from '../../hooks/useSession';
import { parseScore } from '../../notation/musicxml/parseScore';
import { addScore } from '../../services/account/scoreImport';
import { listScoreAnnotations } from '../../services/annotations/annotationQueries';
import { getScoreState } from '../../storage/scoreStates';
import { ThemeProvider } from '../../theme';
import { ViewerScreen } from './ViewerScreen';

const FIND_OPTIONS = { timeout: 30_000 };
const SERVICES = { KeyListener: () => null, audio: { subscribeToInterruptions: () => () => undefined } };

function renderViewer(account, params) {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 }, mutations: { gcTime: 0 } } });
    const session = { holdSession: jest.fn(() => jest.fn()) };
    render(
        <GestureHandlerRootView>
            <ThemeProvider preference="light">
                <DeviceServicesContext value={SERVICES}>
                    <SessionContext value={session}>
                        <AccountContext value={account}>
                            <QueryClientProvider client={queryClient}>
                                <NavigationContainer>
                                    <OverlayProvider>
                                        <ViewerScreen route={{ params }} />
                                    </OverlayProvider>
                                </NavigationContainer>
                            </QueryClientProvider>
                        </AccountContext>
                    </SessionContext>
                </DeviceServicesContext>
            </ThemeProvider>
        </GestureHandlerRootView>,
    );
    return session;
}

test('opens at the requested measure and stores a pen stroke', async () => {
    const account = await createTestAccount();
    const { bytes, fileName } = DEMO_SCORES.minuetInG;
    const fields = { title: 'Minuet', parts: ['Piano'], measureCount: 32, writtenTempoBpm: 120 };
    const score = await addScore(account, { bytes, fileName, model: parseScore(bytes), fields });
    const session = renderViewer(account, { scoreId: score.id, startMeasure: 9 });

    const scoreView = await screen.findByTestId('score-view', {}, FIND_OPTIONS);
    fireEvent(scoreView, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
    expect(screen.getByLabelText('Measure 9. Go to a measure')).toBeOnTheScreen();
    expect(session.holdSession).toHaveBeenCalled();

    fireEvent.press(screen.getByLabelText('Annotate'));
    await screen.findByTestId('live-stroke');
    await act(async () =>
        fireGestureHandler(
            getByGestureTestId('stroke'),
            [100, 150, 200, 250].map((x) => ({ x, y: 600, numberOfPointers: 1 })),
        ),
    );

    expect(await screen.findByTestId('annotation-stroke')).toBeOnTheScreen();
    expect(listScoreAnnotations(account.db, score).placed).toMatchObject([{ type: 'ink', visibility: 'private' }]);
    expect(getScoreState(account.db, score.id).lastOpenedAt).not.toBeNull();
});

test('says so when the score no longer exists', async () => {
    renderViewer(await createTestAccount(), { scoreId: 'unknown' });
    expect(await screen.findByText('This score is gone', {}, FIND_OPTIONS)).toBeOnTheScreen();
});
