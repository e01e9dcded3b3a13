import { useMemo, useState } from 'react';
import { runReportingErrors } from '../../../components/app/runReportingErrors';
import { useStableCallback } from '../../../components/ui';
import { usePracticeSettings } from '../../../hooks/practice/usePracticeSettings';
import { useAccount } from '../../../hooks/useAccount';
import { usePreference } from '../../../hooks/usePreference';
import type { ReadyScore } from '../../../hooks/viewer/useOpenScore';
import type { ScoreHeader } from '../../../notation/model';
import type { SpeedTrainer } from '../../../playback/tempo';
import { buildTimeline, type Timeline } from '../../../playback/timeline/timeline';
import { updatePracticeSettings, type PracticeSettings } from '../../../services/practice/practiceSettings';
import { SPEED_TRAINER } from '../../../storage/practice/practicePreferences';

/** What play-along, the loop, auto-scroll and transposition share. */
export interface Practice {
    readonly score: ReadyScore;
    readonly header: ScoreHeader;
    /** The score's playback order at the written tempo. */
    readonly timeline: Timeline;
    readonly settings: PracticeSettings;
    readonly updateSettings: (patch: Partial<PracticeSettings>) => void;
    /** Null while it is off. It is off whenever a score opens, so that no tempo rises by surprise. */
    readonly trainer: SpeedTrainer | null;
    readonly setIsTrainerOn: (isOn: boolean) => void;
}

export function usePractice(score: ReadyScore): Practice {
    const account = useAccount();
    const scoreId = score.record.id;
    const { header } = score.source;
    const timeline = useMemo(() => buildTimeline(header), [header]);
    const settings = usePracticeSettings(scoreId);
    const [trainer] = usePreference(SPEED_TRAINER);
    const [isTrainerOn, setIsTrainerOn] = useState(false);
    const updateSettings = useStableCallback(
        (patch: Partial<PracticeSettings>) =>
            void runReportingErrors(() => updatePracticeSettings(account, scoreId, patch)),
    );
    return { score, header, timeline, settings, updateSettings, trainer: isTrainerOn ? trainer : null, setIsTrainerOn };
}
