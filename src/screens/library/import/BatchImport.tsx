import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../../components/app/OfflineBanner';
import { formatCount } from '../../../components/app/formatCount';
import {
    Banner,
    Button,
    ButtonRow,
    FlashListCell,
    ProgressBar,
    RowGroup,
    Screen,
    Text,
    useDiscardGuard,
} from '../../../components/ui';
import type { ImportItem } from '../../../services/library/ImportBatch';
import { spacing } from '../../../theme';
import { ScoreMetadataSheet } from '../ScoreMetadataSheet';
import { DestinationRow } from './DestinationRow';
import { ImportItemCard } from './ImportItemCard';
import type { ImportSession } from './useImportSession';

function countItems(items: readonly ImportItem[], ...statuses: ImportItem['status'][]): number {
    return items.filter((item) => statuses.includes(item.status)).length;
}

export function BatchImport({ session }: { readonly session: ImportSession }): ReactElement {
    const navigation = useNavigation();
    const { items, batch } = session;
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const [hasEdits, setHasEdits] = useState(false);
    const editedPreview = editedIndex === null ? null : items[editedIndex].preview;
    const remainingCount = countItems(items, 'waiting', 'reading', 'ready', 'importing');
    const importedCount = countItems(items, 'imported');
    useDiscardGuard(hasEdits && remainingCount > 0);

    const header = (
        <View style={styles.header}>
            <OfflineBanner />
            {remainingCount > 0 ? (
                <RowGroup>
                    <DestinationRow session={session} />
                </RowGroup>
            ) : (
                <Banner
                    tone={importedCount === items.length ? 'success' : 'warning'}
                    icon={importedCount === items.length ? 'checkmark-circle' : undefined}
                    message={`${importedCount} of ${items.length} files imported.`}
                />
            )}
        </View>
    );

    return (
        <Screen
            barTitle={`Import ${items.length} files`}
            onBack={navigation.goBack}
            isScrollable={false}
            footer={<BatchFooter session={session} />}
        >
            <FlashList
                CellRendererComponent={FlashListCell}
                data={items}
                renderItem={({ item, index }) => (
                    <ImportItemCard
                        item={item}
                        index={index}
                        onEdit={session.isImporting ? undefined : setEditedIndex}
                    />
                )}
                ListHeaderComponent={header}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
            {editedIndex !== null && editedPreview && (
                <ScoreMetadataSheet
                    metadata={editedPreview.metadata}
                    onSave={(metadata) => {
                        batch.setMetadata(editedIndex, metadata);
                        setHasEdits(true);
                    }}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </Screen>
    );
}

function BatchFooter({ session }: { readonly session: ImportSession }): ReactElement {
    const navigation = useNavigation();
    const { items, isImporting } = session;
    const unreadCount = countItems(items, 'waiting', 'reading');
    const readyCount = countItems(items, 'ready');

    if (isImporting || unreadCount > 0) {
        const finishedCount = items.length - (isImporting ? countItems(items, 'ready', 'importing') : unreadCount);
        const label = `${isImporting ? 'Importing' : 'Reading'} ${Math.min(finishedCount + 1, items.length)} of ${items.length}`;
        return (
            <View style={styles.progressRow}>
                <View style={styles.progress}>
                    <Text variant="label">{label}</Text>
                    <ProgressBar label="Import progress" fraction={finishedCount / items.length} />
                </View>
                <Button
                    label="Cancel"
                    variant="neutral"
                    onPress={isImporting ? session.cancelImport : navigation.goBack}
                />
            </View>
        );
    }
    if (readyCount === 0) {
        return <Button label="Done" onPress={session.showDestination} />;
    }
    return (
        <ButtonRow>
            {countItems(items, 'imported') > 0 ? (
                <Button label="Done" variant="neutral" onPress={session.showDestination} />
            ) : (
                <Button label="Cancel" variant="neutral" onPress={navigation.goBack} />
            )}
            <Button label={`Add ${formatCount(readyCount, 'score')}`} onPress={session.importFiles} />
        </ButtonRow>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
    header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
    progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    progress: { flex: 1, gap: spacing.sm },
});
