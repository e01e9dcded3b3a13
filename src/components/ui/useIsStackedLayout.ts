import { useWindowDimensions } from 'react-native';
import { sizes, useFontScale } from '../../theme';

/** True when the text is so large for the window that a label and its control need a line each. */
export function useIsStackedLayout(breakpoint: number = sizes.stackedBreakpoint): boolean {
    return useWindowDimensions().width / useFontScale() < breakpoint;
}
