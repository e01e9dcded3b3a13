import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useStableCallback } from '../../../components/ui';
import { useTransportCursor, type Cursor } from '../../../hooks/practice/useCursor';
import { useTransport } from '../../../hooks/practice/useTransport';
import { usePreference } from '../../../hooks/usePreference';
import type { Transport } from '../../../playback/Transport';
import { HAS_COUNT_IN, IS_METRONOME_ON } from '../../../storage/practice/practicePreferences';
import type { Accompaniment } from './useAccompaniment';
import type { Practice } from './usePractice';

interface PlayAlongOptions {
    readonly isActive: boolean;
    readonly practice: Practice;
    readonly accompaniment: Accompaniment;
    readonly cursor: Cursor;
    readonly getStartMeasure: () => number;
}

export function usePlayAlong(options: PlayAlongOptions): Transport {
    const { isActive, practice, accompaniment, cursor, getStartMeasure } = options;
    const { score, header, trainer } = practice;
    const { tempoPct, loop } = practice.settings;
    const [isMetronomeOn] = usePreference(IS_METRONOME_ON);
    const [hasCountIn] = usePreference(HAS_COUNT_IN);
    const transport = useTransport({
        header,
        timeline: accompaniment.timeline,
        player: isActive ? accompaniment.player : null,
        settings: useMemo(
            () => ({ tempoPct, loop, trainer, isMetronomeOn, hasCountIn }),
            [tempoPct, loop, trainer, isMetronomeOn, hasCountIn],
        ),
        onTempoChange: (newTempoPct) => practice.updateSettings({ tempoPct: newTempoPct }),
    });

    const cueStart = useStableCallback(() => {
        const measure = getStartMeasure();
        if (measure !== transport.getPosition().entry.position) {
            transport.seekToMeasure(measure);
        }
    });
    useLayoutEffect(() => {
        if (!isActive) {
            return undefined;
        }
        cueStart();
        return () => transport.release();
    }, [isActive, transport, cueStart]);

    const isBlocked = isActive && accompaniment.isUnavailable;
    useEffect(() => {
        if (isBlocked) {
            transport.pause();
        }
    }, [isBlocked, transport]);

    useTransportCursor(cursor, isActive ? transport : null, score.displaySource, score.partIds);
    return transport;
}
