import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { VerifyEmailBanner } from '../../components/app/VerifyEmailBanner';
import { Avatar, Chip, Row, RowGroup, Screen, showPromptDialog, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useSession } from '../../hooks/useSession';
import { describeError } from '../../services/account/describeError';
import { displayNameSchema } from '../../services/session/credentialSchemas';
import { spacing } from '../../theme';
import type { SettingsStackParamList } from './routes';

const AVATAR_SIZE = 84;

export function AccountScreen({ navigation }: NativeStackScreenProps<SettingsStackParamList, 'Account'>): ReactElement {
    const session = useSession();
    const user = useCurrentUser();

    function promptForName(): void {
        void showPromptDialog({
            title: 'Change name',
            message: 'Members of your workspaces see it beside your shared marks.',
            label: 'Name',
            confirmLabel: 'Save',
            schema: displayNameSchema,
            initialValue: user.displayName,
            inputProps: { autoCapitalize: 'words', autoComplete: 'name' },
            onSubmit: (displayName) => session.changeDisplayName(displayName),
            describeError,
        });
    }

    return (
        <Screen barTitle="Account" onBack={navigation.goBack}>
            <OfflineBanner />
            <View style={styles.profile}>
                <Avatar name={user.displayName} size={AVATAR_SIZE} />
                <Text variant="heading" align="center">
                    {user.displayName}
                </Text>
                <Text variant="secondary" align="center">
                    Joined in {format(user.createdAt, 'MMMM yyyy')}
                </Text>
            </View>
            <VerifyEmailBanner />
            <RowGroup>
                <Row
                    title="Email"
                    subtitle={user.email}
                    icon="mail-outline"
                    accessory={user.emailVerified && <Chip label="Verified" tone="success" />}
                />
                <Row title="Change name" icon="person-outline" hasChevron onPress={promptForName} />
                <Row
                    title="Change password"
                    icon="key-outline"
                    hasChevron
                    onPress={() => navigation.navigate('ChangePassword')}
                />
            </RowGroup>
        </Screen>
    );
}

const styles = StyleSheet.create({
    profile: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
