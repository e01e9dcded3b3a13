import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Icon, Row, RowGroup, Screen, SectionHeader, showErrorToast } from '../../components/ui';
import { ASSET_CREDITS, LIBRARY_CREDITS, LICENCE_URLS } from './credits';
import type { Credit } from './credits';

function openLicence(url: string): void {
    Linking.openURL(url).catch(() => showErrorToast(`No browser opened. The licence is at ${url}`));
}

function CreditGroup({ credits }: { readonly credits: readonly Credit[] }): ReactElement {
    return (
        <RowGroup>
            {credits.map(({ name, attribution, licence }) => (
                <Row
                    key={name}
                    title={name}
                    titleVariant="bodyStrong"
                    subtitle={`${attribution}\n${licence}`}
                    trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
                    onPress={() => openLicence(LICENCE_URLS[licence])}
                />
            ))}
        </RowGroup>
    );
}

export function LicencesScreen(): ReactElement {
    const navigation = useNavigation();
    return (
        <Screen
            title="Licences"
            subtitle="Rastrum is built on the work of others. Tap one to read its licence."
            onBack={navigation.goBack}
        >
            <SectionHeader title="Type and sound" />
            <CreditGroup credits={ASSET_CREDITS} />
            <SectionHeader title="Software" />
            <CreditGroup credits={LIBRARY_CREDITS} />
        </Screen>
    );
}
