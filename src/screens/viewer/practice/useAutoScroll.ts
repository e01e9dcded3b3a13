import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { runReportingErrors } from '../../../components/app/runReportingErrors';
import { useStableCallback } from '../../../components/ui';
import { moveCursor, type Cursor } from '../../../hooks/practice/useCursor';
import { useAccount } from '../../../hooks/useAccount';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { AutoScroller, type ScrollSurface } from '../../../playback/scroll/AutoScroller';
import { getScrollPace, learnScrollPace } from '../../../services/practice/practiceSettings';
import { type Practice } from './usePractice';

interface AutoScrollOptions {
    readonly isActive: boolean;
    /** Cues the run and leaves starting it to the user. */
    readonly startsPaused?: boolean;
    readonly practice: Practice;
    readonly surface: ScrollSurface;
    readonly cursor: Cursor;
    readonly getStartMeasure: () => number;
}

/** Starts a run whenever it becomes active. */
export function useAutoScroll(options: AutoScrollOptions): AutoScroller {
    const { isActive, startsPaused = false, practice, surface, cursor } = options;
    const { header, timeline, trainer, updateSettings } = practice;
    const { tempoPct, loop } = practice.settings;
    const scoreId = practice.score.record.id;
    const account = useAccount();
    const { audio } = useDeviceServices();
    const getStartMeasure = useStableCallback(options.getStartMeasure);

    const scroller = useMemo(
        () =>
            new AutoScroller(header.measures, timeline, surface, {
                readPace: () => getScrollPace(account, scoreId, timeline),
                onObserve: (observations) =>
                    void runReportingErrors(() => learnScrollPace(account, scoreId, timeline, observations)),
                onTempoChange: (newTempoPct) => updateSettings({ tempoPct: newTempoPct }),
            }),
        [account, scoreId, header, timeline, surface, updateSettings],
    );
    useLayoutEffect(() => scroller.setSettings({ tempoPct, loop, trainer }), [scroller, tempoPct, loop, trainer]);

    useLayoutEffect(() => {
        if (!isActive) {
            return undefined;
        }
        const unsubscribe = scroller.store.subscribe(({ measure }) => moveCursor(cursor, measure));
        scroller.beginRun(getStartMeasure());
        if (!startsPaused) {
            scroller.resume();
        }
        return () => {
            unsubscribe();
            scroller.endRun();
        };
    }, [isActive, startsPaused, scroller, cursor, getStartMeasure]);

    useEffect(() => audio.subscribeToInterruptions(() => scroller.pause()), [audio, scroller]);
    useFocusEffect(useCallback(() => () => scroller.pause(), [scroller]));
    return scroller;
}
