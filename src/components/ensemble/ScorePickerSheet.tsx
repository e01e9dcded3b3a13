import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScoreOutlines } from '../../hooks/ensemble/useScoreOutlines';
import type { ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import { MaxFontScaleContext, maxFontScales, sizes, spacing } from '../../theme';
import { QueryFallback } from '../app/QueryFallback';
import { formatCount } from '../app/formatCount';
import { Button, ChoiceRow, EmptyState, FieldError, SearchField, Sheet } from '../ui';
import { joinDetails } from './ensembleText';
import { filterByText } from './filterByText';

interface ScorePickerSheetProps {
    readonly title: string;
    /** The confirm button reads "<verb> 3 scores". */
    readonly verb: string;
    readonly emptyMessage: string;
    readonly isOffered?: (score: ScoreOutline) => boolean;
    readonly getDetail?: (score: ScoreOutline) => string | false;
    readonly limit?: { readonly maxCount: number; readonly message: string };
    /** Receives the ids in the order in which they were ticked. */
    readonly onConfirm: (scoreIds: string[]) => void;
    readonly onClose: () => void;
}

export function ScorePickerSheet(props: ScorePickerSheetProps): ReactElement {
    const { title, verb, emptyMessage, isOffered, getDetail, limit, onConfirm, onClose } = props;
    const query = useScoreOutlines();
    const [searchText, setSearchText] = useState('');
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
    const offeredScores = useMemo(
        () => query.data?.filter((score) => isOffered?.(score) ?? true),
        [query.data, isOffered],
    );
    const shownScores = useMemo(
        () =>
            filterByText(
                offeredScores ?? [],
                searchText,
                (score) => `${score.title} ${score.composer} ${score.tags.join(' ')}`,
            ),
        [offeredScores, searchText],
    );
    const excessCount = selectedIds.size - (limit?.maxCount ?? Infinity);
    const areAllSelected = shownScores.every((score) => selectedIds.has(score.id));

    function setSelection(scores: readonly ScoreOutline[], isSelected: boolean): void {
        const nextIds = new Set(selectedIds);
        scores.forEach((score) => (isSelected ? nextIds.add(score.id) : nextIds.delete(score.id)));
        setSelectedIds(nextIds);
    }

    function renderEmptyState(): ReactElement {
        if (!offeredScores) {
            return <QueryFallback query={query} />;
        }
        return offeredScores.length === 0 ? (
            <EmptyState isCompact title="No scores to choose" message={emptyMessage} />
        ) : (
            <EmptyState isCompact title="No matches" message="Try another title, composer or tag." />
        );
    }

    const footer = (
        <>
            <FieldError message={excessCount > 0 ? `${limit?.message} Untick ${excessCount}.` : undefined} />
            <Button
                label={selectedIds.size > 0 ? `${verb} ${formatCount(selectedIds.size, 'score')}` : verb}
                isDisabled={selectedIds.size === 0 || excessCount > 0}
                onPress={() => onConfirm([...selectedIds])}
            />
        </>
    );

    return (
        <Sheet title={title} layout="list" listHeight={sizes.maxSheetListHeight} footer={footer} onClose={onClose}>
            <View style={styles.toolbar}>
                <View style={styles.search}>
                    <SearchField
                        label="Search scores"
                        placeholder="Search"
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                </View>
                {shownScores.length > 1 && (
                    <MaxFontScaleContext value={maxFontScales.bar}>
                        <Button
                            isPill
                            variant="text"
                            label={areAllSelected ? 'Select none' : 'Select all'}
                            onPress={() => setSelection(shownScores, !areAllSelected)}
                        />
                    </MaxFontScaleContext>
                )}
            </View>
            <BottomSheetFlatList
                data={shownScores}
                extraData={selectedIds}
                keyExtractor={(score: ScoreOutline) => score.id}
                renderItem={({ item: score }: { item: ScoreOutline }) => (
                    <ChoiceRow
                        kind="checkbox"
                        title={score.title}
                        titleVariant="scoreTitle"
                        subtitle={joinDetails(score.composer, getDetail?.(score))}
                        isSelected={selectedIds.has(score.id)}
                        onPress={() => setSelection([score], !selectedIds.has(score.id))}
                    />
                )}
                ListEmptyComponent={renderEmptyState()}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
    search: { flex: 1 },
    list: { paddingHorizontal: spacing.page - spacing.card },
});
