export const MIN_TEMPO_PCT = 40;
export const MAX_TEMPO_PCT = 200;
export const WRITTEN_TEMPO_PCT = 100;
export const TEMPO_STEP_PCT = 5;

export interface SpeedTrainer {
    readonly stepPct: number;
    readonly targetPct: number;
}

export function convertTempoToRate(tempoPct: number): number {
    return tempoPct / WRITTEN_TEMPO_PCT;
}

/** The tempo of a loop's next pass. A trainer never lowers the tempo. */
export function computeNextPassTempo(tempoPct: number, trainer: SpeedTrainer | null): number {
    return trainer && tempoPct < trainer.targetPct ? Math.min(tempoPct + trainer.stepPct, trainer.targetPct) : tempoPct;
}
