import { showErrorToast } from '../../components/ui';
import { describeError } from '../../services/account/describeError';
import type { Preference } from '../../storage/preferences';
import { usePreference } from '../usePreference';

/** A preference whose failed write, as on a full disk, is shown instead of closing the score. */
export function useViewerPreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
    const [value, setValue] = usePreference(preference);
    function saveValue(newValue: Value): void {
        try {
            setValue(newValue);
        } catch (error) {
            showErrorToast(describeError(error));
        }
    }
    return [value, saveValue];
}
