import type { PracticeMode } from './practiceContract';

export type ViewerMode = 'read' | 'annotate' | PracticeMode;

export function getPracticeMode(mode: ViewerMode): PracticeMode | null {
    return mode === 'read' || mode === 'annotate' ? null : mode;
}
