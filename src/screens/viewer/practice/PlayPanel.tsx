import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PlayButton } from '../../../components/practice/PlayButton';
import { Chip, IconButton, useIsStackedLayout } from '../../../components/ui';
import type { Cursor } from '../../../hooks/practice/useCursor';
import { usePreference } from '../../../hooks/usePreference';
import type { Transport } from '../../../playback/Transport';
import { IS_METRONOME_ON } from '../../../storage/practice/practicePreferences';
import { spacing } from '../../../theme';
import { AccompanimentNotice } from './AccompanimentNotice';
import { LoopButton } from './LoopButton';
import { PositionLabel } from './PositionLabel';
import { PracticeOptionsSheet } from './PracticeOptionsSheet';
import { PracticePanel } from './PracticePanel';
import { SoundSheet } from './SoundSheet';
import { TempoSlider } from './TempoSlider';
import { TransposeControls } from './TransposeControls';
import { formatLoop, formatPercent, getMeasureLabel } from './labels';
import type { Accompaniment } from './useAccompaniment';
import type { Practice } from './usePractice';

interface PlayPanelProps {
    readonly practice: Practice;
    readonly accompaniment: Accompaniment;
    readonly transport: Transport;
    readonly cursor: Cursor;
    readonly onClose: () => void;
}

function describePassage({ header, settings, trainer }: Practice): string[] {
    if (!settings.loop) {
        return [`of ${getMeasureLabel(header, header.measures.length)}`];
    }
    const loopText = `Looping ${formatLoop(header, settings.loop)}`;
    return trainer ? [loopText, `Trainer at ${formatPercent(settings.tempoPct)}`] : [loopText];
}

export function PlayPanel({ practice, accompaniment, transport, cursor, onClose }: PlayPanelProps): ReactElement {
    const [isMetronomeOn] = usePreference(IS_METRONOME_ON);
    const [openSheet, setOpenSheet] = useState<'sound' | 'options' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);
    const isRecording = accompaniment.source === 'recording';
    const sourceName = isRecording ? 'Recording' : 'Piano';

    return (
        <>
            <PracticePanel
                title="Play along"
                onClose={onClose}
                accessory={
                    <View style={styles.accessory}>
                        <Chip
                            label={sourceName}
                            accessibilityLabel={`Sound: ${sourceName}`}
                            icon={isRecording ? 'disc-outline' : 'musical-notes'}
                            trailingIcon="chevron-down"
                            onPress={() => setOpenSheet('sound')}
                        />
                        {isMetronomeOn && (
                            <Chip label="Metronome" tone="neutral" onPress={() => setOpenSheet('options')} />
                        )}
                    </View>
                }
                notice={<AccompanimentNotice practice={practice} accompaniment={accompaniment} />}
                details={[
                    <TempoSlider key="tempo" practice={practice} cursor={cursor} />,
                    <TransposeControls key="transpose" practice={practice} />,
                ]}
            >
                <TransportControls
                    practice={practice}
                    accompaniment={accompaniment}
                    transport={transport}
                    cursor={cursor}
                    onOpenOptions={() => setOpenSheet('options')}
                />
            </PracticePanel>
            {openSheet === 'sound' && (
                <SoundSheet practice={practice} accompaniment={accompaniment} onClose={closeSheet} />
            )}
            {openSheet === 'options' && <PracticeOptionsSheet practice={practice} onClose={closeSheet} />}
        </>
    );
}

interface TransportControlsProps extends Omit<PlayPanelProps, 'onClose'> {
    readonly onOpenOptions: () => void;
}

function TransportControls(props: TransportControlsProps): ReactElement {
    const { practice, accompaniment, transport, cursor, onOpenOptions } = props;
    const status = useStore(transport.store, (state) => state.status);
    const isStacked = useIsStackedLayout();
    return (
        <View style={[styles.transport, isStacked && styles.stackedTransport]}>
            <PositionLabel header={practice.header} cursor={cursor} details={describePassage(practice)} />
            <IconButton
                icon="play-skip-back"
                label="Back to start"
                iconSize={20}
                onPress={() => transport.seekToStart()}
            />
            <PlayButton
                status={status}
                isLoading={accompaniment.player === null}
                isDisabled={accompaniment.isUnavailable}
                onPress={() => transport.toggle()}
            />
            <View style={styles.loop}>
                <LoopButton practice={practice} cursor={cursor} />
            </View>
            <View style={!isStacked && styles.options}>
                <IconButton icon="options-outline" label="Practice options" onPress={onOpenOptions} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    accessory: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    stackedTransport: { flexWrap: 'wrap', justifyContent: 'space-evenly' },
    loop: { marginLeft: spacing.xs },
    options: { flexGrow: 2, alignItems: 'flex-end', marginRight: -spacing.cardGap },
});
