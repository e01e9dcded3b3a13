import { mapMeasure, mapMeasureOrNearest } from '../../notation/editions/measureMappings';
import type { Loop } from '../../playback/loop';
import { learnPace, resolvePace, type PaceObservations } from '../../playback/scroll/pace';
import { MAX_TEMPO_PCT, MIN_TEMPO_PCT, WRITTEN_TEMPO_PCT } from '../../playback/tempo';
import type { Timeline } from '../../playback/timeline/timeline';
import type { PracticeStateRecord, ScoreRecord } from '../../storage/entities';
import { findRecord, getRecord } from '../../storage/records';
import { saveRecord } from '../../sync/edits';
import { getPracticeStateId } from '../../sync/practiceStateId';
import type { Account } from '../account/Account';

export const MAX_TRANSPOSE_SEMITONES = 12;

/** A user's PracticeState for one score, with its measures mapped to the score's current file. */
export interface PracticeSettings {
    readonly tempoPct: number;
    readonly transposeSemitones: number;
    readonly transposeAudio: boolean;
    readonly loop: Loop | null;
    /** Empty, or one value per written measure at 100% tempo. 0 stands for the written tempo. */
    readonly learnedSecPerMeasure: number[];
}

const DEFAULT_SETTINGS: PracticeSettings = {
    tempoPct: WRITTEN_TEMPO_PCT,
    transposeSemitones: 0,
    transposeAudio: false,
    loop: null,
    learnedSecPerMeasure: [],
};

function mapLoop({ loopStart, loopEnd, scoreVersion }: PracticeStateRecord, score: ScoreRecord): Loop | null {
    if (loopStart === null || loopEnd === null) {
        return null;
    }
    const measures = [loopStart, loopEnd].map((measure) =>
        Math.min(mapMeasureOrNearest(score.measureMappings, scoreVersion, measure), score.measureCount),
    );
    return { startMeasure: Math.min(...measures), endMeasure: Math.max(...measures) };
}

function mapLearnedSeconds({ learnedSecPerMeasure, scoreVersion }: PracticeStateRecord, score: ScoreRecord): number[] {
    if (learnedSecPerMeasure.length === 0) {
        return [];
    }
    const secondsByMeasure = new Map(
        learnedSecPerMeasure.map((seconds, index) => [
            mapMeasure(score.measureMappings, scoreVersion, index + 1),
            seconds,
        ]),
    );
    return Array.from({ length: score.measureCount }, (_, index) => secondsByMeasure.get(index + 1) ?? 0);
}

function assertInRange(name: string, value: number, minimum: number, maximum: number): void {
    if (!Number.isInteger(value) || value < minimum || value > maximum) {
        throw new RangeError(
            `save practice settings ${name}=${value}: expected an integer from ${minimum} to ${maximum}`,
        );
    }
}

export function getPracticeSettings(account: Account, scoreId: string): PracticeSettings {
    const state = findRecord(account.db, 'practiceState', getPracticeStateId(account.userId, scoreId));
    const score = state && findRecord(account.db, 'score', scoreId);
    if (!state || !score || state.deleted) {
        return DEFAULT_SETTINGS;
    }
    return {
        tempoPct: state.tempoPct,
        transposeSemitones: state.transposeSemitones,
        transposeAudio: state.transposeAudio,
        loop: mapLoop(state, score),
        learnedSecPerMeasure: mapLearnedSeconds(state, score),
    };
}

export function updatePracticeSettings(account: Account, scoreId: string, patch: Partial<PracticeSettings>): void {
    const score = getRecord(account.db, 'score', scoreId);
    const { loop, ...settings } = { ...getPracticeSettings(account, scoreId), ...patch };
    assertInRange('tempoPct', settings.tempoPct, MIN_TEMPO_PCT, MAX_TEMPO_PCT);
    assertInRange('transposeSemitones', settings.transposeSemitones, -MAX_TRANSPOSE_SEMITONES, MAX_TRANSPOSE_SEMITONES);
    if (loop) {
        assertInRange('loopStart', loop.startMeasure, 1, score.measureCount);
        assertInRange('loopEnd', loop.endMeasure, loop.startMeasure, score.measureCount);
    }
    saveRecord(account, 'practiceState', {
        ...settings,
        id: getPracticeStateId(account.userId, scoreId),
        userId: account.userId,
        scoreId,
        scoreVersion: score.version,
        loopStart: loop?.startMeasure ?? null,
        loopEnd: loop?.endMeasure ?? null,
        deleted: false,
    });
}

/** Seconds per written measure at 100% tempo: what auto-scroll has learned, or else the written length. */
export function getScrollPace(account: Account, scoreId: string, timeline: Timeline): number[] {
    const { measureCount } = getRecord(account.db, 'score', scoreId);
    return resolvePace(timeline, measureCount, getPracticeSettings(account, scoreId).learnedSecPerMeasure);
}

export function learnScrollPace(
    account: Account,
    scoreId: string,
    timeline: Timeline,
    observations: PaceObservations,
): void {
    const learnedSecPerMeasure = learnPace(getScrollPace(account, scoreId, timeline), observations);
    updatePracticeSettings(account, scoreId, { learnedSecPerMeasure });
}
