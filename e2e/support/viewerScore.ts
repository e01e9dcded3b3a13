import type { Page } from '@playwright/test';
import { buildMusicXml } from '../../dev/demo/scores/builder/buildMusicXml';
import { parseScore } from '../../src/notation/musicxml/parseScore';
import { createFile, importScore, openScore } from './library';
import { locateMeasure, waitForScore } from './viewer';

const STUDY_TITLE = 'Study';
const MEASURE_COUNT = 60;
const REHEARSAL_MARK_MEASURE = 33;

const fluteMeasures = Array.from(
    { length: MEASURE_COUNT },
    (_, index) => `${index + 1 === REHEARSAL_MARK_MEASURE ? 'mark=B ' : ''}G4:4 B4 A4+C5:2`,
);
const celloMeasures = Array(MEASURE_COUNT).fill('C3:8 D3 E3 F3 G3:2');

const studyXml = buildMusicXml({
    title: STUDY_TITLE,
    composer: 'Traditional',
    parts: [
        { name: 'Flute', staves: [{ voices: [fluteMeasures.join(' | ')] }] },
        { name: 'Cello', staves: [{ clef: 'F', voices: [celloMeasures.join(' | ')] }] },
    ],
});

/** Sixty measures for flute and cello. Each flute measure has two notes and then a two-note chord. */
export const STUDY = parseScore(new TextEncoder().encode(studyXml));

export async function openStudy(page: Page) {
    await openScore(page, STUDY_TITLE);
    await waitForScore(page);
}

export async function importStudy(page: Page) {
    await importScore(page, createFile('study.musicxml', studyXml));
    await openStudy(page);
}

export async function locateStudyNote(page: Page, measure: number, noteNumber: number) {
    return (await locateMeasure(page, STUDY, measure)).notes[noteNumber];
}
