import Slider from '@react-native-community/slider';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, useTheme } from '../../theme';

/** A value is applied when the thumb rests for this long, so that it is heard before the finger lifts. */
const APPLY_DELAY_MS = 150;

interface ValueSliderProps {
    readonly label: string;
    readonly value: number;
    readonly min: number;
    readonly max: number;
    readonly step: number;
    readonly onChange: (value: number) => void;
    /** Shown above the track, with the value under the thumb. */
    readonly renderCaption: (value: number) => ReactNode;
    readonly style?: StyleProp<ViewStyle>;
}

export function ValueSlider(props: ValueSliderProps): ReactElement {
    const { label, value, min, max, step, onChange, renderCaption, style } = props;
    const { colors } = useTheme();
    const [drag, setDrag] = useState<{ readonly startValue: number; readonly value: number } | null>(null);
    const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(timerRef.current), []);

    function applyValue(newValue: number): void {
        clearTimeout(timerRef.current);
        onChange(Math.round(newValue));
    }

    function handleValueChange(newValue: number): void {
        setDrag((current) => current && { ...current, value: Math.round(newValue) });
        clearTimeout(timerRef.current);
        timerRef.current = setTimeout(() => applyValue(newValue), APPLY_DELAY_MS);
    }

    return (
        <View style={style}>
            {renderCaption(drag?.value ?? value)}
            <Slider
                aria-label={label}
                // A new `value` during a drag would pull the native thumb away from the finger.
                value={drag?.startValue ?? value}
                minimumValue={min}
                maximumValue={max}
                step={step}
                tapToSeek
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.primary}
                onSlidingStart={() => setDrag({ startValue: value, value })}
                onValueChange={handleValueChange}
                onSlidingComplete={(newValue) => {
                    applyValue(newValue);
                    setDrag(null);
                }}
                style={styles.slider}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { height: sizes.touchTarget, flexGrow: 0 },
});
