import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radii } from '../../theme';
import { Row, type RowContentProps } from './Row';
import { playHaptic } from './haptics';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const TOGGLE_DURATION_MS = 150;

/** The picture of a switch. The control around it carries the role and the state. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
    const styles = useStyles();
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) }],
    }));
    return (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
    );
}

interface SwitchRowProps extends RowContentProps {
    readonly value: boolean;
    readonly onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
    function toggleValue(): void {
        playHaptic('selection');
        onValueChange(!value);
    }
    return (
        <Row
            {...rowProps}
            role="switch"
            isChecked={value}
            onPress={toggleValue}
            trailing={<SwitchIndicator isOn={value} />}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill, backgroundColor: colors.outline },
    trackOn: { backgroundColor: colors.primary },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: '#FFFFFF' },
}));
