import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, shadows, sizes, spacing, useFontScale } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { playHaptic } from './haptics';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
    readonly label: string;
    readonly options: readonly {
        readonly value: Value;
        readonly label: string;
        readonly icon?: IconName;
        readonly isDisabled?: boolean;
    }[];
    readonly value: Value;
    readonly onChange: (value: Value) => void;
    readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
    label,
    options,
    value,
    onChange,
    style,
}: SegmentedControlProps<Value>): ReactElement {
    const styles = useStyles();
    // Enlarged labels need segments as wide as their text, and wrap to further rows.
    const targetWidth = useFontScale() > 1 ? styles.contentWidth : styles.equalWidth;
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected ? 'primary' : 'textSecondary';
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={option.label}
                        disabled={option.isDisabled}
                        onPress={() => {
                            playHaptic('selection');
                            onChange(option.value);
                        }}
                        style={[styles.target, targetWidth]}
                    >
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            {option.icon && <Icon name={option.icon} size={14} color={color} />}
                            <Text variant="label" color={color} align="center" style={styles.label}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        paddingHorizontal: TRACK_PADDING,
        borderRadius: radii.control,
        backgroundColor: colors.inputBackground,
    },
    target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: TRACK_PADDING },
    equalWidth: { flex: 1 },
    contentWidth: { flexGrow: 1 },
    segment: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.control - TRACK_PADDING,
    },
    selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
    label: { flexShrink: 1 },
}));
