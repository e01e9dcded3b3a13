import { useMemo, useSyncExternalStore } from 'react';
import type { Account } from '../../services/account/Account';
import {
    createAnnotationIndex,
    type ScoreAnnotationIndex,
    type ScoreEdition,
} from '../../services/annotations/annotationQueries';
import { defineHiddenLayersPreference } from '../../services/annotations/viewerPreferences';
import { useAccount } from '../useAccount';
import { usePreference } from '../usePreference';

interface IndexSource {
    subscribe(onChange: () => void): () => void;
    getIndex(): ScoreAnnotationIndex;
}

function createIndexSource(account: Account, score: ScoreEdition, hiddenLayerIds: readonly string[]): IndexSource {
    let index: ScoreAnnotationIndex | null = null;
    return {
        subscribe: (onChange) =>
            account.subscribeToChanges((changes) => {
                if (changes.has('annotation')) {
                    index = null;
                    onChange();
                }
            }),
        getIndex: () => (index ??= createAnnotationIndex(account.db, score, hiddenLayerIds)),
    };
}

export function useHiddenLayers(scoreId: string): [readonly string[], (layerIds: readonly string[]) => void] {
    return usePreference(useMemo(() => defineHiddenLayersPreference(scoreId), [scoreId]));
}

/**
 * The annotations of the visible layers. Unlike a query it changes in the same render as the edit, so a finished
 * stroke replaces the live one without a blank frame.
 */
export function useAnnotationIndex({ id, version, measureMappings }: ScoreEdition): ScoreAnnotationIndex {
    const account = useAccount();
    const [hiddenLayerIds] = useHiddenLayers(id);
    const source = useMemo(
        () => createIndexSource(account, { id, version, measureMappings }, hiddenLayerIds),
        [account, id, version, measureMappings, hiddenLayerIds],
    );
    return useSyncExternalStore(source.subscribe, source.getIndex);
}
