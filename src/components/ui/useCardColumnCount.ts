import { useIsStackedLayout } from './useIsStackedLayout';
import { useIsWideLayout } from './useIsWideLayout';

/** Below this window width, divided by the font scale, half a window is too narrow for a card. */
const TWO_COLUMN_BREAKPOINT = 600;

export function useCardColumnCount(): 1 | 2 {
    const isStacked = useIsStackedLayout(TWO_COLUMN_BREAKPOINT);
    return useIsWideLayout() && !isStacked ? 2 : 1;
}
