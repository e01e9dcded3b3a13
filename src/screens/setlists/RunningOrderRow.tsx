import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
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
    const isDragged = useIsActive();
    return (
        <View style={styles.row}>
            <SetlistEntryCard
                entry={entry}
                index={index}
                isDragged={isDragged}
                accessory={isMovable && <DragHandle index={index} />}
                accessibilityActions={isMovable ? MOVE_ACTIONS : undefined}
                onAccessibilityAction={({ nativeEvent }) =>
                    onMove(index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
                }
                onPress={onPress}
            />
        </View>
    );
}

/** Lifts the card on touch, without a long press. Screen readers get the card's move actions instead. */
function DragHandle({ index }: { readonly index: number }): ReactElement {
    const startDrag = useReorderableDrag();
    const touch = useMemo(
        () =>
            Gesture.Tap()
                .runOnJS(true)
                .onBegin(() => {
                    playHaptic('drag');
                    startDrag();
                }),
        [startDrag],
    );
    return (
        <GestureDetector gesture={touch}>
            <View aria-hidden collapsable={false} testID={`drag-handle-${index}`} style={styles.handle}>
                <Icon name="reorder-three-outline" size={24} color="textSecondary" />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.page, paddingBottom: spacing.cardGap },
    handle: { alignSelf: 'stretch', width: 54, alignItems: 'center', justifyContent: 'center' },
});
