import { useEffect, useMemo, useState } from 'react';
import type { AudioServices, AudioTrack } from '../../device/audio';
import type { ScoreHeader } from '../../notation/model';
import { RecordingPlayer } from '../../playback/recording/RecordingPlayer';
import type { Account } from '../../services/account/Account';
import { describeError } from '../../services/account/describeError';
import { findScoreAudio, getPitchedAudioPath, type ScoreAudio } from '../../services/account/scoreAudio';
import { useAccount } from '../useAccount';
import { useDeviceServices } from '../useDeviceServices';
import { useLocalQuery } from '../useLocalQuery';
import { useSyncStatus } from '../useSyncStatus';

/** Stepping from 0 to +3 must not make the server render +1 and +2. */
const PITCH_REQUEST_DELAY_MS = 400;

export type RecordingState =
    | { readonly status: 'idle' | 'loading' }
    | { readonly status: 'ready'; readonly track: AudioTrack }
    | { readonly status: 'offline' }
    | { readonly status: 'failed'; readonly message: string };

interface RecordingRequest {
    readonly scoreId: string;
    readonly blobKey: string;
    readonly semitones: number;
}

const IDLE: RecordingState = { status: 'idle' };
const LOADING: RecordingState = { status: 'loading' };

async function openRecording(
    account: Account,
    audio: AudioServices,
    { scoreId, semitones }: RecordingRequest,
    signal: AbortSignal,
): Promise<RecordingState> {
    let path: string;
    try {
        path = await getPitchedAudioPath(account, scoreId, semitones, signal);
    } catch (error) {
        const { isOnline } = account.sync.status.getState();
        return isOnline ? { status: 'failed', message: describeError(error) } : { status: 'offline' };
    }
    try {
        return { status: 'ready', track: await audio.openTrack(account.files.getUri(path)) };
    } catch {
        return { status: 'failed', message: 'This recording can’t be played. The file may be damaged.' };
    }
}

/** Undefined until the first read, and null for a score without a recording. */
export function useScoreAudio(scoreId: string): ScoreAudio | null | undefined {
    return useLocalQuery({
        key: ['practiceAudio', scoreId],
        topics: [
            ['score', scoreId],
            ['localFile', scoreId],
        ],
        read: (account) => findScoreAudio(account, scoreId),
    }).data;
}

/**
 * Opens the recording at the requested pitch. A result belongs to one request, so the track of another pitch is never
 * returned while the new one is being prepared. Going online retries an `offline` result.
 */
export function useRecording(request: RecordingRequest | null): [state: RecordingState, retry: () => void] {
    const account = useAccount();
    const { audio } = useDeviceServices();
    const isOnline = useSyncStatus((status) => status.isOnline);
    const [attemptCount, setAttemptCount] = useState(0);
    const attempt = useMemo(() => request && { request, attemptCount }, [request, attemptCount]);
    const [result, setResult] = useState<{ readonly attempt: object; readonly state: RecordingState } | null>(null);

    useEffect(() => {
        if (!attempt) {
            return undefined;
        }
        const controller = new AbortController();
        let track: AudioTrack | null = null;
        const timer = setTimeout(
            async () => {
                const state = await openRecording(account, audio, attempt.request, controller.signal);
                track = state.status === 'ready' ? state.track : null;
                if (controller.signal.aborted) {
                    track?.close();
                } else {
                    setResult({ attempt, state });
                }
            },
            attempt.request.semitones === 0 ? 0 : PITCH_REQUEST_DELAY_MS,
        );
        return () => {
            clearTimeout(timer);
            controller.abort();
            track?.close();
        };
    }, [account, audio, attempt]);

    const retry = (): void => setAttemptCount(attemptCount + 1);
    const state = result?.attempt === attempt ? result.state : attempt ? LOADING : IDLE;
    if (state.status === 'offline' && isOnline) {
        retry();
    }
    return [state, retry];
}

export function useRecordingPlayer(state: RecordingState, header: ScoreHeader): RecordingPlayer | null {
    const { audio } = useDeviceServices();
    const track = state.status === 'ready' ? state.track : null;
    return useMemo(() => track && new RecordingPlayer(audio.getGraph(), track, header), [audio, track, header]);
}
