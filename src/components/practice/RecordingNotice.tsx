import type { ReactElement } from 'react';
import type { RecordingState } from '../../hooks/practice/useRecording';
import { Banner } from '../ui';

interface RecordingNoticeProps {
    readonly state: RecordingState;
    readonly isLocal: boolean;
    /** The key that the recording is being shifted to; null at its own pitch. */
    readonly shiftedKeyName: string | null;
    readonly onRetry: () => void;
    readonly onUsePiano?: () => void;
}

/** Says why the recording cannot play yet. Renders nothing when it can, or when it is only being opened. */
export function RecordingNotice(props: RecordingNoticeProps): ReactElement | null {
    const { state, isLocal, shiftedKeyName, onRetry, onUsePiano } = props;
    const pianoAction = onUsePiano && { label: 'Use piano', onPress: onUsePiano };
    if (state.status === 'failed') {
        return <Banner tone="danger" message={state.message} action={{ label: 'Retry', onPress: onRetry }} />;
    }
    if (state.status === 'offline') {
        const recordingName = shiftedKeyName ? `The recording in ${shiftedKeyName}` : 'The recording';
        const message = `You’re offline. ${recordingName} isn’t on this device yet.`;
        return <Banner icon="cloud-offline-outline" message={message} action={pianoAction} />;
    }
    if (state.status === 'loading' && (shiftedKeyName || !isLocal)) {
        const message = shiftedKeyName ? `Preparing the recording in ${shiftedKeyName}…` : 'Downloading the recording…';
        return <Banner tone="primary" icon="hourglass-outline" message={message} action={pianoAction} />;
    }
    return null;
}
