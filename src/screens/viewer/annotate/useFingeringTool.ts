import { useState } from 'react';
import { playHaptic } from '../../../components/ui';
import { findAdjacentNote, type NoteReference } from '../../../notation/anchors/adjacentNote';
import { createFingering, findNoteInColumn } from '../../../notation/anchors/createAnchor';
import type { ScoreHit } from '../../../notation/anchors/hitTest';
import { findAnchorNote, findStaffBounds } from '../../../notation/anchors/measureBox';
import { getLayerId } from '../../../services/annotations/annotationQueries';
import { revealAnchor } from './revealAnchor';
import type { ToolContext } from './toolContext';

// In staff spaces.
const NOTE_SEARCH_DISTANCE = 4;

export interface FingeringTool {
    /** The note that the next key goes on. */
    readonly cursor: NoteReference | null;
    selectNote(hit: ScoreHit): void;
    clearCursor(): void;
    moveCursor(step: 1 | -1): void;
    /** Sets or replaces the fingering at the cursor, and advances. */
    enterFingering(text: string): void;
}

export function useFingeringTool({
    score,
    scoreViewRef,
    annotations,
    edits,
    settings,
    audience,
}: ToolContext): FingeringTool {
    const [cursor, setCursor] = useState<NoteReference | null>(null);

    function showNote(note: NoteReference): void {
        setCursor(note);
        revealAnchor(scoreViewRef.current, note);
    }

    function saveFingering(target: NoteReference, text: string): boolean {
        const systems = (scoreViewRef.current?.listPlacedSystems() ?? []).map(({ system }) => system);
        const system = systems.find((candidate) => findAnchorNote(candidate, target));
        const note = system && findAnchorNote(system, target);
        const staff = system && note && findStaffBounds(system, note);
        if (!note || !staff) {
            return false;
        }
        scoreViewRef.current?.pinStaff(note.measure, staff);
        const content = createFingering(note, staff, text);
        const existing = annotations
            .listInRange({ firstMeasure: note.measure, lastMeasure: note.measure })
            .filter((other) => other.type === 'fingering' && getLayerId(other) === getLayerId(audience))
            .find(({ anchor }) => anchor.part === note.part && anchor.noteIndex === note.noteIndex);
        const color = settings.colors.fingering;
        return existing
            ? edits.update(existing, { content: { ...content, anchor: existing.anchor }, color })
            : edits.add({ content, color, audience });
    }

    return {
        cursor,
        selectNote: (hit) => {
            const note = findNoteInColumn(hit, NOTE_SEARCH_DISTANCE);
            setCursor(note?.kind === 'notehead' ? note : null);
        },
        clearCursor: () => setCursor(null),
        moveCursor: (step) => {
            if (cursor) {
                showNote(findAdjacentNote(score.displaySource, cursor, step) ?? cursor);
            }
        },
        enterFingering: (text) => {
            if (!cursor) {
                return;
            }
            // The cursor's system is no longer mounted after a long scroll.
            revealAnchor(scoreViewRef.current, cursor);
            if (!saveFingering(cursor, text)) {
                return;
            }
            playHaptic('selection');
            const next = findAdjacentNote(score.displaySource, cursor, 1);
            if (next) {
                showNote(next);
            } else {
                setCursor(null);
            }
        },
    };
}
