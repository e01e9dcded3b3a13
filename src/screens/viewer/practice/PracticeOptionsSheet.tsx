import type { ReactElement } from 'react';
import { Row, RowGroup, Sheet, Stepper, SwitchRow } from '../../../components/ui';
import { usePreference } from '../../../hooks/usePreference';
import { MAX_TEMPO_PCT, MIN_TEMPO_PCT, TEMPO_STEP_PCT, type SpeedTrainer } from '../../../playback/tempo';
import { HAS_COUNT_IN, IS_METRONOME_ON, SPEED_TRAINER } from '../../../storage/practice/practicePreferences';
import { formatPercent } from './labels';
import { type Practice } from './usePractice';

const MAX_TRAINER_STEP_PCT = 20;

interface PracticeOptionsSheetProps {
    readonly practice: Practice;
    readonly onClose: () => void;
}

function describeTrainer({ settings, trainer }: Practice): string {
    if (trainer && !settings.loop) {
        return 'Set a loop to start training.';
    }
    if (trainer && settings.tempoPct >= trainer.targetPct) {
        return 'You’re at the goal. Lower the tempo or raise the goal.';
    }
    return 'A little faster on each pass of the loop.';
}

export function PracticeOptionsSheet({ practice, onClose }: PracticeOptionsSheetProps): ReactElement {
    const [isMetronomeOn, setIsMetronomeOn] = usePreference(IS_METRONOME_ON);
    const [hasCountIn, setHasCountIn] = usePreference(HAS_COUNT_IN);
    const [trainer, setTrainer] = usePreference(SPEED_TRAINER);
    const updateTrainer = (patch: Partial<SpeedTrainer>): void => setTrainer({ ...trainer, ...patch });
    const tempoRange = { min: MIN_TEMPO_PCT, max: MAX_TEMPO_PCT, step: TEMPO_STEP_PCT, formatValue: formatPercent };
    const isTrainerOn = practice.trainer !== null;

    return (
        <Sheet title="Practice options" onClose={onClose}>
            <RowGroup>
                <SwitchRow title="Metronome" value={isMetronomeOn} onValueChange={setIsMetronomeOn} />
                <SwitchRow
                    title="Count-in"
                    subtitle="One measure of clicks before the music."
                    value={hasCountIn}
                    onValueChange={setHasCountIn}
                />
            </RowGroup>
            <RowGroup>
                <SwitchRow
                    title="Speed trainer"
                    subtitle={describeTrainer(practice)}
                    value={isTrainerOn}
                    onValueChange={practice.setIsTrainerOn}
                />
                {isTrainerOn && (
                    <Row
                        title="Tempo now"
                        accessory={
                            <Stepper
                                {...tempoRange}
                                label="tempo"
                                value={practice.settings.tempoPct}
                                onChange={(tempoPct) => practice.updateSettings({ tempoPct })}
                            />
                        }
                    />
                )}
                {isTrainerOn && (
                    <Row
                        title="Each pass"
                        accessory={
                            <Stepper
                                label="step"
                                value={trainer.stepPct}
                                min={1}
                                max={MAX_TRAINER_STEP_PCT}
                                formatValue={(stepPct) => `+${formatPercent(stepPct)}`}
                                onChange={(stepPct) => updateTrainer({ stepPct })}
                            />
                        }
                    />
                )}
                {isTrainerOn && (
                    <Row
                        title="Goal"
                        accessory={
                            <Stepper
                                {...tempoRange}
                                label="goal"
                                value={trainer.targetPct}
                                onChange={(targetPct) => updateTrainer({ targetPct })}
                            />
                        }
                    />
                )}
            </RowGroup>
        </Sheet>
    );
}
