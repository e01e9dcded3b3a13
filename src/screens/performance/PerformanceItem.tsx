import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntryDetail } from '../../components/ensemble/SetlistEntryCard';
import { ScoreUnavailable } from '../../components/score/ScoreUnavailable';
import { EmptyState, Icon, Text } from '../../components/ui';
import { useScoreTransposition } from '../../hooks/practice/useScoreTransposition';
import { useOpenScore } from '../../hooks/viewer/useOpenScore';
import type { SetlistEntry } from '../../services/setlists/setlistQueries';
import { createThemedStyles, maxFontScales, spacing } from '../../theme';
import { PerformedScore, type PerformedScoreProps } from './PerformedScore';

interface EntryScoreProps extends Omit<PerformedScoreProps, 'score' | 'startMeasure'> {
    readonly entry: SetlistEntry;
    readonly semitones: number;
}

interface PerformanceItemProps extends Omit<EntryScoreProps, 'semitones'> {
    /** Omitted for the last item. */
    readonly onSkip?: () => void;
}

export function PerformanceItem({ entry, onSkip, ...scoreProps }: PerformanceItemProps): ReactElement {
    const styles = useStyles();
    const safeArea = useSafeAreaInsets();
    const practiceSemitones = useScoreTransposition(entry.scoreId);
    const semitones = entry.transposeSemitones ?? practiceSemitones;
    const detail = useEntryDetail({ ...entry, transposeSemitones: semitones === 0 ? null : semitones });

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
                    <Text
                        variant="label"
                        color="primary"
                        maxFontSizeMultiplier={maxFontScales.panel}
                        style={styles.noteText}
                    >
                        {detail}
                    </Text>
                </ScrollView>
            )}
            {entry.score ? (
                <EntryScore entry={entry} semitones={semitones} {...scoreProps} />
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

function EntryScore({ entry, semitones, ...scoreProps }: EntryScoreProps): ReactElement {
    const score = useOpenScore(entry.scoreId, semitones);
    if (score.status !== 'ready') {
        return <ScoreUnavailable score={score} />;
    }
    return (
        <PerformedScore key={score.record.xmlBlobKey} score={score} startMeasure={entry.startMeasure} {...scoreProps} />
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
