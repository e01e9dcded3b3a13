import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import type { Score } from '../../notation/model';
import { Piano } from '../../playback/synthesizer/Piano';
import { SynthesizerPlayer } from '../../playback/synthesizer/SynthesizerPlayer';
import type { ChannelVolumes } from '../../playback/synthesizer/mixer';
import type { Timeline } from '../../playback/timeline/timeline';
import { useDeviceServices } from '../useDeviceServices';

interface SynthesizerOptions {
    readonly isEnabled: boolean;
    readonly score: Score;
    readonly timeline: Timeline;
    readonly semitones: number;
    readonly volumes: ChannelVolumes;
}

interface Synthesizer {
    /** Null while it is disabled or its samples are loading. */
    readonly player: SynthesizerPlayer | null;
    readonly hasFailed: boolean;
    readonly retry: () => void;
}

export function useSynthesizer({ isEnabled, score, timeline, semitones, volumes }: SynthesizerOptions): Synthesizer {
    const { audio } = useDeviceServices();
    const {
        data: piano,
        isError,
        refetch,
    } = useQuery({
        queryKey: ['piano'],
        queryFn: async () => new Piano(audio.getGraph(), await audio.decodePianoSamples()),
        enabled: isEnabled,
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
    });
    const player = useMemo(
        () => (piano && isEnabled ? new SynthesizerPlayer(audio.getGraph(), piano, score, timeline) : null),
        [audio, piano, isEnabled, score, timeline],
    );
    useEffect(() => () => player?.close(), [player]);
    useLayoutEffect(() => player?.setSemitones(semitones), [player, semitones]);
    useLayoutEffect(() => player?.setVolumes(volumes), [player, volumes]);
    return { player, hasFailed: isEnabled && isError, retry: () => void refetch() };
}
