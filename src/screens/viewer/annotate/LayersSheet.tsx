import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../components/app/formatCount';
import {
    Banner,
    EmptyState,
    ErrorState,
    IconButton,
    LoadingState,
    Row,
    RowGroup,
    Sheet,
    SwitchRow,
    Text,
} from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useHiddenLayers } from '../../../hooks/viewer/useAnnotationIndex';
import type { ReadyScore } from '../../../hooks/viewer/useOpenScore';
import { isShownOnParts } from '../../../notation/anchors/annotationIndex';
import {
    getLayerId,
    listScoreAnnotations,
    PRIVATE_LAYER_ID,
    type AnnotationListing,
    type ScoreAnnotation,
} from '../../../services/annotations/annotationQueries';
import { sizes, spacing } from '../../../theme';
import { listPartNames } from '../partNames';
import { AnnotationThumbnail } from './AnnotationThumbnail';
import { describeContent, describeMeasures, describeOwnership } from './describeAnnotation';
import type { AnnotationEditor } from './useAnnotationEditor';

const EMPTY_LISTING: AnnotationListing = { placed: [], orphaned: [] };

interface LayersSheetProps {
    readonly score: ReadyScore;
    readonly editor: AnnotationEditor;
    readonly onGoTo: (annotation: ScoreAnnotation) => void;
    readonly onShowFullScore: () => void;
    readonly onAnnotate: () => void;
    readonly onClose: () => void;
}

export function LayersSheet({
    score,
    editor,
    onGoTo,
    onShowFullScore,
    onAnnotate,
    onClose,
}: LayersSheetProps): ReactElement {
    const { record, partIds, source } = score;
    const { userId } = useAccount();
    const [hiddenLayerIds, setHiddenLayerIds] = useHiddenLayers(record.id);
    const query = useLocalQuery({
        key: ['viewer', 'annotations', record.id, record.version],
        topics: ['annotation'],
        read: ({ db }) => listScoreAnnotations(db, record),
    });
    const { placed, orphaned } = query.data ?? EMPTY_LISTING;
    const { workspaces } = editor.sharing;
    const partNames = listPartNames(source.header);
    const layers = [{ id: PRIVATE_LAYER_ID, name: 'My marks' }, ...workspaces];
    const hiddenPartCount = placed.filter((annotation) => !isShownOnParts(annotation, partIds)).length;

    function setLayerShown(layerId: string, isShown: boolean): void {
        const otherLayerIds = hiddenLayerIds.filter((id) => id !== layerId);
        setHiddenLayerIds(isShown ? otherLayerIds : [...otherLayerIds, layerId]);
    }

    function describeLocation(annotation: ScoreAnnotation): string {
        const partIndex = source.header.parts.findIndex(({ id }) => id === annotation.anchor.part);
        const isOnAllParts = annotation.type === 'text' && annotation.payload.allParts;
        const partName = isOnAllParts ? 'All parts' : partNames[partIndex];
        const measures = describeMeasures(annotation, source.header);
        return partName && source.header.parts.length > 1 ? `${measures} · ${partName}` : measures;
    }

    function renderAnnotation({ item }: { item: ScoreAnnotation }): ReactElement {
        return (
            <Row
                title={describeContent(item)}
                subtitle={`${describeLocation(item)}\n${describeOwnership(item, userId, workspaces)}`}
                leading={<AnnotationThumbnail annotation={item} />}
                hasChevron
                onPress={() => {
                    setLayerShown(getLayerId(item), true);
                    onClose();
                    onGoTo(item);
                }}
            />
        );
    }

    const header = (
        <View style={styles.header}>
            <RowGroup>
                {layers.map(({ id, name }) => (
                    <SwitchRow
                        key={id}
                        title={name}
                        subtitle={formatCount(
                            placed.filter((annotation) => getLayerId(annotation) === id).length,
                            'mark',
                        )}
                        icon={id === PRIVATE_LAYER_ID ? 'lock-closed-outline' : 'people-outline'}
                        value={!hiddenLayerIds.includes(id)}
                        onValueChange={(isShown) => setLayerShown(id, isShown)}
                    />
                ))}
            </RowGroup>
            {hiddenPartCount > 0 && (
                <Banner
                    icon="eye-off-outline"
                    message={`${formatCount(hiddenPartCount, 'mark')} on hidden parts`}
                    action={{ label: 'Show full score', onPress: onShowFullScore }}
                />
            )}
            {orphaned.length > 0 && <OrphanedAnnotations annotations={orphaned} editor={editor} />}
            {placed.length > 0 && (
                <Text variant="section" role="heading">
                    By measure
                </Text>
            )}
        </View>
    );

    function renderEmptyList(): ReactElement | null {
        if (query.isError) {
            return <ErrorState onRetry={() => void query.refetch()} />;
        }
        if (query.isPending) {
            return <LoadingState label="Loading marks" />;
        }
        const action = {
            label: 'Add a mark',
            onPress: () => {
                onClose();
                onAnnotate();
            },
        };
        return orphaned.length > 0 ? null : (
            <View style={styles.empty}>
                <EmptyState
                    isCompact
                    title="No marks yet"
                    message="Words, symbols, fingerings and highlights will be listed here."
                    action={action}
                />
            </View>
        );
    }

    return (
        <Sheet title="Marks and layers" layout="list" listHeight={sizes.maxSheetListHeight} onClose={onClose}>
            <BottomSheetFlatList
                data={placed}
                keyExtractor={(annotation: ScoreAnnotation) => annotation.id}
                renderItem={renderAnnotation}
                ListHeaderComponent={header}
                ListEmptyComponent={renderEmptyList()}
                contentContainerStyle={styles.list}
            />
        </Sheet>
    );
}

interface OrphanedAnnotationsProps {
    readonly annotations: readonly ScoreAnnotation[];
    readonly editor: AnnotationEditor;
}

function OrphanedAnnotations({ annotations, editor: { edits, sharing } }: OrphanedAnnotationsProps): ReactElement {
    const { userId } = useAccount();
    return (
        <>
            <View>
                <Text variant="section" role="heading">
                    Not in this edition
                </Text>
                <Text variant="secondary">The score’s file was replaced, and these marks’ measures are gone.</Text>
            </View>
            <RowGroup>
                {annotations.map((annotation) => (
                    <Row
                        key={annotation.id}
                        title={describeContent(annotation)}
                        subtitle={describeOwnership(annotation, userId, sharing.workspaces)}
                        leading={<AnnotationThumbnail annotation={annotation} />}
                        trailing={
                            edits.isEditable(annotation) && (
                                <IconButton
                                    icon="trash-outline"
                                    label={`Delete ${describeContent(annotation)}`}
                                    color="danger"
                                    onPress={() => edits.removeWithUndoToast(annotation)}
                                />
                            )
                        }
                    />
                ))}
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({
    // Rows bring their own padding, which lines their content up with the page margin.
    list: { paddingHorizontal: spacing.page - spacing.card },
    empty: { paddingHorizontal: spacing.card },
    header: { gap: spacing.md, paddingHorizontal: spacing.card, paddingBottom: spacing.xs },
});
