import type { ExternalFile } from '../../device/files';
import { alignEditions } from '../../notation/editions/alignEditions';
import { appendMapping } from '../../notation/editions/measureMappings';
import type { Score } from '../../notation/model';
import { computePlaybackOrder } from '../../playback/timeline/playbackOrder';
import { getRecord } from '../../storage/records';
import type { MeasureMapping } from '../../storage/schema';
import type { Account } from '../account/Account';
import { replaceScoreFile } from '../account/scoreImport';
import { openScoreModel } from '../account/scoreModel';
import { assertOwnsScores } from './libraryEdits';
import { extractContentFields, readScoreFile, type ReadOptions, type ScoreFileContent } from './scoreFiles';

/** A new file for a score, read and compared with the current one but not yet saved. */
export interface Edition {
    readonly scoreId: string;
    readonly content: ScoreFileContent;
    readonly replacedHash: string;
    readonly isIdentical: boolean;
    readonly alignment: Omit<MeasureMapping, 'fromVersion'>;
    /** True when the recording's measure times no longer fit, because the measures are played in another sequence. */
    readonly resetsRecordingAlignment: boolean;
    readonly keptMeasureCount: number;
    readonly addedMeasureCount: number;
    readonly removedMeasureCount: number;
}

function serializePlaybackOrder({ header }: Score): string {
    return computePlaybackOrder(header.measures)
        .map((entry) => entry.position)
        .join();
}

export async function prepareEdition(
    account: Account,
    scoreId: string,
    file: ExternalFile,
    options: ReadOptions,
): Promise<Edition> {
    const content = await readScoreFile(file, options);
    const { xmlHash: replacedHash, measureTimesMs, recordingMeasureOrder } = getRecord(account.db, 'score', scoreId);
    const currentModel = await openScoreModel(account, scoreId);
    const alignment = await alignEditions(currentModel, content.model);
    const { measures } = alignment;
    const isRecordingAligned = measureTimesMs !== null || recordingMeasureOrder !== null;
    const keptMeasureCount = measures.filter((position) => position !== null).length;
    return {
        scoreId,
        content,
        replacedHash,
        isIdentical: (await account.computeSha256(content.bytes)) === replacedHash,
        alignment,
        resetsRecordingAlignment:
            isRecordingAligned && serializePlaybackOrder(currentModel) !== serializePlaybackOrder(content.model),
        keptMeasureCount,
        addedMeasureCount: content.model.header.measures.length - keptMeasureCount,
        removedMeasureCount: measures.length - keptMeasureCount,
    };
}

/** Saves `edition` as the score's next version, with the mapping that lets marks follow their measures and notes. */
export async function applyEdition(account: Account, edition: Edition): Promise<void> {
    const { scoreId, content, alignment, replacedHash } = edition;
    assertOwnsScores(account, [scoreId]);
    const score = getRecord(account.db, 'score', scoreId);
    if (score.xmlHash !== replacedHash) {
        throw new Error(
            `replace file scoreId=${scoreId}: aligned with xmlHash=${replacedHash}, found ${score.xmlHash}`,
        );
    }
    const fields = {
        ...extractContentFields(content.model),
        ...(edition.resetsRecordingAlignment && { measureTimesMs: null, recordingMeasureOrder: null }),
        measureMappings: appendMapping(score.measureMappings, { ...alignment, fromVersion: score.version }),
    };
    await replaceScoreFile(account, scoreId, { ...content, fields });
}
