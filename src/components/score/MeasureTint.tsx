import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findMeasureBounds } from '../../notation/anchors/measureBox';
import type { EngravedSystem } from '../../notation/engraving/engravedSystem';
import { createThemedStyles } from '../../theme';

// In staff spaces.
const TINT_PADDING = 1.2;

interface MeasureTintProps {
    readonly system: EngravedSystem;
    readonly measure: number;
}

/** A system underlay that points out one measure, on all its staves. */
export function MeasureTint({ system, measure }: MeasureTintProps): ReactElement | null {
    const styles = useStyles();
    const bounds = findMeasureBounds(system, measure);
    if (!bounds) {
        return null;
    }
    const { staves } = system.bounds;
    const lastStaff = staves[staves.length - 1];
    const top = staves[0].top - TINT_PADDING;
    const bottom = lastStaff.top + lastStaff.height + TINT_PADDING;
    const frame = {
        left: bounds.left * system.staffSpacePx,
        top: top * system.staffSpacePx,
        width: (bounds.right - bounds.left) * system.staffSpacePx,
        height: (bottom - top) * system.staffSpacePx,
    };
    return <View style={[styles.tint, frame]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    tint: { position: 'absolute', borderRadius: 6, backgroundColor: colors.primaryContainer, pointerEvents: 'none' },
}));
