import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { maxFontScales } from './tokens';

const DeviceFontScaleContext = createContext(1);

/** Limits the scale of all text below it. The value is one of `maxFontScales`. */
export const MaxFontScaleContext = createContext<number>(maxFontScales.content);

/** Unlike `useWindowDimensions`, the context does not render its consumers again when the window rotates. */
export function FontScaleProvider({ children }: { readonly children: ReactNode }): ReactElement {
    return <DeviceFontScaleContext value={useWindowDimensions().fontScale}>{children}</DeviceFontScaleContext>;
}

/** The factor of the device's text size setting, limited by the nearest `MaxFontScaleContext`. */
export function useFontScale(): number {
    return Math.min(useContext(DeviceFontScaleContext), useContext(MaxFontScaleContext));
}
