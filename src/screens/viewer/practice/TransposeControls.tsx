import type { ReactElement } from 'react';
import { SettingLine, SwitchLine } from '../../../components/practice/SettingLine';
import { Stepper } from '../../../components/ui';
import { MAX_TRANSPOSE_SEMITONES } from '../../../services/practice/practiceSettings';
import { formatSemitones, getKeyName } from './labels';
import type { Practice } from './usePractice';

interface PracticeProps {
    readonly practice: Practice;
}

export function TransposeStepper({ practice }: PracticeProps): ReactElement {
    return (
        <Stepper
            label="transposition"
            value={practice.settings.transposeSemitones}
            min={-MAX_TRANSPOSE_SEMITONES}
            max={MAX_TRANSPOSE_SEMITONES}
            onChange={(transposeSemitones) => practice.updateSettings({ transposeSemitones })}
            formatValue={(semitones) =>
                `${formatSemitones(semitones)} · ${getKeyName(practice.score.source, semitones)}`
            }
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
