import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../components/app/formatCount';
import { runReportingErrors } from '../../../components/app/runReportingErrors';
import { Icon, showActionSheet, showToast, Text, Touchable, type IconName } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { setKeepOffline } from '../../../services/account/offlineFiles';
import { expandItems, type LibraryItems } from '../../../services/library/libraryEdits';
import type { LibraryLocation } from '../../../services/library/libraryListing';
import { getPreference } from '../../../storage/preferences';
import { KEEP_ALL_OFFLINE } from '../../../sync/files/filePreferences';
import { sizes, spacing } from '../../../theme';
import { confirmAndDeleteItems } from '../libraryDialogs';
import type { LibrarySheets } from '../useLibrarySheets';

interface SelectionToolbarProps {
    readonly items: LibraryItems;
    readonly location: LibraryLocation;
    readonly sheets: LibrarySheets;
    readonly onDone: () => void;
}

export function SelectionToolbar({ items, location, sheets, onDone }: SelectionToolbarProps): ReactElement {
    const account = useAccount();
    const isEmpty = items.folderIds.length + items.scoreIds.length === 0;

    function showOfflineOptions(): void {
        const { scoreIds } = expandItems(account, items);
        const description = formatCount(scoreIds.length, 'score');
        const applyChoice = (isKept: boolean): Promise<boolean> =>
            runReportingErrors(() => {
                setKeepOffline(account, scoreIds, isKept);
                showToast(
                    isKept ? `Keeping ${description} on this device` : `No longer keeping ${description} offline`,
                );
                onDone();
            });
        void showActionSheet({
            title: description,
            subtitle: getPreference(account.db, KEEP_ALL_OFFLINE)
                ? 'Every score stays on this device while “Keep all scores offline” is on in Settings.'
                : undefined,
            actions: [
                { label: 'Keep offline', icon: 'cloud-download-outline', onPress: () => applyChoice(true) },
                { label: 'Stop keeping offline', icon: 'cloud-outline', onPress: () => applyChoice(false) },
            ],
        });
    }

    async function deleteSelection(): Promise<void> {
        if (await confirmAndDeleteItems(account, items)) {
            onDone();
        }
    }

    const offlineButton = (
        <SelectionButton
            label="Offline"
            icon="cloud-download-outline"
            isDisabled={isEmpty}
            onPress={showOfflineOptions}
        />
    );
    if (location.kind === 'shared') {
        return <View style={styles.toolbar}>{offlineButton}</View>;
    }
    return (
        <View style={styles.toolbar}>
            <SelectionButton
                label="Move"
                icon="folder-open-outline"
                isDisabled={isEmpty}
                onPress={() => sheets.openMoveSheet(items, location.folderId)}
            />
            <SelectionButton
                label="Share"
                icon="people-outline"
                isDisabled={items.scoreIds.length === 0 || items.folderIds.length > 0}
                onPress={() => sheets.openShareSheet(items.scoreIds)}
            />
            {offlineButton}
            <SelectionButton
                label="Delete"
                icon="trash-outline"
                color="danger"
                isDisabled={isEmpty}
                onPress={deleteSelection}
            />
        </View>
    );
}

interface SelectionButtonProps {
    readonly label: string;
    readonly icon: IconName;
    readonly color?: 'primary' | 'danger';
    readonly isDisabled: boolean;
    readonly onPress: () => void;
}

function SelectionButton({ label, icon, color = 'primary', isDisabled, onPress }: SelectionButtonProps): ReactElement {
    return (
        <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
            <Icon name={icon} color={color} />
            <Text variant="captionStrong" color={color}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', marginVertical: -spacing.xs },
    button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: sizes.touchTarget },
});
