import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatTime } from '../../components/app/formatTime';
import { PlayButton } from '../../components/practice/PlayButton';
import { ValueSlider } from '../../components/practice/ValueSlider';
import { Text } from '../../components/ui';
import type { Transport } from '../../playback/Transport';
import { spacing } from '../../theme';

const REFRESH_INTERVAL_MS = 200;
const SEEK_STEP_MS = 100;

interface RecordingScrubberProps {
    readonly transport: Transport;
    /** Null until the recording is open. */
    readonly durationMs: number | null;
}

export function RecordingScrubber({ transport, durationMs }: RecordingScrubberProps): ReactElement {
    const { status, cueMs } = useStore(transport.store);
    const [played, setPlayed] = useState({ cueMs, timeMs: cueMs });
    useEffect(() => {
        if (status !== 'playing') {
            return undefined;
        }
        const timer = setInterval(() => setPlayed({ cueMs, timeMs: transport.getTimeMs() }), REFRESH_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [transport, status, cueMs]);
    const timeMs = status === 'playing' && played.cueMs === cueMs ? played.timeMs : cueMs;

    return (
        <View style={styles.row}>
            <PlayButton status={status} isDisabled={durationMs === null} onPress={() => transport.toggle()} />
            <ValueSlider
                label="Position in the recording"
                value={Math.round(timeMs)}
                min={0}
                max={Math.round(durationMs ?? SEEK_STEP_MS)}
                step={SEEK_STEP_MS}
                onChange={(newTimeMs) => transport.seek(newTimeMs)}
                style={styles.slider}
                renderCaption={(value) => (
                    <View style={styles.caption}>
                        <Text testID="recording-time" variant="label" style={styles.time}>
                            {formatTime(value, 1)}
                        </Text>
                        <Text variant="secondary">{formatTime(durationMs ?? 0)}</Text>
                    </View>
                )}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    slider: { flex: 1 },
    caption: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -spacing.sm },
    time: { fontVariant: ['tabular-nums'] },
});
