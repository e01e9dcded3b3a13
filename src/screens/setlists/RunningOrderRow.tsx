import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { SetlistEntryCard } from '../../components/ensemble/SetlistEntryCard';
import { Icon, playHaptic } from '../../components/ui';
import type { SetlistEntry } from '../../services/setlists/setlistQueries';
import { spacing } from '../../theme';

const MOVE_ACTIONS = [
    { name: 'moveUp', label: 'Move up' },
    { name: 'moveDown', label: 'Move down' },
];

interface RunningOrderRowProps {
    readonly entry: SetlistEntry;
    readonly index: number;
    readonly isMovable: boolean;
    readonly onPress: () => void;
    readonly onMove: (toIndex: number) => void;
}

export function RunningOrderRow({ entry, index, isMovable, onPress, onMove }: RunningOrderRowProps): ReactElement {
    const startDrag = useReorderableDrag();
    const isDragged = useIsActive();

    // Screen readers get the move actions instead of the handle.
    const handle = (
        <View
            aria-hidden
            testID={`drag-handle-${index}`}
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => {
                playHaptic('drag');
                startDrag();
            }}
            style={styles.handle}
        >
            <Icon name="reorder-three-outline" size={24} color="textSecondary" />
        </View>
    );
    return (
        <View style={styles.row}>
            <SetlistEntryCard
                entry={entry}
                index={index}
                isDragged={isDragged}
                accessory={isMovable && handle}
                accessibilityActions={isMovable ? MOVE_ACTIONS : undefined}
                onAccessibilityAction={({ nativeEvent }) =>
                    onMove(index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
                }
                onPress={onPress}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.page, paddingBottom: spacing.cardGap },
    handle: { alignSelf: 'stretch', width: 54, alignItems: 'center', justifyContent: 'center' },
});
