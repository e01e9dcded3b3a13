import { useState } from 'react';

const INITIAL_LIMIT = 40;

/** A row limit for a list that loads as it scrolls. It doubles, so reading a whole list costs twice its length. */
export function useGrowingLimit(): readonly [limit: number, growLimit: (loadedCount: number) => void] {
    const [limit, setLimit] = useState(INITIAL_LIMIT);
    return [limit, (loadedCount) => setLimit(Math.max(limit, 2 * loadedCount))];
}
