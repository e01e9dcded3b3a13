import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes } from '../../theme';
import { useOverlayStore } from './overlayStore';

export function ScreenFooter({ children }: { readonly children: ReactNode }): ReactElement {
    const styles = useStyles();
    const [height, setHeight] = useState(0);
    useFocusEffect(
        useCallback(() => {
            useOverlayStore.setState({ footerHeight: height });
            return () => useOverlayStore.setState({ footerHeight: 0 });
        }, [height]),
    );
    return (
        <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.footer}>
            {children}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    footer: { borderTopWidth: sizes.border, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
