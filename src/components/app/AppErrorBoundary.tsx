import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState, Screen } from '../ui';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
    return (
        <Screen>
            <ErrorState
                title="Something went wrong"
                message="Your scores and marks are safe on this device."
                onRetry={() => resetErrorBoundary()}
            />
        </Screen>
    );
}

/** Catches a rendering error. "Try again" mounts `children` afresh, and sync keeps running meanwhile. */
export function AppErrorBoundary({ children }: { readonly children: ReactNode }): ReactElement {
    return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
