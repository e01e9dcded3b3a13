import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, LoadingState, Screen, type IconName } from '../ui';

type QueryStatus = Pick<UseQueryResult, 'isError' | 'isSuccess' | 'refetch'>;

/** What a query without data shows: its progress, or its failure with a retry. */
export function QueryFallback({ query }: { readonly query: QueryStatus }): ReactElement {
    return query.isError ? <ErrorState onRetry={() => void query.refetch()} /> : <LoadingState />;
}

interface UnavailableScreenProps {
    readonly query: QueryStatus;
    readonly noun: 'workspace' | 'setlist' | 'rehearsal';
    readonly onBack: () => void;
}

const NOUN_ICONS: Record<UnavailableScreenProps['noun'], IconName> = {
    workspace: 'people',
    setlist: 'list',
    rehearsal: 'calendar',
};

/** Stands in for a record's screen while the record loads, fails to load or is gone. */
export function UnavailableScreen({ query, noun, onBack }: UnavailableScreenProps): ReactElement {
    return (
        <Screen onBack={onBack}>
            {query.isSuccess ? (
                <EmptyState
                    icon={NOUN_ICONS[noun]}
                    title={`This ${noun} is gone`}
                    message="It was deleted, or you no longer have access to it."
                    action={{ label: 'Go back', onPress: onBack }}
                />
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
