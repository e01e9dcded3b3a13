import type { ReactElement } from 'react';
import { View } from 'react-native';
import { expandBox } from '../../../notation/anchors/geometry';
import type { PlacedSystem } from '../../../notation/anchors/hitTest';
import type { Box } from '../../../notation/engraving/engravedSystem';
import { createThemedStyles, radii } from '../../../theme';
import { convertToPixelBox } from './pixelBox';

// In staff spaces.
const RING_PADDING = 0.55;

/** Shows which note of a chord a tap or the fingering keypad refers to. */
export function NoteRing({
    placedSystem,
    note,
}: {
    readonly placedSystem: PlacedSystem;
    readonly note: Box;
}): ReactElement {
    return (
        <View
            testID="note-ring"
            style={[useStyles().ring, convertToPixelBox(placedSystem, expandBox(note, RING_PADDING))]}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    ring: {
        position: 'absolute',
        borderWidth: 2,
        borderRadius: radii.pill,
        borderColor: colors.primary,
        backgroundColor: `${colors.primary}33`,
        pointerEvents: 'none',
    },
}));
