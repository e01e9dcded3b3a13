import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';

/** A bordered group that draws a divider between its direct children. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.group}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <View key={row.key} style={index > 0 && styles.divided}>
                        {row}
                    </View>
                ))}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    group: {
        overflow: 'hidden',
        borderRadius: radii.group,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    divided: { borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
