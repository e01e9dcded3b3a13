import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScoreOpening } from '../../../components/library/ScoreOpening';
import { AccessoryLayout, Card, Chip, FieldError, IconButton, ProgressBar, Text } from '../../../components/ui';
import type { ImportItem } from '../../../services/library/ImportBatch';
import { spacing } from '../../../theme';

interface ImportItemCardProps {
    readonly item: ImportItem;
    readonly index: number;
    /** Omitted while files are being imported. */
    readonly onEdit?: (index: number) => void;
}

export const ImportItemCard = memo(function ImportItemCard({ item, index, onEdit }: ImportItemCardProps): ReactElement {
    const { fileName, status, progress, failure } = item;
    const preview = status === 'refused' ? null : item.preview;
    const title = preview?.metadata.title ?? fileName;
    return (
        <View role="group" aria-label={title} style={styles.item}>
            <Card style={styles.card}>
                <View style={styles.header}>
                    <AccessoryLayout accessory={<OutcomeChip status={status} />}>
                        <Text variant={preview ? 'scoreTitle' : 'bodyStrong'} numberOfLines={2}>
                            {title}
                        </Text>
                        {Boolean(preview?.metadata.composer) && (
                            <Text variant="composer" numberOfLines={1}>
                                {preview?.metadata.composer}
                            </Text>
                        )}
                        {(status === 'waiting' || status === 'reading') && (
                            <Text variant="secondary">{status === 'waiting' ? 'Waiting…' : 'Reading…'}</Text>
                        )}
                    </AccessoryLayout>
                    {status === 'ready' && onEdit && (
                        <IconButton
                            icon="create-outline"
                            label={`Edit ${title}`}
                            color="primary"
                            iconSize={20}
                            onPress={() => onEdit(index)}
                            style={styles.editButton}
                        />
                    )}
                </View>
                {preview && <ScoreOpening opening={preview.opening} />}
                {preview && preview.duplicateTitle !== null && status !== 'imported' && (
                    <Text variant="secondary" color="warning">
                        Duplicate of “{preview.duplicateTitle}”
                    </Text>
                )}
                {status === 'importing' && <ProgressBar label={`Importing ${title}`} fraction={progress} />}
                <FieldError message={failure?.title} />
                {failure && <Text variant="secondary">{failure.explanation}</Text>}
            </Card>
        </View>
    );
});

function OutcomeChip({ status }: Pick<ImportItem, 'status'>): ReactElement | null {
    if (status === 'imported') {
        return <Chip label="Imported" tone="success" icon="checkmark-circle" />;
    }
    return status === 'skipped' ? <Chip label="Skipped" tone="neutral" /> : null;
}

const styles = StyleSheet.create({
    item: { paddingBottom: spacing.cardGap },
    card: { gap: spacing.xs, paddingVertical: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },

    editButton: { marginRight: -spacing.cardGap },
});
