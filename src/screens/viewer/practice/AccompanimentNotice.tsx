import type { ReactElement } from 'react';
import { RecordingNotice } from '../../../components/practice/RecordingNotice';
import { Banner } from '../../../components/ui';
import { getKeyName } from './labels';
import type { Accompaniment } from './useAccompaniment';
import type { Practice } from './usePractice';

interface AccompanimentNoticeProps {
    readonly practice: Practice;
    readonly accompaniment: Accompaniment;
}

export function AccompanimentNotice({ practice, accompaniment }: AccompanimentNoticeProps): ReactElement | null {
    const { source, recording, audio, semitones, isUnavailable, retry, updateSound } = accompaniment;
    if (source === 'piano') {
        return isUnavailable ? (
            <Banner
                tone="danger"
                message="The piano sound couldn’t be loaded."
                action={{ label: 'Retry', onPress: retry }}
            />
        ) : null;
    }
    return (
        <RecordingNotice
            state={recording}
            isLocal={audio?.isLocal ?? false}
            shiftedKeyName={semitones === 0 ? null : getKeyName(practice.score.source, semitones)}
            onRetry={retry}
            onUsePiano={() => updateSound({ source: 'piano' })}
        />
    );
}
