import type { ScoreHeader } from '../../../notation/model';
import { type Score } from '../../../notation/model/score';
import { formatKeyName } from '../../../notation/transposition/keyNames';
import { transposeScore } from '../../../notation/transposition/transposeScore';
import type { Loop } from '../../../playback/loop';

export function getMeasureLabel(header: ScoreHeader, measure: number): string {
    return header.measures[measure - 1].label;
}

export function formatLoop(header: ScoreHeader, { startMeasure, endMeasure }: Loop): string {
    const startLabel = getMeasureLabel(header, startMeasure);
    return startMeasure === endMeasure ? startLabel : `${startLabel}–${getMeasureLabel(header, endMeasure)}`;
}

export function formatSemitones(semitones: number): string {
    return semitones > 0 ? `+${semitones}` : String(semitones).replace('-', '−');
}

export function formatPercent(value: number): string {
    return `${value}%`;
}

/** The opening key at concert pitch. */
export function getKeyName(score: Score, semitones: number): string {
    return formatKeyName(transposeScore(score, { semitones }).header.key);
}
