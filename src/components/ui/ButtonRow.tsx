import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Buttons side by side, the main one last. When their labels do not fit they stack, the main one on top. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
    return (
        <View style={styles.row}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((button) => (
                    <View key={button.key} style={styles.cell}>
                        {button}
                    </View>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
    cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
