import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../../notation/anchors/geometry';
import { createThemedStyles, radii } from '../../theme';

interface ProgressBarProps {
    readonly label: string;
    /** From 0 to 1. */
    readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
    const styles = useStyles();
    const percent = Math.round(clamp(fraction, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
