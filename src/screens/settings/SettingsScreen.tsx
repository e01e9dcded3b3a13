import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { VerifyEmailBanner } from '../../components/app/VerifyEmailBanner';
import { DefaultStaffSizeSetting } from '../../components/score/DefaultStaffSizeSetting';
import { Avatar, Row, RowGroup, Screen, SectionHeader, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useThemePreference } from '../../store/themePreferenceStore';
import { SyncStatusRow } from '../syncStatus/SyncStatusRow';
import { SignOutRow } from './SignOutRow';
import { StorageSummary } from './StorageSummary';
import { KeepAllOfflineRow } from './filePreferenceRows';
import type { SettingsStackParamList } from './routes';
import { THEME_LABELS } from './themeLabels';

const AVATAR_SIZE = 50;

export function SettingsScreen({
    navigation,
}: NativeStackScreenProps<SettingsStackParamList, 'Settings'>): ReactElement {
    const user = useCurrentUser();
    const themePreference = useThemePreference();
    return (
        <Screen title="Settings">
            <OfflineBanner />
            <RowGroup>
                <Row
                    title={user.displayName}
                    titleVariant="bodyStrong"
                    subtitle={user.email}
                    accessibilityLabel={`Account, ${user.displayName}`}
                    leading={<Avatar name={user.displayName} size={AVATAR_SIZE} />}
                    hasChevron
                    onPress={() => navigation.navigate('Account')}
                />
            </RowGroup>
            <VerifyEmailBanner />

            <SectionHeader title="Storage" />
            <RowGroup>
                <StorageSummary />
                <KeepAllOfflineRow />
                <SyncStatusRow />
                <Row
                    title="Manage storage"
                    icon="pie-chart-outline"
                    hasChevron
                    onPress={() => navigation.navigate('Storage')}
                />
                <Row
                    title="Recently deleted"
                    icon="trash-outline"
                    hasChevron
                    onPress={() => navigation.navigate('RecentlyDeleted')}
                />
            </RowGroup>

            <SectionHeader title="Reading" />
            <RowGroup>
                <Row
                    title="Theme"
                    icon="color-palette-outline"
                    value={THEME_LABELS[themePreference].name}
                    hasChevron
                    onPress={() => navigation.navigate('Theme')}
                />
                <DefaultStaffSizeSetting />
            </RowGroup>

            <RowGroup>
                <Row
                    title="Licences"
                    icon="document-text-outline"
                    hasChevron
                    onPress={() => navigation.navigate('Licences')}
                />
                <SignOutRow />
                <Row
                    title="Delete account"
                    icon="close-circle-outline"
                    isDestructive
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </RowGroup>
            <Text variant="caption" align="center">
                Rastrum {Constants.expoConfig?.version}
            </Text>
        </Screen>
    );
}
