import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { formatCount } from '../../../components/app/formatCount';
import { EmptyState, ErrorState, FlashListCell, LoadingState, Text, useCardColumnCount } from '../../../components/ui';
import { useSearchResults } from '../../../hooks/library/useLibraryQueries';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalMutation } from '../../../hooks/useLocalMutation';
import { locateLyric, type SearchResult } from '../../../services/library/searchLibrary';
import { spacing } from '../../../theme';
import { CardRow, splitIntoRows } from '../CardRow';
import { useGrowingLimit } from '../useGrowingLimit';
import { SearchResultCard } from './SearchResultCard';

interface SearchResultListProps {
    readonly query: string;
    readonly onClear: () => void;
}

export function SearchResultList({ query, onClear }: SearchResultListProps): ReactElement {
    const { userId } = useAccount();
    const navigation = useNavigation();
    const [limit, growLimit] = useGrowingLimit();
    const { data, isError, refetch } = useSearchResults(query, limit);
    const lyricLookup = useLocalMutation(locateLyric);
    const columnCount = useCardColumnCount();
    const listRef = useRef<FlashListRef<SearchResult[]>>(null);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query]);

    function openScore(scoreId: string, startMeasure?: number): void {
        Keyboard.dismiss();
        navigation.navigate('Viewer', { scoreId, startMeasure });
    }

    // When the file cannot be read, the viewer opens all the same and explains why.
    function openLyric(scoreId: string, text: string): void {
        lyricLookup.mutate({ scoreId, text }, { onSettled: (measure) => openScore(scoreId, measure ?? undefined) });
    }

    if (isError || !data || data.results.length === 0) {
        return (
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, styles.placeholder]}
            >
                {isError && <ErrorState title="Search didn’t work" onRetry={refetch} />}
                {!isError && !data && <LoadingState label="Searching" />}
                {!isError && data && (
                    <EmptyState
                        icon="search-outline"
                        title="No scores found"
                        message={`No title, composer, folder, tag or lyric matches “${data.query.trim()}”.`}
                        secondaryAction={{ label: 'Show all scores', onPress: onClear }}
                    />
                )}
            </ScrollView>
        );
    }

    const { results, hasMore } = data;
    return (
        <FlashList
            CellRendererComponent={FlashListCell}
            ref={listRef}
            data={splitIntoRows(results, columnCount)}
            keyExtractor={(row) => row[0].id}
            renderItem={({ item: row }) => (
                <CardRow
                    columnCount={columnCount}
                    cards={row.map((result) => (
                        <SearchResultCard
                            key={result.id}
                            result={result}
                            query={data.query}
                            isShared={result.ownerId !== userId}
                            isOpening={lyricLookup.isPending && lyricLookup.variables.scoreId === result.id}
                            onOpen={() => openScore(result.id)}
                            onOpenLyric={(text) => openLyric(result.id, text)}
                        />
                    ))}
                />
            )}
            ListHeaderComponent={
                <Text variant="secondary" aria-live="polite" style={styles.count}>
                    {hasMore ? 'Best matches first' : `${formatCount(results.length, 'score')} found`}
                </Text>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={() => hasMore && growLimit(results.length)}
            onEndReachedThreshold={2}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
    placeholder: { flexGrow: 1 },
    count: { paddingTop: spacing.xs, paddingBottom: spacing.cardGap },
});
