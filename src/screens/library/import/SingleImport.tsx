import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../../components/app/OfflineBanner';
import { ScoreOpening } from '../../../components/library/ScoreOpening';
import {
    Banner,
    Button,
    ButtonRow,
    Card,
    FieldError,
    IconButton,
    playHaptic,
    ProgressBar,
    Row,
    RowGroup,
    Screen,
    showErrorToast,
    showToast,
    Text,
    useDiscardGuard,
} from '../../../components/ui';
import type { ExternalFile } from '../../../device/files';
import { useAccount } from '../../../hooks/useAccount';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { describeError } from '../../../services/account/describeError';
import { assertAudioFile, attachAudio } from '../../../services/account/scoreAudio';
import type { ImportItem, ImportPreview } from '../../../services/library/ImportBatch';
import { spacing } from '../../../theme';
import { ScoreMetadataFields, useScoreMetadataForm } from '../ScoreMetadataFields';
import { DestinationRow } from './DestinationRow';
import type { ImportSession } from './useImportSession';

interface SingleImportProps {
    readonly session: ImportSession;
    readonly item: ImportItem;
    readonly preview: ImportPreview;
}

export function SingleImport({ session, item, preview }: SingleImportProps): ReactElement {
    const account = useAccount();
    const navigation = useNavigation();
    const form = useScoreMetadataForm(preview.metadata);
    const [audioFile, setAudioFile] = useState<ExternalFile | null>(null);
    const allowRemoval = useDiscardGuard(form.formState.isDirty);

    async function attachRecording(scoreId: string, file: ExternalFile): Promise<void> {
        try {
            await attachAudio(account, scoreId, file);
        } catch (error) {
            showErrorToast(`The score was imported without its recording. ${describeError(error)}`);
        }
    }

    const importScore = form.handleSubmit(async (metadata) => {
        session.batch.setMetadata(0, metadata);
        await session.importFiles();
        const { scoreId } = session.batch.items[0];
        if (scoreId === null) {
            return;
        }
        playHaptic('success');
        showToast(`Imported “${metadata.title}”`);
        if (audioFile) {
            await attachRecording(scoreId, audioFile);
        }
        if (navigation.isFocused()) {
            allowRemoval();
            session.showDestination();
        }
    });

    return (
        <Screen
            barTitle="Import"
            onBack={navigation.goBack}
            footer={
                <ButtonRow>
                    <Button label="Cancel" variant="neutral" onPress={navigation.goBack} />
                    <Button label="Add to library" isBusy={form.formState.isSubmitting} onPress={importScore} />
                </ButtonRow>
            }
        >
            <OfflineBanner />
            {item.failure && <Banner tone="danger" message={`${item.failure.title}. ${item.failure.explanation}`} />}
            <Card style={styles.preview}>
                <View>
                    <Text variant="label" numberOfLines={1}>
                        {item.fileName}
                    </Text>
                    <Text variant="caption" numberOfLines={2}>
                        {preview.partNames.join(', ').replaceAll('\n', ' ')}
                    </Text>
                </View>
                <ScoreOpening opening={preview.opening} />
                {(item.status === 'reading' || item.status === 'importing') && (
                    <View style={styles.progress}>
                        <ProgressBar label="Import progress" fraction={item.progress} />
                        <Text variant="caption">
                            {item.status === 'reading' ? 'Reading the rest of the score…' : 'Saving…'}
                        </Text>
                    </View>
                )}
            </Card>
            {preview.duplicateTitle !== null && (
                <Banner icon="copy-outline" message={`Already in your library as “${preview.duplicateTitle}”.`} />
            )}
            <ScoreMetadataFields form={form} hasTags={false} />
            <RowGroup>
                <DestinationRow session={session} />
                <RecordingRow audioFile={audioFile} onChange={setAudioFile} />
            </RowGroup>
        </Screen>
    );
}

interface RecordingRowProps {
    readonly audioFile: ExternalFile | null;
    readonly onChange: (audioFile: ExternalFile | null) => void;
}

function RecordingRow({ audioFile, onChange }: RecordingRowProps): ReactElement {
    const { filePicker } = useDeviceServices();
    const [errorMessage, setErrorMessage] = useState<string>();

    async function pickRecording(): Promise<void> {
        try {
            const file = await filePicker.pickAudioFile();
            if (file) {
                assertAudioFile(file);
                onChange(file);
            }
            setErrorMessage(undefined);
        } catch (error) {
            setErrorMessage(describeError(error));
        }
    }

    if (audioFile) {
        return (
            <Row
                icon="musical-notes-outline"
                title="Recording"
                subtitle={audioFile.name}
                trailing={
                    <IconButton
                        icon="close"
                        label="Remove recording"
                        color="textSecondary"
                        iconSize={20}
                        onPress={() => onChange(null)}
                    />
                }
            />
        );
    }
    return (
        <>
            <Row
                icon="musical-notes-outline"
                title="Add a recording"
                subtitle="Optional MP3 or M4A to play along with"
                hasChevron
                onPress={pickRecording}
            />
            {errorMessage !== undefined && (
                <View style={styles.recordingError}>
                    <FieldError message={errorMessage} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    preview: { gap: spacing.xs, paddingBottom: spacing.sm },
    progress: { gap: 6, paddingBottom: spacing.xs },
    recordingError: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
});
