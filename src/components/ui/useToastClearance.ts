import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useOverlayStore } from './overlayStore';
import { useIsWideLayout } from './useIsWideLayout';

/** Returns the `onLayout` handler for a bar at the bottom of a screen. Toasts stay above it while it is mounted. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
    const [barHeight, setBarHeight] = useState(0);
    const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
    const toastClearance = barHeight + (useIsWideLayout() ? 0 : tabBarHeight);
    useFocusEffect(
        useCallback(() => {
            useOverlayStore.setState({ toastClearance });
            return () => useOverlayStore.setState({ toastClearance: 0 });
        }, [toastClearance]),
    );
    return (event) => setBarHeight(event.nativeEvent.layout.height);
}
