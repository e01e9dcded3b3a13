import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { readonly message: string | undefined }): ReactElement | null {
    if (!message) {
        return null;
    }
    return (
        <View role="alert" aria-live="polite" style={styles.row}>
            <View style={styles.icon}>
                <Icon name="alert-circle" size={16} color="danger" />
            </View>
            <Text variant="secondary" color="danger" style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    icon: { paddingTop: 2 },
    message: { flex: 1 },
});
