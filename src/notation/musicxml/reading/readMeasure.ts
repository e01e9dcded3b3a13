import { snapTime } from '../../model/time';
import { getChildText, listChildren, normalizeLine } from '../xml';
import type { XmlElement } from '../xml';
import { createMeasureDraft } from './drafts';
import type { PartDraft } from './drafts';
import { applyDivisions, readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirection } from './readDirection';
import { readHarmony } from './readHarmony';
import { readNote } from './readNote';
import type { NoteContext } from './readNote';
import { readSound } from './readSound';
import { parseDuration } from './values';

function moveCursor(element: XmlElement, context: NoteContext): void {
    const duration = parseDuration(getChildText(element, 'duration'), context.part) ?? 0;
    context.fileTime = Math.max(context.fileTime + (element.name === 'backup' ? -duration : duration), 0);
    context.exactTime = context.fileTime;
    context.onset = snapTime(context.exactTime);
    if (element.name === 'forward') {
        context.measure.forwardEnd = Math.max(context.measure.forwardEnd, context.onset);
    }
}

/** Appends the measure in `element` to `part`. Unknown elements are skipped. */
export function readMeasure(element: XmlElement, part: PartDraft): void {
    const { number, text, implicit } = element.attributes;
    const label = normalizeLine(text ?? '') || normalizeLine(number ?? '') || String(part.measures.length + 1);
    const measure = createMeasureDraft(label, implicit === 'yes');
    const context: NoteContext = {
        part,
        measure,
        onset: 0,
        fileTime: 0,
        exactTime: 0,
        noteIndex: 0,
        previousChord: undefined,
    };
    if (part.measures.length === 0) {
        // Some exporters declare the divisions only after the first notes that use them.
        const divisions = listChildren(element, 'attributes').flatMap((child) => listChildren(child, 'divisions'));
        applyDivisions(divisions[0]?.text, part);
    }
    for (const child of element.children) {
        switch (child.name) {
            case 'note':
                readNote(child, context);
                context.noteIndex++;
                break;
            case 'backup':
            case 'forward':
                moveCursor(child, context);
                break;
            case 'attributes':
                readAttributes(child, context);
                break;
            case 'direction':
                readDirection(child, context);
                break;
            case 'harmony':
                readHarmony(child, context);
                break;
            case 'barline':
                readBarline(child, context);
                break;
            case 'sound':
                readSound(child, context.onset, measure);
                break;
            case 'figured-bass':
                part.undrawnFeatures.add('Figured bass');
                break;
        }
    }
    part.measures.push(measure);
}
