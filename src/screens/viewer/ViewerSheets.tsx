import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ShareScoreSheet } from '../../components/ensemble/ShareScoreSheet';
import type { DisplaySettings } from '../../hooks/viewer/useDisplaySettings';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import { isShownOnParts } from '../../notation/anchors/annotationIndex';
import type { StaffReference } from '../../notation/engraving/engravedSystem';
import type { ScoreAnnotation } from '../../services/annotations/annotationQueries';
import { DisplaySheet } from './DisplaySheet';
import { GoToSheet } from './GoToSheet';
import { PartsSheet } from './PartsSheet';
import { LayersSheet } from './annotate/LayersSheet';
import type { AnnotationEditor } from './annotate/useAnnotationEditor';

export type ViewerSheetName = 'parts' | 'display' | 'goTo' | 'layers' | 'share';

interface ViewerSheetsProps {
    readonly openSheet: ViewerSheetName;
    readonly onChangeSheet: (sheet: ViewerSheetName | null) => void;
    readonly score: ReadyScore;
    readonly displaySettings: DisplaySettings;
    readonly editor: AnnotationEditor;
    readonly topMeasure: number;
    readonly onGoTo: (measure: number, staff?: StaffReference) => void;
    readonly onAnnotate: () => void;
}

export function ViewerSheets({
    openSheet,
    onChangeSheet,
    score,
    displaySettings,
    editor,
    topMeasure,
    onGoTo,
    onAnnotate,
}: ViewerSheetsProps): ReactElement {
    const navigation = useNavigation();
    const { header } = score.source;
    const close = (): void => onChangeSheet(null);
    const showParts = (partIds: readonly string[] | null): void => displaySettings.updateSettings({ partIds });

    function goToAnnotation(annotation: ScoreAnnotation): void {
        if (!isShownOnParts(annotation, score.partIds)) {
            showParts([...score.partIds, annotation.anchor.part]);
        }
        onGoTo(annotation.anchor.measure, annotation.anchor);
    }

    function openDetails(): void {
        close();
        navigation.navigate('ScoreDetails', { scoreId: score.record.id });
    }

    switch (openSheet) {
        case 'parts':
            return <PartsSheet header={header} partIds={score.partIds} onChange={showParts} onClose={close} />;
        case 'display':
            return (
                <DisplaySheet
                    settings={displaySettings}
                    onOpenLayers={() => onChangeSheet('layers')}
                    onOpenGoTo={() => onChangeSheet('goTo')}
                    onOpenDetails={openDetails}
                    onClose={close}
                />
            );
        case 'goTo':
            return <GoToSheet header={header} currentMeasure={topMeasure} onGoTo={onGoTo} onClose={close} />;
        case 'layers':
            return (
                <LayersSheet
                    score={score}
                    editor={editor}
                    onGoTo={goToAnnotation}
                    onShowFullScore={() => showParts(null)}
                    onAnnotate={onAnnotate}
                    onClose={close}
                />
            );
        case 'share':
            return <ShareScoreSheet scoreIds={[score.record.id]} onClose={close} />;
    }
}
