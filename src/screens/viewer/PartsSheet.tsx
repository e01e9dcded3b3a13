import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceIndicator, ChoiceRow, RowGroup, Sheet, Text, Touchable } from '../../components/ui';
import type { ScoreHeader } from '../../notation/model';
import { sizes, spacing } from '../../theme';
import { listPartNames } from './partNames';

interface PartsSheetProps {
    readonly header: ScoreHeader;
    readonly partIds: readonly string[];
    /** Null is the full score. */
    readonly onChange: (partIds: readonly string[] | null) => void;
    readonly onClose: () => void;
}

export function PartsSheet({ header, partIds, onChange, onClose }: PartsSheetProps): ReactElement {
    const partNames = listPartNames(header);
    const isFullScore = partIds.length === header.parts.length;

    function chooseParts(chosenPartIds: readonly string[] | null): void {
        onChange(chosenPartIds);
        onClose();
    }

    function togglePart(partId: string): void {
        const toggled = partIds.includes(partId) ? partIds.filter((id) => id !== partId) : [...partIds, partId];
        onChange(toggled.length === header.parts.length ? null : toggled);
    }

    return (
        <Sheet title="Parts" subtitle="Tick the parts to read together." onClose={onClose}>
            <RowGroup>
                <ChoiceRow
                    kind="radio"
                    title="Full score"
                    titleVariant="bodyStrong"
                    isSelected={isFullScore}
                    onPress={() => chooseParts(null)}
                />
            </RowGroup>
            <RowGroup>
                {header.parts.map(({ id }, index) => {
                    const isShown = partIds.includes(id);
                    const isOnlyPart = isShown && partIds.length === 1;
                    return (
                        <View key={id} style={styles.row}>
                            <Touchable
                                role="checkbox"
                                aria-checked={isShown}
                                aria-label={partNames[index]}
                                onPress={() => !isOnlyPart && togglePart(id)}
                                style={styles.checkbox}
                            >
                                <ChoiceIndicator kind="checkbox" isSelected={isShown} />
                                <Text numberOfLines={2} style={styles.name}>
                                    {partNames[index]}
                                </Text>
                            </Touchable>
                            {!isOnlyPart && (
                                <Button
                                    label="Only"
                                    accessibilityLabel={`Only ${partNames[index]}`}
                                    variant="text"
                                    isPill
                                    onPress={() => chooseParts([id])}
                                />
                            )}
                        </View>
                    );
                })}
            </RowGroup>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    checkbox: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.row,
        paddingLeft: spacing.card,
    },
    name: { flex: 1 },
});
