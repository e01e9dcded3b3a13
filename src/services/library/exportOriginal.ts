import type { FileSharing } from '../../device/files';
import { getRecord } from '../../storage/records';
import { getAreaPath } from '../../sync/files/filePaths';
import type { Account } from '../account/Account';
import { getScoreXmlPath } from '../account/scoreModel';
import { truncateText } from './scoreFiles';

/** In characters of up to 3 bytes each, within the 255-byte limit of phone file systems. */
const MAX_BASE_NAME_LENGTH = 80;

/** The name under which the file was imported. It can come from another user, so it is reduced to one safe segment. */
export function getExportFileName(score: { readonly title: string; readonly xmlFileName: string }): string {
    const extension = /\.(mxl|musicxml|xml)$/i.exec(score.xmlFileName)?.[0] ?? '.musicxml';
    const baseName = score.xmlFileName.replace(/\.[^.]*$/, '') || score.title;
    const safeName = baseName.replace(/[^\p{L}\p{M}\p{N},()'_-]+/gu, ' ').trim();
    return `${truncateText(safeName, MAX_BASE_NAME_LENGTH) || 'Score'}${extension}`;
}

/** Opens the system share sheet for the score's file, byte for byte as imported. */
export async function exportOriginal(account: Account, sharing: FileSharing, scoreId: string): Promise<void> {
    const sourcePath = await getScoreXmlPath(account, scoreId);
    const fileName = getExportFileName(getRecord(account.db, 'score', scoreId));
    const exportPath = `${getAreaPath(account, 'temporary')}/${fileName}`;
    await account.files.copy(sourcePath, exportPath);
    const isArchive = fileName.toLowerCase().endsWith('.mxl');
    await sharing.shareFile(exportPath, `application/vnd.recordare.musicxml${isArchive ? '' : '+xml'}`);
}
