import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { ScoreAnnotation } from '../../../services/annotations/annotationQueries';
import { spacing } from '../../../theme';
import { describeContent, describeOwnership } from './describeAnnotation';
import type { AnnotationEditor } from './useAnnotationEditor';

interface SelectionOptionsProps {
    readonly editor: AnnotationEditor;
    readonly annotation: ScoreAnnotation;
    readonly onEdit?: () => void;
    readonly onDelete: () => void;
}

/** The contents of a row that names an annotation and its author, with what the user may do to it. */
export function SelectionOptions({ editor, annotation, onEdit, onDelete }: SelectionOptionsProps): ReactElement {
    const { userId } = useAccount();
    return (
        <>
            <View style={styles.description}>
                <Text variant="label" numberOfLines={1}>
                    {describeContent(annotation)}
                </Text>
                <Text variant="caption" numberOfLines={2}>
                    {describeOwnership(annotation, userId, editor.sharing.workspaces)}
                </Text>
            </View>
            {editor.edits.isEditable(annotation) ? (
                <>
                    {onEdit && (
                        <IconButton
                            icon="create-outline"
                            label="Edit mark"
                            color="primary"
                            iconSize={22}
                            onPress={onEdit}
                        />
                    )}
                    <IconButton
                        icon="trash-outline"
                        label="Delete mark"
                        color="danger"
                        iconSize={22}
                        onPress={onDelete}
                    />
                </>
            ) : (
                <View style={styles.badge}>
                    <Chip label="Read-only" icon="lock-closed" tone="neutral" />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    description: { flex: 1, paddingHorizontal: spacing.sm },
    badge: { paddingRight: spacing.xs },
});
