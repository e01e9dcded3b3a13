import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { playHaptic, SwitchIndicator, Text, Touchable } from '../ui';

interface SettingLineProps {
    readonly label: string;
    readonly children: ReactNode;
}

/** A label and its control on one line of a panel, which is tighter than a settings row. */
export function SettingLine({ label, children }: SettingLineProps): ReactElement {
    return (
        <View style={styles.line}>
            <Text variant="secondary">{label}</Text>
            <View style={styles.control}>{children}</View>
        </View>
    );
}

interface SwitchLineProps {
    readonly label: string;
    readonly value: boolean;
    readonly onValueChange: (value: boolean) => void;
}

export function SwitchLine({ label, value, onValueChange }: SwitchLineProps): ReactElement {
    function toggleValue(): void {
        playHaptic('selection');
        onValueChange(!value);
    }
    return (
        <Touchable role="switch" aria-checked={value} aria-label={label} onPress={toggleValue} style={styles.line}>
            <Text variant="secondary" style={styles.control}>
                {label}
            </Text>
            <SwitchIndicator isOn={value} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
    },
    control: { flexShrink: 1 },
});
