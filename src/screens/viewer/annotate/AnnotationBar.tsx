import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/ui';
import { spacing } from '../../../theme';
import { TopBar } from '../TopBar';
import type { AnnotationEditor } from './useAnnotationEditor';

interface AnnotationBarProps {
    readonly editor: AnnotationEditor;
    readonly onOpenLayers: () => void;
    readonly onDone: () => void;
}

export function AnnotationBar({ editor, onOpenLayers, onDone }: AnnotationBarProps): ReactElement {
    return (
        <TopBar>
            <IconButton
                icon="arrow-undo-outline"
                label="Undo"
                isDisabled={!editor.edits.canUndo}
                onPress={editor.undo}
            />
            <IconButton
                icon="arrow-redo-outline"
                label="Redo"
                isDisabled={!editor.edits.canRedo}
                onPress={editor.redo}
            />
            <View style={styles.spacer} />
            <IconButton
                icon="move-outline"
                label="Select marks"
                isSelected={editor.settings.tool === 'select'}
                onPress={() => editor.selectTool('select')}
            />
            <IconButton icon="layers-outline" label="Marks and layers" onPress={onOpenLayers} />
            <Button label="Done" isPill onPress={onDone} style={styles.done} />
        </TopBar>
    );
}

const styles = StyleSheet.create({
    spacer: { flex: 1 },
    done: { marginHorizontal: spacing.sm },
});
