import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { showErrorToast, useStableCallback } from '../../components/ui';
import type { ScoreHeader } from '../../notation/model';
import type { Player } from '../../playback/Player';
import { Transport, type TransportSettings } from '../../playback/Transport';
import { buildTimeline, type Timeline } from '../../playback/timeline/timeline';
import { useDeviceServices } from '../useDeviceServices';

interface TransportOptions {
    readonly header: ScoreHeader;
    readonly timeline: Timeline;
    readonly player: Player | null;
    readonly settings: TransportSettings;
    readonly onTempoChange?: (tempoPct: number) => void;
}

/** A transport that pauses for a call and when its screen loses focus. */
export function useTransport({ header, timeline, player, settings, onTempoChange }: TransportOptions): Transport {
    const { audio } = useDeviceServices();
    const handleTempoChange = useStableCallback((tempoPct: number) => onTempoChange?.(tempoPct));
    const transport = useMemo(
        () =>
            new Transport(audio, header, buildTimeline(header), {
                onTempoChange: handleTempoChange,
                onError: () => showErrorToast('The sound couldn’t be played. If you’re on a call, try again after it.'),
            }),
        [audio, header, handleTempoChange],
    );
    // Layout effects, so that a player has stopped before a passive effect closes its track.
    useLayoutEffect(() => transport.setSource(timeline, player), [transport, timeline, player]);
    useLayoutEffect(() => transport.setSettings(settings), [transport, settings]);
    useLayoutEffect(() => () => transport.release(), [transport]);
    useEffect(() => audio.subscribeToInterruptions(() => transport.release()), [audio, transport]);
    useFocusEffect(useCallback(() => () => transport.release(), [transport]));
    return transport;
}
