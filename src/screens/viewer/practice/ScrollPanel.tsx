import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PlayButton } from '../../../components/practice/PlayButton';
import {
    Button,
    Icon,
    IconButton,
    playHaptic,
    showUndoToast,
    Text,
    Touchable,
    useIsStackedLayout,
} from '../../../components/ui';
import type { Cursor } from '../../../hooks/practice/useCursor';
import type { AutoScroller } from '../../../playback/scroll/AutoScroller';
import type { NudgeDirection } from '../../../playback/scroll/ScrollRun';
import { WRITTEN_TEMPO_PCT } from '../../../playback/tempo';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { LoopButton } from './LoopButton';
import { PositionLabel } from './PositionLabel';
import { PracticePanel } from './PracticePanel';
import { TempoSlider } from './TempoSlider';
import { formatLoop, formatPercent } from './labels';
import type { Practice } from './usePractice';

interface ScrollControlsProps {
    readonly practice: Practice;
    readonly scroller: AutoScroller;
    readonly cursor: Cursor;
}

interface ScrollPanelProps extends ScrollControlsProps {
    readonly onClose: () => void;
}

function describePace({ settings }: Practice, speed: number): string {
    if (speed !== 1) {
        return `${formatPercent(Math.round(Math.abs(speed - 1) * 100))} ${speed > 1 ? 'faster' : 'slower'}`;
    }
    const paceName = settings.learnedSecPerMeasure.length > 0 ? 'Your pace' : 'Written tempo';
    return settings.tempoPct === WRITTEN_TEMPO_PCT ? paceName : `${paceName} at ${formatPercent(settings.tempoPct)}`;
}

export function ScrollPanel({ practice, scroller, cursor, onClose }: ScrollPanelProps): ReactElement {
    const styles = useStyles();
    const { settings, updateSettings } = practice;

    function replaceLearnedPace(learnedSecPerMeasure: number[]): void {
        // Pausing first stores what the run has observed, which would otherwise be learned on top of the new values.
        scroller.pause();
        updateSettings({ learnedSecPerMeasure });
        scroller.reloadPace();
    }

    function resetLearnedPace(): void {
        replaceLearnedPace([]);
        showUndoToast('Back to the written tempo', () => replaceLearnedPace(settings.learnedSecPerMeasure));
    }

    return (
        <PracticePanel
            title="Auto-scroll"
            onClose={onClose}
            startsCollapsed
            details={[
                <TempoSlider key="tempo" practice={practice} cursor={cursor} />,
                <View key="actions" style={styles.line}>
                    <IconButton
                        icon="play-skip-back"
                        label="Back to start"
                        iconSize={20}
                        onPress={() => scroller.restart()}
                    />
                    <LoopButton practice={practice} cursor={cursor} />
                    <Button
                        label="Reset learned pace"
                        variant="secondary"
                        isPill
                        isDisabled={settings.learnedSecPerMeasure.length === 0}
                        onPress={resetLearnedPace}
                        style={styles.reset}
                    />
                </View>,
            ]}
        >
            <ScrollControls practice={practice} scroller={scroller} cursor={cursor} />
        </PracticePanel>
    );
}

export function ScrollControls({ practice, scroller, cursor }: ScrollControlsProps): ReactElement {
    const styles = useStyles();
    const { header, settings } = practice;
    const isRunning = useStore(scroller.store, (state) => state.isRunning);
    const speed = useStore(scroller.store, (state) => state.speed);
    const pace = describePace(practice, speed);
    const isStacked = useIsStackedLayout();
    return (
        <View style={[styles.line, isStacked && styles.stackedLine]}>
            <PositionLabel
                header={header}
                cursor={cursor}
                details={settings.loop ? [`Looping ${formatLoop(header, settings.loop)}`, pace] : [pace]}
            />
            <NudgeButton direction="slower" scroller={scroller} />
            <PlayButton
                status={isRunning ? 'playing' : 'paused'}
                playLabel="Resume"
                onPress={() => scroller.toggle()}
            />
            <NudgeButton direction="faster" scroller={scroller} />
        </View>
    );
}

interface NudgeButtonProps {
    readonly direction: NudgeDirection;
    readonly scroller: AutoScroller;
}

function NudgeButton({ direction, scroller }: NudgeButtonProps): ReactElement {
    const styles = useStyles();
    const label = direction === 'slower' ? 'Slower' : 'Faster';
    function nudgePace(): void {
        playHaptic('selection');
        scroller.nudge(direction);
    }
    return (
        <Touchable aria-label={label} onPress={nudgePace} style={styles.nudge}>
            <Icon name={direction === 'slower' ? 'remove' : 'add'} size={20} color="primary" />
            <Text variant="captionStrong" color="primary">
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    stackedLine: { flexWrap: 'wrap', justifyContent: 'space-evenly' },
    reset: { flexShrink: 1, marginLeft: 'auto' },
    nudge: {
        minWidth: 60,
        minHeight: 52,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.control,
        backgroundColor: colors.primaryContainer,
    },
}));
