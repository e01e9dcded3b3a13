import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from '../../../components/ui';
import type { AnnotationContent } from '../../../notation/anchors/annotation';
import { createText } from '../../../notation/anchors/createAnchor';
import type { ScoreHit } from '../../../notation/anchors/hitTest';
import type { ScoreAnnotation } from '../../../services/annotations/annotationQueries';
import type { ToolContext } from './toolContext';

export interface TextDraft {
    readonly content: AnnotationContent<'text'>;
    /** The annotation being edited, or null for a new one. */
    readonly annotationId: string | null;
}

export interface TextTool {
    readonly draft: TextDraft | null;
    startText(hit: ScoreHit): void;
    editText(annotation: ScoreAnnotation): void;
    changeDraft(payload: Partial<TextDraft['content']['payload']>): void;
    /** Saves the draft, or deletes an annotation that was emptied. Returns false, keeping the draft, on failure. */
    commitDraft(): boolean;
}

export function useTextTool({ edits, settings, audience }: ToolContext): TextTool {
    const [draft, setDraft] = useState<TextDraft | null>(null);

    function saveDraft({ content, annotationId }: TextDraft): boolean {
        const text = content.payload.text.trim();
        const trimmed = { ...content, payload: { ...content.payload, text } };
        const existing = annotationId === null ? null : edits.find(annotationId);
        if (existing?.type !== 'text') {
            return text === '' || edits.add({ content: trimmed, color: settings.colors.text, audience });
        }
        if (text === '') {
            return edits.remove([existing]);
        }
        const isUnchanged = existing.payload.text === text && existing.payload.allParts === content.payload.allParts;
        return isUnchanged || edits.update(existing, { content: trimmed });
    }

    const commitDraft = useStableCallback(() => {
        const isSaved = draft === null || saveDraft(draft);
        if (isSaved) {
            setDraft(null);
        }
        return isSaved;
    });

    // Typed text is saved when the screen closes, and before the system can end the app in the background.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => state === 'background' && commitDraft());
        return () => {
            subscription.remove();
            commitDraft();
        };
    }, [commitDraft]);

    return {
        draft,
        startText: (hit) => setDraft({ content: createText(hit, ''), annotationId: null }),
        editText: (annotation) => {
            if (annotation.type === 'text') {
                const { type, anchor, payload } = annotation;
                setDraft({ content: { type, anchor, payload }, annotationId: annotation.id });
            }
        },
        changeDraft: (payload) =>
            setDraft(
                (current) =>
                    current && {
                        ...current,
                        content: { ...current.content, payload: { ...current.content.payload, ...payload } },
                    },
            ),
        commitDraft,
    };
}
