import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MISSING_SCORE_TITLE } from '../../components/ensemble/ensembleText';
import { Chip, IconButton, showActionSheet, Text } from '../../components/ui';
import type { Setlist, SetlistEntry } from '../../services/setlists/setlistQueries';
import { spacing } from '../../theme';
import { TopBar } from '../viewer/TopBar';

interface PerformanceBarProps {
    readonly setlist: Setlist;
    readonly index: number;
    readonly isAutoScrollOn: boolean;
    readonly onToggleAutoScroll: () => void;
    readonly onSelect: (index: number) => void;
    readonly onClose: () => void;
}

function getEntryTitle(entry: SetlistEntry): string {
    return entry.score?.title ?? MISSING_SCORE_TITLE;
}

export function PerformanceBar(props: PerformanceBarProps): ReactElement {
    const { setlist, index, isAutoScrollOn, onToggleAutoScroll, onSelect, onClose } = props;

    const { name, entries } = setlist;
    const nextEntry = entries.at(index + 1);
    const progress = `${index + 1} of ${entries.length}`;

    function showRunningOrder(): void {
        void showActionSheet({
            title: name,
            actions: entries.map((entry, entryIndex) => ({
                label: `${entryIndex + 1}. ${getEntryTitle(entry)}`,
                isSelected: entryIndex === index,
                onPress: () => onSelect(entryIndex),
            })),
        });
    }

    return (
        <TopBar>
            <IconButton icon="close" label="End performance" onPress={onClose} />
            <View aria-live="polite" style={styles.labels}>
                <Text variant="scoreTitle" role="heading" numberOfLines={1} style={styles.title}>
                    {getEntryTitle(entries[index])}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                    {nextEntry ? `Next: ${getEntryTitle(nextEntry)}` : `Last in ${name}`}
                </Text>
            </View>
            <IconButton
                icon="arrow-down-circle-outline"
                label="Auto-scroll"
                isSelected={isAutoScrollOn}
                onPress={onToggleAutoScroll}
            />
            <View style={styles.progress}>
                <Chip
                    label={progress}
                    trailingIcon="chevron-down"
                    accessibilityLabel={`${progress}, running order`}
                    onPress={showRunningOrder}
                />
            </View>
        </TopBar>
    );
}

const styles = StyleSheet.create({
    labels: { flex: 1 },
    title: { fontSize: 17, lineHeight: 22 },
    progress: { marginLeft: spacing.xs, marginRight: spacing.sm },
});
