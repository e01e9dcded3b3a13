import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UnavailableScreen } from '../../components/app/QueryFallback';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { PedalListener } from '../../components/score/PedalListener';
import type { PageDirection } from '../../components/score/scoreViewTypes';
import { useSetlist } from '../../hooks/ensemble/useSetlists';
import { useAccount } from '../../hooks/useAccount';
import { useHoldSession } from '../../hooks/useSession';
import type { RootStackParamList } from '../../navigation/routes';
import type { Setlist } from '../../services/setlists/setlistQueries';
import { markScoreOpened } from '../../storage/scoreStates';
import { createThemedStyles } from '../../theme';
import { ItemPager } from './ItemPager';
import { PerformanceBar } from './PerformanceBar';
import { PerformanceItem } from './PerformanceItem';
import type { PerformedScoreHandle } from './PerformedScore';

export function PerformanceScreen({
    navigation,
    route,
}: NativeStackScreenProps<RootStackParamList, 'Performance'>): ReactElement {
    const { setlistId, startItemIndex = 0 } = route.params;
    useHoldSession();
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    // The running order stays as it was at the start, whatever syncs during the performance.
    const query = useSetlist(setlistId);
    const [setlist, setSetlist] = useState<Setlist | null>(null);
    if (!setlist && !query.isFetching && query.data?.entries.length) {
        setSetlist(query.data);
    }

    if (!setlist) {
        return (
            <UnavailableScreen
                query={{ ...query, isSuccess: query.isSuccess && !query.isFetching }}
                noun="setlist"
                onBack={navigation.goBack}
            />
        );
    }
    return (
        <Performance
            setlist={setlist}
            startIndex={Math.min(startItemIndex, setlist.entries.length - 1)}
            onClose={navigation.goBack}
        />
    );
}

interface PerformanceProps {
    readonly setlist: Setlist;
    readonly startIndex: number;
    readonly onClose: () => void;
}

function Performance({ setlist, startIndex, onClose }: PerformanceProps): ReactElement {
    const styles = useStyles();
    const account = useAccount();
    const [index, setIndex] = useState(startIndex);
    const [isAutoScrollOn, setIsAutoScrollOn] = useState(false);
    const itemHandles = useRef<(PerformedScoreHandle | null)[]>([]);
    const { entries } = setlist;
    const { scoreId } = entries[index];

    useEffect(() => {
        void runReportingErrors(() => markScoreOpened(account, scoreId));
    }, [account, scoreId]);

    function turnPage(direction: PageDirection): void {
        if (itemHandles.current[index]?.turnPage(direction)) {
            return;
        }
        if (direction === 'next' && index < entries.length - 1) {
            setIndex(index + 1);
        } else if (direction === 'previous' && index > 0) {
            // Turning back undoes a turn too many, so it returns to the last page, not to the start.
            itemHandles.current[index - 1]?.showLastPage();
            setIndex(index - 1);
        }
    }

    return (
        <View style={styles.screen}>
            <StatusBar hidden />
            <PedalListener onTurn={turnPage} />
            <PerformanceBar
                setlist={setlist}
                index={index}
                isAutoScrollOn={isAutoScrollOn}
                onToggleAutoScroll={() => setIsAutoScrollOn(!isAutoScrollOn)}
                onSelect={setIndex}
                onClose={onClose}
            />
            <ItemPager
                index={index}
                pageCount={entries.length}
                onSwipe={setIndex}
                renderPage={(itemIndex) => (
                    <PerformanceItem
                        ref={(handle) => {
                            itemHandles.current[itemIndex] = handle;
                        }}
                        entry={entries[itemIndex]}
                        isCurrent={itemIndex === index}
                        isAutoScrollOn={isAutoScrollOn}
                        onTurn={turnPage}
                        onSkip={itemIndex < entries.length - 1 ? () => setIndex(itemIndex + 1) : undefined}
                    />
                )}
            />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.scoreBackground },
}));
