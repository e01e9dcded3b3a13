import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../../notation/anchors/geometry';
import { createThemedStyles, radii, sizes } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { playHaptic } from './haptics';

interface StepperProps {
    /** Names the quantity: the buttons are labelled "Decrease <label>" and "Increase <label>". */
    readonly label: string;
    readonly value: number;
    readonly min: number;
    readonly max: number;
    readonly step?: number;
    readonly onChange: (value: number) => void;
    readonly formatValue?: (value: number) => string;
}

export function Stepper({
    label,
    value,
    min,
    max,
    step = 1,
    onChange,
    formatValue = String,
}: StepperProps): ReactElement {
    const styles = useStyles();
    function changeValue(delta: number): void {
        playHaptic('selection');
        onChange(clamp(value + delta, min, max));
    }
    return (
        <View style={styles.stepper}>
            <IconButton
                icon="remove"
                label={`Decrease ${label}`}
                iconSize={20}
                isDisabled={value <= min}
                onPress={() => changeValue(-step)}
            />
            <Text
                variant="bodyStrong"
                align="center"
                aria-live="polite"

                style={styles.value}
            >
                {formatValue(value)}
            </Text>
            <IconButton
                icon="add"
                label={`Increase ${label}`}
                iconSize={20}
                isDisabled={value >= max}
                onPress={() => changeValue(step)}
            />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: radii.control,
        backgroundColor: colors.inputBackground,
    },
    value: { flexShrink: 1, minWidth: sizes.touchTarget, fontSize: 15, fontVariant: ['tabular-nums'] },
}));
