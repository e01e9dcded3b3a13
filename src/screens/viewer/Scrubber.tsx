import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import type { MeasureSummary } from '../../notation/model';
import { maxFontScales, sizes, spacing, useTheme } from '../../theme';

interface ScrubberProps {
    readonly measures: readonly MeasureSummary[];
    readonly topMeasure: number;
    readonly onScrub: (measure: number) => void;
    readonly onOpenGoTo: () => void;
}

export function Scrubber({ measures, topMeasure, onScrub, onOpenGoTo }: ScrubberProps): ReactElement {
    const { colors } = useTheme();
    const { label } = measures[topMeasure - 1];
    return (
        <View style={styles.row}>
            <Touchable aria-label={`Measure ${label}. Go to a measure`} onPress={onOpenGoTo} style={styles.position}>
                <Icon name="locate-outline" size={16} color="primary" />
                <Text
                    variant="captionStrong"
                    color="primary"
                    numberOfLines={1}
                    maxFontSizeMultiplier={maxFontScales.bar}
                    style={styles.label}
                >
                    m. {label}
                </Text>
            </Touchable>
            <Slider
                accessibilityLabel="Position in the score"
                minimumValue={1}
                maximumValue={Math.max(2, measures.length)}
                step={1}
                tapToSeek
                disabled={measures.length === 1}
                value={topMeasure}
                onValueChange={(measure) => measure !== topMeasure && onScrub(measure)}
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.primary}
                style={styles.slider}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
    // A fixed width keeps the slider from resizing under the finger.
    position: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        width: 88,
        minHeight: sizes.touchTarget,
        paddingLeft: spacing.md,
    },
    label: { flex: 1, fontVariant: ['tabular-nums'] },
    slider: { flex: 1, height: sizes.touchTarget },
});
