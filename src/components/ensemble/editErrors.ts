import { describeError } from '../../services/account/describeError';
import { RuleViolationError } from '../../services/workspaces/RuleViolationError';
import { showErrorToast } from '../ui';

export function describeEditError(error: unknown): string {
    return error instanceof RuleViolationError ? error.explanation : describeError(error);
}

/** Runs an edit and shows its failure in a toast. It never rejects. */
export async function runEdit(edit: () => unknown): Promise<void> {
    try {
        await edit();
    } catch (error) {
        showErrorToast(describeEditError(error));
    }
}
