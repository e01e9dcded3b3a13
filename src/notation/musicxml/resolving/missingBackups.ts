import { snapTime } from '../../model/time';
import type { MeasureDraft, VoiceDraft } from '../reading/drafts';

export function getVoiceEnd({ chordDrafts }: VoiceDraft): number {
    const { onset, duration } = chordDrafts[chordDrafts.length - 1].chord;
    return snapTime(onset + duration);
}

function getVoiceStart({ chordDrafts }: VoiceDraft): number {
    return chordDrafts[0].chord.onset;
}

/**
 * Some converters lose or misplace `backup` elements, so that the voices of a measure follow one another. When one of
 * those voices fills the meter by itself and none exceeds it, they were meant to sound together.
 */
export function restoreMissingBackups(measure: MeasureDraft, meterDuration: number | null): void {
    const { voices } = measure;
    const isSequential =
        voices.length > 1 &&
        voices.every((voice, index) => index === 0 || getVoiceStart(voice) >= getVoiceEnd(voices[index - 1]));
    if (!isSequential) {
        return;
    }
    const lengths = voices.map((voice) => snapTime(getVoiceEnd(voice) - getVoiceStart(voice)));
    if (Math.max(...lengths) !== meterDuration) {
        return;
    }
    const starts = new Map(voices.map((voice) => [voice.id, getVoiceStart(voice)]));
    for (const { chord, voiceId } of voices.flatMap((voice) => voice.chordDrafts)) {
        chord.onset = snapTime(chord.onset - (starts.get(voiceId) ?? 0));
    }
    measure.spannerMarks.forEach((mark, index) => {
        measure.spannerMarks[index] = { ...mark, onset: snapTime(mark.onset - (starts.get(mark.voiceId ?? '') ?? 0)) };
    });
}
