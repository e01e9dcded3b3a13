import { useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import type { ScoreScroll } from './scoreViewTypes';

export function useScoreScroll(): ScoreScroll {
    const scrollRef = useAnimatedRef<Animated.ScrollView>();
    const offset = useSharedValue(0);
    const viewportHeight = useSharedValue(0);
    return useMemo(() => ({ scrollRef, offset, viewportHeight }), [scrollRef, offset, viewportHeight]);
}
