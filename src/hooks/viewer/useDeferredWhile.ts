import { useState } from 'react';

/** Returns `value`, except that changes wait for as long as `isDeferred` is true. */
export function useDeferredWhile<Value>(value: Value, isDeferred: boolean): Value {
    const [heldValue, setHeldValue] = useState(value);
    if (!isDeferred && heldValue !== value) {
        setHeldValue(value);
    }
    return isDeferred ? heldValue : value;
}
