import { v5 as createNameBasedUuid } from 'uuid';

/** Two offline devices derive the same id, so they edit one record. The server checks the derivation. */
export function getPracticeStateId(userId: string, scoreId: string): string {
    return createNameBasedUuid(scoreId, userId);
}
