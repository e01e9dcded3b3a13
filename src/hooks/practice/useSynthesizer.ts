import { queryOptions, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import type { AudioServices } from '../../device/audio';
import type { Score } from '../../notation/model';
import { Piano } from '../../playback/synthesizer/Piano';
import { SampleBank } from '../../playback/synthesizer/SampleBank';
import { SynthesizerPlayer } from '../../playback/synthesizer/SynthesizerPlayer';
import type { ChannelVolumes } from '../../playback/synthesizer/mixer';
import type { Timeline } from '../../playback/timeline/timeline';
import { useDeviceServices } from '../useDeviceServices';

/** Lets the score draw its first screen before the samples compete for the processor. */
const PRELOAD_DELAY_MS = 500;

interface SynthesizerOptions {
    /** Decodes the samples ahead of `isEnabled`, so that the first note does not wait for them. */
    readonly shouldPreload: boolean;
    readonly isEnabled: boolean;
    readonly score: Score;
    readonly timeline: Timeline;
    readonly semitones: number;
    readonly volumes: ChannelVolumes;
}

interface Synthesizer {
    /** Null while it is disabled or the piano is being opened. */
    readonly player: SynthesizerPlayer | null;
    readonly hasFailed: boolean;
    readonly retry: () => void;
}

function openPiano(audio: AudioServices): Piano {
    const samples = new SampleBank(audio.listPianoSamples());
    void samples.decodeRemaining();
    return new Piano(audio.getGraph(), samples);
}

function createPianoQuery(audio: AudioServices): UseQueryOptions<Piano, Error, Piano, string[]> {
    return queryOptions({
        queryKey: ['piano'],
        queryFn: () => openPiano(audio),
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
    });
}

export function useSynthesizer(options: SynthesizerOptions): Synthesizer {
    const { shouldPreload, isEnabled, score, timeline, semitones, volumes } = options;
    const { audio } = useDeviceServices();
    const queryClient = useQueryClient();
    const { data: piano, isError, refetch } = useQuery({ ...createPianoQuery(audio), enabled: isEnabled });
    useEffect(() => {
        if (!shouldPreload) {
            return undefined;
        }
        const timer = setTimeout(() => void queryClient.prefetchQuery(createPianoQuery(audio)), PRELOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, [shouldPreload, queryClient, audio]);

    const player = useMemo(
        () => (piano && isEnabled ? new SynthesizerPlayer(audio.getGraph(), piano, score, timeline) : null),
        [audio, piano, isEnabled, score, timeline],
    );
    useEffect(() => () => player?.close(), [player]);
    useLayoutEffect(() => player?.setSemitones(semitones), [player, semitones]);
    useLayoutEffect(() => player?.setVolumes(volumes), [player, volumes]);
    return { player, hasFailed: isEnabled && isError, retry: () => void refetch() };
}
