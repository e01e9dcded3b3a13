import { describeError } from '../../services/account/describeError';
import { showErrorToast } from '../ui';

/** Calls `action` at once and shows its failure in a toast. Resolves with whether it succeeded, and never rejects. */
export async function runReportingErrors(action: () => unknown): Promise<boolean> {
    try {
        await action();
        return true;
    } catch (error) {
        showErrorToast(describeError(error));
        return false;
    }
}
