import type { RefObject } from 'react';
import type { ScoreViewHandle } from '../../../components/score/scoreViewTypes';
import type { ReadyScore } from '../../../hooks/viewer/useOpenScore';
import type { AnnotationAudience } from '../../../services/annotations/annotationEdits';
import type { ScoreAnnotationIndex } from '../../../services/annotations/annotationQueries';
import type { ToolSettings } from './tools';
import type { AnnotationEdits } from './useAnnotationEdits';

/** What every tool needs. */
export interface ToolContext {
    readonly score: ReadyScore;
    readonly scoreViewRef: RefObject<ScoreViewHandle | null>;
    readonly annotations: ScoreAnnotationIndex;
    readonly edits: AnnotationEdits;
    readonly settings: ToolSettings;
    readonly audience: AnnotationAudience;
}
