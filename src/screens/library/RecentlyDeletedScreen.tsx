import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { QueryFallback } from '../../components/app/QueryFallback';
import { formatCount } from '../../components/app/formatCount';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { formatContents } from '../../components/library/libraryText';
import {
    AccessoryLayout,
    Button,
    Card,
    EmptyState,
    FlashListCell,
    Icon,
    Screen,
    ScreenTitle,
    showToast,
    Text,
} from '../../components/ui';
import { useRecentlyDeleted } from '../../hooks/library/useLibraryQueries';
import { useAccount } from '../../hooks/useAccount';
import { restoreItems } from '../../services/library/libraryEdits';
import type { DeletedEntry } from '../../services/library/recentlyDeleted';
import { DELETION_RETENTION_DAYS } from '../../sync/purge';
import { spacing } from '../../theme';

const TITLE = 'Recently deleted';

export function RecentlyDeletedScreen(): ReactElement {
    const navigation = useNavigation();
    const query = useRecentlyDeleted();
    const entries = query.data;

    if (!entries?.length) {
        return (
            <Screen title={TITLE} onBack={navigation.goBack}>
                <OfflineBanner />
                {!query.isSuccess && <QueryFallback query={query} />}
                {query.isSuccess && (
                    <EmptyState
                        icon="trash-outline"
                        title="Nothing deleted"
                        message={`Scores and folders that you delete wait here for ${DELETION_RETENTION_DAYS} days, marks included.`}
                        secondaryAction={{ label: 'Go back', onPress: navigation.goBack }}
                    />
                )}
            </Screen>
        );
    }
    return (
        <Screen onBack={navigation.goBack} isScrollable={false}>
            <FlashList
                CellRendererComponent={FlashListCell}
                data={entries}
                keyExtractor={(entry) => entry.id}
                renderItem={({ item }) => <DeletedEntryCard entry={item} />}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <ScreenTitle
                            title={TITLE}
                            subtitle={`Kept for ${DELETION_RETENTION_DAYS} days, then removed for good.`}
                        />
                        <OfflineBanner />
                    </View>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
        </Screen>
    );
}

function DeletedEntryCard({ entry }: { readonly entry: DeletedEntry }): ReactElement {
    const account = useAccount();
    const { kind, name, composer, items, remainingDays } = entry;

    function restoreEntry(): void {
        void runReportingErrors(async () => {
            await restoreItems(account, items);
            showToast(`Restored “${name}”`);
        });
    }

    const restoreButton = (
        <Button
            label="Restore"
            accessibilityLabel={`Restore ${name}`}
            variant="secondary"
            isPill
            onPress={restoreEntry}
        />
    );
    return (
        <Card style={styles.card}>
            {kind === 'folder' && <Icon name="folder" size={24} color="primary" />}
            <AccessoryLayout accessory={restoreButton}>
                <Text variant={kind === 'folder' ? 'bodyStrong' : 'scoreTitle'} numberOfLines={2}>
                    {name}
                </Text>
                {kind === 'folder' && (
                    <Text variant="secondary">{formatContents(items.folderIds.length - 1, items.scoreIds.length)}</Text>
                )}
                {composer !== '' && (
                    <Text variant="composer" numberOfLines={1}>
                        {composer}
                    </Text>
                )}
                <Text variant="caption">{formatCount(remainingDays, 'day')} left</Text>
            </AccessoryLayout>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
    header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.cardGap },
});
