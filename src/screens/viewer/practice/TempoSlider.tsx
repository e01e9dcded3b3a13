import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { ValueSlider } from '../../../components/practice/ValueSlider';
import { Text } from '../../../components/ui';
import type { Cursor } from '../../../hooks/practice/useCursor';
import { getGlyphPath, getGlyphViewBox } from '../../../notation/fonts/glyphs';
import { convertTempoToRate, MAX_TEMPO_PCT, MIN_TEMPO_PCT, TEMPO_STEP_PCT } from '../../../playback/tempo';
import { spacing, useTheme } from '../../../theme';
import { formatPercent } from './labels';
import type { Practice } from './usePractice';

interface TempoSliderProps {
    readonly practice: Practice;
    readonly cursor: Cursor;
}

export function TempoSlider({ practice, cursor }: TempoSliderProps): ReactElement {
    const { colors } = useTheme();
    const measure = useStore(cursor.store, (state) => state.measure);
    const entry = practice.timeline.entries.find(({ position }) => position === measure);
    const writtenBpm = entry?.tempos[0].bpm ?? practice.header.writtenTempoBpm;

    function renderCaption(tempoPct: number): ReactElement {
        const bpm = Math.round(writtenBpm * convertTempoToRate(tempoPct));
        return (
            <View style={styles.caption}>
                <Text variant="secondary" style={styles.title}>
                    Tempo
                </Text>
                <Text variant="bodyStrong" style={styles.percentage}>
                    {formatPercent(tempoPct)}
                </Text>
                <View accessible aria-label={`${bpm} quarter notes per minute`} style={styles.bpm}>
                    <Svg width={6} height={14} viewBox={getGlyphViewBox('metNoteQuarterUp')}>
                        <Path d={getGlyphPath('metNoteQuarterUp')} fill={colors.textSecondary} />
                    </Svg>
                    <Text variant="secondary">= {bpm}</Text>
                </View>
            </View>
        );
    }

    return (
        <ValueSlider
            label="Tempo"
            value={practice.settings.tempoPct}
            min={MIN_TEMPO_PCT}
            max={MAX_TEMPO_PCT}
            step={TEMPO_STEP_PCT}
            onChange={(tempoPct) => practice.updateSettings({ tempoPct })}
            renderCaption={renderCaption}
        />
    );
}

const styles = StyleSheet.create({
    // The slider's touch target is much taller than its track, so the caption may overlap it.
    caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: -spacing.sm },
    title: { flex: 1 },
    percentage: { fontSize: 15, fontVariant: ['tabular-nums'] },
    bpm: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
