import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes } from '../../theme';
import { useToastClearance } from './useToastClearance';

export function ScreenFooter({ children }: { readonly children: ReactNode }): ReactElement {
    const styles = useStyles();
    const handleLayout = useToastClearance();
    return (
        <View onLayout={handleLayout} style={styles.footer}>
            {children}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    footer: { borderTopWidth: sizes.border, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
