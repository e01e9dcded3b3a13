import type { localFiles } from '../../storage/schema';
import type { SyncContext } from '../SyncContext';

type LocalFile = typeof localFiles.$inferSelect;

/** Each holds one directory per blob key, except `temporary`, which holds unfinished downloads. */
export type FileArea = LocalFile['kind'] | 'pitched' | 'temporary';

type AccountDirectory = Pick<SyncContext, 'directoryPath'>;

export function getAreaPath({ directoryPath }: AccountDirectory, area: FileArea): string {
    return `${directoryPath}/${area}`;
}

export function getBlobDirectoryPath(account: AccountDirectory, area: FileArea, blobKey: string): string {
    return `${getAreaPath(account, area)}/${blobKey}`;
}

export function getAudioExtension(fileName: string): 'mp3' | 'm4a' {
    return /\.m4a$/i.test(fileName) ? 'm4a' : 'mp3';
}

/** The user's file name never enters a path. A recording keeps its extension, from which iOS picks the decoder. */
export function getLocalFilePath(
    account: AccountDirectory,
    { kind, blobKey, fileName }: Pick<LocalFile, 'kind' | 'blobKey' | 'fileName'>,
): string {
    const name = kind === 'xml' ? 'original' : `original.${getAudioExtension(fileName)}`;
    return `${getBlobDirectoryPath(account, kind, blobKey)}/${name}`;
}

export function getModelDirectoryPath(account: AccountDirectory, blobKey: string): string {
    return `${getBlobDirectoryPath(account, 'xml', blobKey)}/model`;
}

export function getPitchedCopyPath(account: AccountDirectory, blobKey: string, semitones: number): string {
    return `${getBlobDirectoryPath(account, 'pitched', blobKey)}/${semitones}.m4a`;
}
