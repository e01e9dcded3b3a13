import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { runReportingErrors } from '../../../components/app/runReportingErrors';
import { Row, RowGroup, SectionHeader, showConfirmDialog, showToast } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useTransferProgress } from '../../../hooks/useSyncStatus';
import { assertAudioFile, attachAudio, removeAudio, type ScoreAudio } from '../../../services/account/scoreAudio';

interface RecordingSectionProps {
    readonly scoreId: string;
    readonly audio: ScoreAudio | null;
    readonly isOwner: boolean;
}

function describeAudioState({ isLocal, isUploaded }: ScoreAudio, transferFraction: number | null): string {
    if (transferFraction !== null) {
        return `${isUploaded ? 'Downloading' : 'Uploading'} ${Math.round(transferFraction * 100)}%`;
    }
    if (!isUploaded) {
        return 'On this device, waiting to upload';
    }
    return isLocal ? 'On this device' : 'Downloads when you play it';
}

export function RecordingSection({ scoreId, audio, isOwner }: RecordingSectionProps): ReactElement | null {
    const account = useAccount();
    const navigation = useNavigation();
    const { filePicker } = useDeviceServices();
    const transferFraction = useTransferProgress(scoreId, 'audio');

    function confirmLoss(verb: 'Replace' | 'Remove'): Promise<boolean> {
        return showConfirmDialog({
            title: `${verb} the recording?`,
            message: `${audio?.fileName} and its alignment will be removed for everyone who has this score.`,
            confirmLabel: verb,
            isDestructive: true,
        });
    }

    async function pickRecording(): Promise<void> {
        const file = await filePicker.pickAudioFile();
        if (!file) {
            return;
        }
        assertAudioFile(file);
        if (!audio || (await confirmLoss('Replace'))) {
            await attachAudio(account, scoreId, file);
            showToast(audio ? 'Recording replaced' : 'Recording added');
        }
    }

    async function removeRecording(): Promise<void> {
        if (await confirmLoss('Remove')) {
            removeAudio(account, scoreId);
        }
    }

    if (!audio && !isOwner) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Recording" />
            <RowGroup>
                {audio ? (
                    <Row
                        icon="musical-notes-outline"
                        title={audio.fileName}
                        subtitle={describeAudioState(audio, transferFraction)}
                    />
                ) : (
                    <Row
                        icon="add-circle-outline"
                        title="Add a recording"
                        subtitle="An MP3 or M4A to play along with"
                        onPress={() => runReportingErrors(pickRecording)}
                    />
                )}
                {audio && isOwner && (
                    <Row
                        icon="pulse-outline"
                        title="Align recording"
                        hasChevron
                        onPress={() => navigation.navigate('AudioAlignment', { scoreId })}
                    />
                )}
                {audio && isOwner && (
                    <Row
                        icon="swap-horizontal-outline"
                        title="Replace recording"
                        onPress={() => runReportingErrors(pickRecording)}
                    />
                )}
                {audio && isOwner && (
                    <Row
                        icon="close-circle-outline"
                        title="Remove recording"
                        isDestructive
                        onPress={() => runReportingErrors(removeRecording)}
                    />
                )}
            </RowGroup>
        </>
    );
}
