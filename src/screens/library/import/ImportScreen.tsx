import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Button, ButtonRow, ErrorState, LoadingState, Screen, Text } from '../../../components/ui';
import type { LibraryStackParamList } from '../routes';
import { BatchImport } from './BatchImport';
import { SingleImport } from './SingleImport';
import { useImportSession } from './useImportSession';
import { useStartImport } from './useStartImport';

export function ImportScreen({
    route,
    navigation,
}: NativeStackScreenProps<LibraryStackParamList, 'Import'>): ReactElement {
    const session = useImportSession(route.params);
    const pickOtherFiles = useStartImport(session.folderId, 'replace');

    if (session.items.length !== 1) {
        return <BatchImport session={session} />;
    }
    const [item] = session.items;
    if (item.preview && item.status !== 'refused') {
        return <SingleImport session={session} item={item} preview={item.preview} />;
    }
    const { failure } = item;
    return (
        <Screen
            barTitle="Import"
            onBack={navigation.goBack}
            footer={
                <ButtonRow>
                    <Button label="Cancel" variant="neutral" onPress={navigation.goBack} />
                    {failure && <Button label="Choose another file" onPress={pickOtherFiles} />}
                </ButtonRow>
            }
        >
            {failure ? (
                <>
                    <ErrorState icon="document-outline" title={failure.title} message={failure.explanation} />
                    <Text variant="caption" align="center">
                        Nothing was saved from {item.fileName}.
                    </Text>
                </>
            ) : (
                <LoadingState label={`Reading ${item.fileName}`} />
            )}
        </Screen>
    );
}
