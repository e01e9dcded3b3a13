import type { ReactElement } from 'react';
import { RecordingNotice } from '../../../components/practice/RecordingNotice';
import { SettingLine, SwitchLine } from '../../../components/practice/SettingLine';
import { Banner, Stepper } from '../../../components/ui';
import { formatKeyName } from '../../../notation/transposition/keyNames';
import { transposeScore } from '../../../notation/transposition/transposeScore';
import { MAX_TRANSPOSE_SEMITONES } from '../../../services/practice/practiceSettings';
import { formatSemitones } from './labels';
import type { Accompaniment } from './useAccompaniment';
import type { Practice } from './usePractice';

interface PracticeProps {
    readonly practice: Practice;
}

/** The opening key at concert pitch. */
export function getKeyName({ score }: Practice, semitones: number): string {
    return formatKeyName(transposeScore(score.source, { semitones }).header.key);
}

export function TransposeStepper({ practice }: PracticeProps): ReactElement {
    return (
        <Stepper
            label="transposition"
            value={practice.settings.transposeSemitones}
            min={-MAX_TRANSPOSE_SEMITONES}
            max={MAX_TRANSPOSE_SEMITONES}
            onChange={(transposeSemitones) => practice.updateSettings({ transposeSemitones })}
            formatValue={(semitones) => `${formatSemitones(semitones)} · ${getKeyName(practice, semitones)}`}
        />
    );
}

export function ApplyToAudioSwitch({ practice }: PracticeProps): ReactElement {
    return (
        <SwitchLine
            label="Apply to audio"
            value={practice.settings.transposeAudio}
            onValueChange={(transposeAudio) => practice.updateSettings({ transposeAudio })}
        />
    );
}

export function TransposeControls({ practice }: PracticeProps): ReactElement {
    return (
        <>
            <SettingLine label="Transpose">
                <TransposeStepper practice={practice} />
            </SettingLine>
            <ApplyToAudioSwitch practice={practice} />
        </>
    );
}

interface AccompanimentNoticeProps extends PracticeProps {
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
            shiftedKeyName={semitones === 0 ? null : getKeyName(practice, semitones)}
            onRetry={retry}
            onUsePiano={() => updateSound({ source: 'piano' })}
        />
    );
}
