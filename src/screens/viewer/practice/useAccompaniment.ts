import { useMemo } from 'react';
import {
    useRecording,
    useRecordingPlayer,
    useScoreAudio,
    type RecordingState,
} from '../../../hooks/practice/useRecording';
import { useRecordingAlignment } from '../../../hooks/practice/useRecordingAlignment';
import { useSynthesizer } from '../../../hooks/practice/useSynthesizer';
import { usePreference } from '../../../hooks/usePreference';
import type { Player } from '../../../playback/Player';
import { buildRecordingTimeline } from '../../../playback/recording/recordingTimeline';
import type { Timeline } from '../../../playback/timeline/timeline';
import type { ScoreAudio } from '../../../services/account/scoreAudio';
import {
    defineScoreSoundPreference,
    type AccompanimentSource,
    type ScoreSound,
} from '../../../storage/practice/practicePreferences';
import type { PracticeMode } from '../practiceContract';
import { type Practice } from './usePractice';

export interface Accompaniment {
    readonly source: AccompanimentSource;
    readonly timeline: Timeline;
    /** Null while the source cannot play at the chosen pitch. */
    readonly player: Player | null;
    /** True when waiting will not help. */
    readonly isUnavailable: boolean;
    readonly retry: () => void;
    /** The shift of the sound, which is 0 unless "Apply to audio" is on. */
    readonly semitones: number;
    readonly audio: ScoreAudio | null;
    readonly recording: RecordingState;
    readonly sound: ScoreSound;
    readonly updateSound: (patch: Partial<ScoreSound>) => void;
}

/** Chooses between the recording and the piano, and loads that one while a mode needs it. */
export function useAccompaniment(practice: Practice, mode: PracticeMode | null): Accompaniment {
    const { score, header, settings } = practice;
    const scoreId = score.record.id;
    const [sound, setSound] = usePreference(useMemo(() => defineScoreSoundPreference(scoreId), [scoreId]));
    const audio = useScoreAudio(scoreId);
    const source = audio ? sound.source : 'piano';
    const semitones = settings.transposeAudio ? settings.transposeSemitones : 0;
    const mayPlay = mode === 'play' || mode === 'loop';

    const needsRecording = source === 'recording' && (mayPlay || (mode === 'transpose' && semitones !== 0));
    const blobKey = needsRecording ? audio?.blobKey : undefined;
    const [recording, retryRecording] = useRecording(
        useMemo(() => (blobKey ? { scoreId, blobKey, semitones } : null), [scoreId, blobKey, semitones]),
    );
    const alignment = useRecordingAlignment(score.record);
    const timeline = useMemo(
        () => (source === 'recording' ? buildRecordingTimeline(header, alignment) : practice.timeline),
        [source, header, alignment, practice.timeline],
    );
    const recordingPlayer = useRecordingPlayer(recording, header);
    const usesPiano = source === 'piano' && audio !== undefined;
    const synthesizer = useSynthesizer({
        shouldPreload: usesPiano,
        isEnabled: mayPlay && usesPiano,
        score: score.source,
        timeline: practice.timeline,
        semitones,
        volumes: sound.volumes,
    });

    return {
        source,
        timeline,
        player: source === 'recording' ? recordingPlayer : synthesizer.player,
        isUnavailable: synthesizer.hasFailed || recording.status === 'offline' || recording.status === 'failed',
        retry: source === 'recording' ? retryRecording : synthesizer.retry,
        semitones,
        audio: audio ?? null,
        recording,
        sound,
        updateSound: (patch) => setSound({ ...sound, ...patch }),
    };
}
