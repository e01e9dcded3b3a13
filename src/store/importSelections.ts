import { v4 as createUuid } from 'uuid';
import type { ExternalFile } from '../device/files';

// Route parameters must be serializable, so the Import screen receives an id and finds its files here.
const filesBySelectionId = new Map<string, readonly ExternalFile[]>();

export function addImportSelection(files: readonly ExternalFile[]): string {
    const selectionId = createUuid();
    filesBySelectionId.set(selectionId, files);
    return selectionId;
}

export function getImportSelection(selectionId: string): readonly ExternalFile[] {
    return filesBySelectionId.get(selectionId) ?? [];
}

export function removeImportSelection(selectionId: string): void {
    filesBySelectionId.delete(selectionId);
}
