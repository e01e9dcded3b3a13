import { parseScore } from '../../src/notation/musicxml/parseScore';
import type { Account } from '../../src/services/account/Account';
import {
    addScore,
    replaceScoreFile,
    type NewScoreFields,
    type ScoreFile,
} from '../../src/services/account/scoreImport';
import type { ScoreRecord } from '../../src/storage/entities';

const MEASURE_CONTENT = '<note><pitch><step>C</step><octave>5</octave></pitch><duration>4</duration></note>';

export function createScoreBytes(measureCount: number): Uint8Array {
    const measures = Array.from({ length: measureCount }, (_, index) => {
        const attributes = index === 0 ? '<attributes><divisions>1</divisions></attributes>' : '';
        return `<measure number="${index + 1}">${attributes}${MEASURE_CONTENT}</measure>`;
    });
    return new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>
        <score-partwise version="4.0">
            <part-list><score-part id="P1"><part-name>Flute</part-name></score-part></part-list>
            <part id="P1">${measures.join('')}</part>
        </score-partwise>`);
}

function createScoreFile<Fields>(measureCount: number, fields: Fields): ScoreFile<Fields> {
    const bytes = createScoreBytes(measureCount);
    return { bytes, fileName: 'study.musicxml', model: parseScore(bytes), fields };
}

/** Adds a small score with a real file. */
export function importTestScore(account: Account, fields: Partial<NewScoreFields> = {}): Promise<ScoreRecord> {
    const scoreFields = { title: 'Study', parts: ['Flute'], measureCount: 2, writtenTempoBpm: 120, ...fields };
    return addScore(account, createScoreFile(scoreFields.measureCount, scoreFields));
}

export function replaceTestScore(account: Account, scoreId: string, measureCount: number): Promise<ScoreRecord> {
    return replaceScoreFile(account, scoreId, createScoreFile(measureCount, { measureCount }));
}
