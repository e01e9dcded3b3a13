import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Score } from '../../notation/model';
import type { Transport } from '../../playback/Transport';
import { READING_LEAD_MS } from '../../playback/scroll/scrollGeometry';
import { listChordBoundaries } from '../../playback/soundingNotes';

/** What is computed in one frame is shown in the next. */
const FRAME_MS = 17;

interface CursorState {
    readonly measure: number;
    /** The measure that the score must show. During playback it is slightly ahead, as a musician's eye is. */
    readonly readingMeasure: number;
    readonly pass: number;
    /** The latest note boundary, in quarter notes. Null while nothing sounds. */
    readonly onset: number | null;
    readonly countInBeatNumber: number | null;
}

/** Kept outside React state, so that a moving cursor renders only the views that subscribe to it. */
export interface Cursor {
    readonly store: StoreApi<CursorState>;
    /** The measure position plus the elapsed fraction of that measure. It changes on every frame. */
    readonly playhead: SharedValue<number>;
}

export function useCursor(): Cursor {
    const playhead = useSharedValue(0);
    return useMemo(
        () => ({
            store: createStore<CursorState>(() => ({
                measure: 1,
                readingMeasure: 1,
                pass: 1,
                onset: null,
                countInBeatNumber: null,
            })),
            playhead,
        }),
        [playhead],
    );
}

/** For a position that no sound goes with. */
export function moveCursor(cursor: Cursor, measure: number): void {
    cursor.store.setState({ measure, readingMeasure: measure });
}

/** Moves `cursor` with the transport. `partIds` are the parts whose notes are highlighted. */
export function useTransportCursor(
    cursor: Cursor,
    transport: Transport | null,
    score: Score,
    partIds: readonly string[],
): void {
    useEffect(
        () => (transport ? trackTransport(cursor, transport, score, partIds) : undefined),
        [cursor, transport, score, partIds],
    );
}

function trackTransport(cursor: Cursor, transport: Transport, score: Score, partIds: readonly string[]): () => void {
    let frameId = 0;
    let boundaries = { measure: 0, onsets: [0] };

    function findLatestBoundary(measure: number, onset: number): number {
        if (boundaries.measure !== measure) {
            const partMeasures = score.header.parts.flatMap((part, partIndex) =>
                partIds.includes(part.id) ? [score.getPartMeasure(partIndex, measure)] : [],
            );
            boundaries = { measure, onsets: listChordBoundaries(partMeasures) };
        }
        return boundaries.onsets.findLast((boundary) => boundary <= onset) ?? 0;
    }

    function updateCursor(): void {
        cancelAnimationFrame(frameId);
        const isPlaying = transport.store.getState().status === 'playing';
        const countInBeatNumber = transport.getCountInBeatNumber();
        const isMoving = isPlaying && countInBeatNumber === null;
        const { entry, onset } = isMoving ? transport.getUpcomingPosition(FRAME_MS) : transport.getPosition();
        const isSounding = isMoving && !transport.isInLeadIn();
        cursor.playhead.set(entry.position + onset / entry.durationQuarters);
        cursor.store.setState({
            measure: entry.position,
            readingMeasure: isSounding ? transport.getUpcomingPosition(READING_LEAD_MS).entry.position : entry.position,
            pass: entry.pass,
            onset: isSounding ? findLatestBoundary(entry.position, onset) : null,
            countInBeatNumber,
        });
        if (isPlaying) {
            frameId = requestAnimationFrame(updateCursor);
        }
    }

    updateCursor();
    const unsubscribe = transport.store.subscribe(updateCursor);
    return () => {
        unsubscribe();
        cancelAnimationFrame(frameId);
        cursor.store.setState({ onset: null, countInBeatNumber: null });
    };
}
