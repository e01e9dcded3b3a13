import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaffSizeRow } from '../../components/score/StaffSizeRow';
import { Row, RowGroup, SegmentedControl, Sheet, Text } from '../../components/ui';
import type { DisplaySettings } from '../../hooks/viewer/useDisplaySettings';
import type { InstrumentKey } from '../../notation/transposition/transposeScore';
import { spacing } from '../../theme';

const INSTRUMENT_OPTIONS: readonly { readonly value: InstrumentKey; readonly label: string }[] = [
    { value: 'C', label: 'Concert' },
    { value: 'Bb', label: 'B♭' },
    { value: 'Eb', label: 'E♭' },
    { value: 'F', label: 'F' },
];

interface DisplaySheetProps {
    readonly settings: DisplaySettings;
    readonly onOpenLayers: () => void;
    readonly onOpenGoTo: () => void;
    readonly onOpenDetails: () => void;
    readonly onClose: () => void;
}

export function DisplaySheet({
    settings,
    onOpenLayers,
    onOpenGoTo,
    onOpenDetails,
    onClose,
}: DisplaySheetProps): ReactElement {
    const { staffSizePercent, instrumentKey, updateSettings } = settings;
    return (
        <Sheet title="View options" onClose={onClose}>
            <RowGroup>
                <StaffSizeRow
                    subtitle="Or pinch the score"
                    percent={staffSizePercent}
                    onChange={(percent) => updateSettings({ staffSizePercent: percent })}
                />
                <View style={styles.instrument}>
                    <View>
                        <Text>Your instrument’s key</Text>
                        <Text variant="secondary">Rewrites concert-pitch parts. The sound stays the same.</Text>
                    </View>
                    <SegmentedControl
                        label="Your instrument’s key"
                        options={INSTRUMENT_OPTIONS}
                        value={instrumentKey}
                        onChange={(key) => updateSettings({ instrumentKey: key })}
                    />
                </View>
            </RowGroup>
            <RowGroup>
                <Row title="Marks and layers" icon="layers-outline" hasChevron onPress={onOpenLayers} />
                <Row title="Go to a measure" icon="locate-outline" hasChevron onPress={onOpenGoTo} />
                <Row title="Score details" icon="information-circle-outline" hasChevron onPress={onOpenDetails} />
            </RowGroup>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    instrument: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
});
