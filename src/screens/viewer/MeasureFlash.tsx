import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { expandBox } from '../../notation/anchors/geometry';
import type { PlacedSystem } from '../../notation/anchors/hitTest';
import { findMeasureBounds } from '../../notation/anchors/measureBox';
import { createThemedStyles } from '../../theme';
import { convertToPixelBox } from './pixelBox';

const FLASH_DURATION_MS = 1600;
// In staff spaces.
const FLASH_PADDING = 1.2;

interface MeasureFlashProps {
    readonly systems: readonly PlacedSystem[];
    readonly measure: number;
    readonly onEnd: () => void;
}

/** Points out the measure that a jump went to, since a system holds several. */
export function MeasureFlash({ systems, measure, onEnd }: MeasureFlashProps): ReactElement | null {
    const styles = useStyles();
    useEffect(() => {
        const timer = setTimeout(onEnd, FLASH_DURATION_MS);
        return () => clearTimeout(timer);
    }, [measure, onEnd]);

    const placedSystem = systems.find(({ system }) => findMeasureBounds(system, measure));
    const bounds = placedSystem && findMeasureBounds(placedSystem.system, measure);
    if (!bounds) {
        return null;
    }
    const { staves } = placedSystem.system.bounds;
    const lastStaff = staves[staves.length - 1];
    const box = {
        x: bounds.left,
        y: staves[0].top,
        width: bounds.right - bounds.left,
        height: lastStaff.top + lastStaff.height - staves[0].top,
    };
    return <View style={[styles.flash, convertToPixelBox(placedSystem, expandBox(box, 0, FLASH_PADDING))]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    flash: {
        position: 'absolute',
        borderRadius: 6,
        backgroundColor: colors.primary,
        opacity: 0.16,
        pointerEvents: 'none',
    },
}));
