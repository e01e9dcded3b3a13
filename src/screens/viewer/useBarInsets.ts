import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScoreInsets } from '../../components/score/scoreViewTypes';
import { TOP_BAR_HEIGHT } from './TopBar';

export interface BarInsets {
    /** What the bars, and the keyboard beneath the bottom one, cover at present. */
    readonly insets: ScoreInsets;
    /** The top bar's bottom edge, whether or not it is shown. */
    readonly topPadding: number;
    readonly onScreenLayout: (event: LayoutChangeEvent) => void;
    readonly onBottomBarLayout: (event: LayoutChangeEvent) => void;
}

export function useBarInsets(areBarsVisible: boolean): BarInsets {
    const safeArea = useSafeAreaInsets();
    const [screenHeight, setScreenHeight] = useState(0);
    const [bottomBarTop, setBottomBarTop] = useState(Infinity);
    const topPadding = safeArea.top + TOP_BAR_HEIGHT;
    const coveredHeight = Math.max(safeArea.bottom, screenHeight - bottomBarTop);
    return {
        insets: areBarsVisible ? { top: topPadding, bottom: coveredHeight } : safeArea,
        topPadding,
        onScreenLayout: (event) => setScreenHeight(event.nativeEvent.layout.height),
        onBottomBarLayout: (event) => setBottomBarTop(event.nativeEvent.layout.y),
    };
}
