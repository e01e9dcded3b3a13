import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSetlistSize } from '../../components/ensemble/ensembleText';
import { Chip, Text } from '../../components/ui';
import type { Setlist } from '../../services/setlists/setlistQueries';
import { spacing } from '../../theme';

/** Whose setlist it is, and how long. */
export function SetlistSummary({ setlist }: { readonly setlist: Setlist }): ReactElement {
    return (
        <View style={styles.summary}>
            {setlist.workspace ? (
                <Chip icon="people" label={setlist.workspace.name} />
            ) : (
                <Chip icon="person" label="Personal" tone="neutral" />
            )}
            <Text variant="secondary">{formatSetlistSize(setlist)}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.cardGap,
        rowGap: spacing.xs,
        marginTop: spacing.xs,
    },
});
