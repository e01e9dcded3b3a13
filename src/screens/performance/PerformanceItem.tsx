import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntryDetail } from '../../components/ensemble/SetlistEntryCard';
import { AnnotatedScore } from '../../components/score/AnnotatedScore';
import type { PageDirection, ScoreViewHandle } from '../../components/score/scoreViewTypes';
import { EmptyState, Icon, Text } from '../../components/ui';
import { useScoreTransposition } from '../../hooks/practice/useScoreTransposition';
import type { SetlistEntry } from '../../services/setlists/setlistQueries';
import { createThemedStyles, spacing } from '../../theme';

/** The part of the width, at each side, in which a tap turns the page. */
const EDGE_FRACTION = 0.3;

export interface PerformanceItemHandle {
    /** Returns false at that end of the score, and when there is no music to show. */
    turnPage(direction: PageDirection): boolean;
    showLastPage(): void;
}

interface PerformanceItemProps {
    readonly ref: Ref<PerformanceItemHandle>;
    readonly entry: SetlistEntry;
    readonly isCurrent: boolean;
    readonly onTurn: (direction: PageDirection) => void;
    /** Omitted for the last item. */
    readonly onSkip?: () => void;
}

export function PerformanceItem({ ref, entry, isCurrent, onTurn, onSkip }: PerformanceItemProps): ReactElement {
    const { score, scoreId, startMeasure } = entry;
    const styles = useStyles();
    const safeArea = useSafeAreaInsets();
    const scoreWidth = useWindowDimensions().width - safeArea.left - safeArea.right;
    const scoreRef = useRef<ScoreViewHandle>(null);
    const practiceSemitones = useScoreTransposition(scoreId);
    const semitones = entry.transposeSemitones ?? practiceSemitones;
    const detail = useEntryDetail({ ...entry, transposeSemitones: semitones === 0 ? null : semitones });

    useImperativeHandle(ref, () => ({
        turnPage: (direction) => scoreRef.current?.turnPage(direction) ?? false,
        showLastPage: () =>
            score && scoreRef.current?.scrollToMeasure(score.measureCount, { viewportFraction: 1, onlyIfHidden: true }),
    }));

    // An item that has been played returns to its start off screen, ready to be opened again.
    const wasCurrentRef = useRef(isCurrent);
    useEffect(() => {
        if (wasCurrentRef.current && !isCurrent) {
            scoreRef.current?.scrollToMeasure(startMeasure);
        }
        wasCurrentRef.current = isCurrent;
    }, [isCurrent, startMeasure]);

    function handleTap(x: number): void {
        if (x < scoreWidth * EDGE_FRACTION) {
            onTurn('previous');
        } else if (x > scoreWidth * (1 - EDGE_FRACTION)) {
            onTurn('next');
        }
    }

    return (
        <View style={styles.item}>
            {detail !== '' && (
                <ScrollView
                    style={styles.noteBand}
                    contentContainerStyle={[
                        styles.note,
                        { paddingLeft: safeArea.left + spacing.lg, paddingRight: safeArea.right + spacing.lg },
                    ]}
                >
                    <Icon name="reader-outline" size={16} color="primary" />
                    <Text variant="label" color="primary" style={styles.noteText}>
                        {detail}
                    </Text>
                </ScrollView>
            )}
            {score ? (
                <AnnotatedScore
                    ref={scoreRef}
                    scoreId={scoreId}
                    startMeasure={startMeasure}
                    transposeSemitones={semitones}
                    insets={{ top: 0, bottom: safeArea.bottom }}
                    onTap={(_hit, point) => handleTap(point.x)}
                />
            ) : (
                <View style={styles.missing}>
                    <EmptyState
                        isCompact
                        title="This score is missing"
                        message="It was deleted, or isn’t shared with you."
                        action={onSkip && { label: 'Skip', icon: 'play-skip-forward', onPress: onSkip }}
                    />
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    item: { flex: 1, backgroundColor: colors.scoreBackground },
    // A long note scrolls, so that it cannot crowd out the music.
    noteBand: { flexGrow: 0, maxHeight: '20%', backgroundColor: colors.primaryContainer },
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
    },
    noteText: { flex: 1 },
    missing: { flex: 1, paddingHorizontal: spacing.page },
}));
