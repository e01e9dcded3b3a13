import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, useIsStackedLayout } from '../../components/ui';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import { TitleBar } from './TopBar';
import { describeShownParts } from './partNames';

interface ReadingBarProps {
    readonly score: ReadyScore;
    readonly onBack: () => void;
    readonly onOpenParts: () => void;
    readonly onOpenOptions: () => void;
}

export function ReadingBar({ score, onBack, onOpenParts, onOpenOptions }: ReadingBarProps): ReactElement {
    const { header } = score.source;
    const shownParts = describeShownParts(header, score.partIds);
    // The tint is a reminder that the notes are not at concert pitch.
    const isRewritten = score.instrumentKey !== 'C';
    const partsLabel = `Parts: ${shownParts}`;
    // With large text a chip would leave no room for the title.
    const partsButton = useIsStackedLayout() ? (
        <IconButton icon="people-outline" label={partsLabel} color="primary" onPress={onOpenParts} />
    ) : (
        <View style={styles.partChip}>
            <Chip
                label={shownParts}
                accessibilityLabel={partsLabel}
                trailingIcon="chevron-down"
                onPress={onOpenParts}
            />
        </View>
    );
    return (
        <TitleBar record={score.record} onBack={onBack}>
            {header.parts.length > 1 && partsButton}
            <IconButton
                icon="options-outline"
                label="View options"
                isSelected={isRewritten || undefined}
                onPress={onOpenOptions}
            />
        </TitleBar>
    );
}

const styles = StyleSheet.create({
    partChip: { maxWidth: '38%' },
});
