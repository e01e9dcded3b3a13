import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { v4 as createUuid } from 'uuid';
import { ScorePickerSheet } from '../../components/ensemble/ScorePickerSheet';
import { MISSING_SCORE_TITLE } from '../../components/ensemble/ensembleText';
import { IconButton, SectionHeader, showActionSheet, Text } from '../../components/ui';
import { usePassages } from '../../hooks/ensemble/useRehearsals';
import type { Passage } from '../../services/rehearsals/rehearsalQueries';
import { MAX_ITEM_COUNT } from '../../services/setlists/setlistEdits';
import type { RehearsalItem } from '../../storage/schema';
import { spacing } from '../../theme';
import { PassageCard } from './PassageCard';
import { PassageSheet } from './PassageSheet';

interface PassagesFieldProps {
    readonly items: RehearsalItem[];
    readonly onChange: (items: RehearsalItem[]) => void;
}

export function PassagesField({ items, onChange }: PassagesFieldProps): ReactElement {
    const passages = usePassages(items).data ?? [];
    const [isAdding, setIsAdding] = useState(false);
    const [editedItemId, setEditedItemId] = useState<string | null>(null);
    const editedPassage = passages.find(({ item }) => item.id === editedItemId);

    function addScores(scoreIds: readonly string[]): void {
        const newItems = scoreIds.map((scoreId) => ({
            id: createUuid(),
            scoreId,
            startMeasure: null,
            endMeasure: null,
            note: '',
        }));
        onChange([...items, ...newItems]);
        setIsAdding(false);
        setEditedItemId(newItems.length === 1 ? newItems[0].id : null);
    }

    function showMenu({ item, score }: Passage, index: number): void {
        const moveItem = (toIndex: number): void => onChange(reorderItems(items, index, toIndex));
        void showActionSheet({
            title: score?.title ?? MISSING_SCORE_TITLE,
            actions: [
                score !== null && {
                    label: 'Measures and note',
                    icon: 'create-outline',
                    onPress: () => setEditedItemId(item.id),
                },
                index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveItem(index - 1) },
                index < items.length - 1 && {
                    label: 'Move down',
                    icon: 'arrow-down',
                    onPress: () => moveItem(index + 1),
                },
                {
                    label: 'Remove',
                    icon: 'remove-circle-outline',
                    isDestructive: true,
                    onPress: () => onChange(items.filter(({ id }) => id !== item.id)),
                },
            ],
        });
    }

    return (
        <>
            <SectionHeader title="Passages" action={{ label: 'Add passages', onPress: () => setIsAdding(true) }} />
            <View style={styles.passages}>
                {items.length === 0 && (
                    <Text variant="secondary">
                        Name the measures to work on. A tap opens them with the loop already set.
                    </Text>
                )}
                {passages.map((passage, index) => (
                    <PassageCard
                        key={passage.item.id}
                        passage={passage}
                        index={index}
                        accessory={
                            <IconButton
                                icon="ellipsis-horizontal"
                                iconSize={20}
                                color="textSecondary"
                                label={`Options for passage ${index + 1}`}
                                onPress={() => showMenu(passage, index)}
                            />
                        }
                        onPress={() => (passage.score ? setEditedItemId(passage.item.id) : showMenu(passage, index))}
                    />
                ))}
            </View>
            {isAdding && (
                <ScorePickerSheet
                    title="Add passages"
                    verb="Add"
                    emptyMessage="Import a score in the Library, then add it here."
                    limit={{
                        maxCount: MAX_ITEM_COUNT - items.length,
                        message: `A rehearsal holds up to ${MAX_ITEM_COUNT} passages.`,
                    }}
                    onConfirm={addScores}
                    onClose={() => setIsAdding(false)}
                />
            )}
            {editedPassage?.score && (
                <PassageSheet
                    passage={editedPassage}
                    score={editedPassage.score}
                    onChange={(editedItem) =>
                        onChange(items.map((item) => (item.id === editedItem.id ? editedItem : item)))
                    }
                    onClose={() => setEditedItemId(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    passages: { gap: spacing.cardGap },
});
