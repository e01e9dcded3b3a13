import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

/** True when the tabs are a side rail. */
export function useIsWideLayout(): boolean {
    return useWindowDimensions().width >= sizes.wideBreakpoint;
}
