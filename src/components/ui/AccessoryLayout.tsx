import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useIsStackedLayout } from './useIsStackedLayout';

interface AccessoryLayoutProps {
    /** A value, chip or control whose width grows with the text. */
    readonly accessory: ReactNode;
    /** Passed to `useIsStackedLayout`. */
    readonly breakpoint?: number;
    readonly children: ReactNode;
}

/** Fills a row with labels and an accessory. The accessory is beside the labels, or under them with large text. */
export function AccessoryLayout({ accessory, breakpoint, children }: AccessoryLayoutProps): ReactElement {
    const isStacked = useIsStackedLayout(breakpoint);
    return (
        <View style={isStacked ? styles.column : styles.row}>
            <View style={isStacked ? styles.stretched : styles.fill}>{children}</View>
            {accessory}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    column: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
    fill: { flex: 1 },
    stretched: { alignSelf: 'stretch' },
});
