import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { UnavailableScore } from '../../hooks/viewer/useOpenScore';
import { spacing } from '../../theme';
import { EmptyState, ErrorState, LoadingState, ProgressBar, Text } from '../ui';

interface ScoreUnavailableProps {
    readonly score: UnavailableScore;
    /** Offered when the score no longer exists. */
    readonly onBack?: () => void;
}

export function ScoreUnavailable(props: ScoreUnavailableProps): ReactElement {
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <StatusView {...props} />
        </ScrollView>
    );
}

function StatusView({ score, onBack }: ScoreUnavailableProps): ReactElement {
    switch (score.status) {
        case 'loading':
            return <LoadingState label="Opening the score" />;
        case 'downloading':
            return (
                <View style={styles.download}>
                    <Text variant="secondary" align="center">
                        Downloading the score…
                    </Text>
                    <ProgressBar label="Downloading the score" fraction={score.downloadFraction ?? 0} />
                </View>
            );
        case 'offline':
            return (
                <EmptyState
                    icon="cloud-offline-outline"
                    title="Not on this device yet"
                    message="You’re offline. This score will open by itself as soon as you’re connected."
                    action={{ label: 'Try again', icon: 'refresh', onPress: score.retry }}
                />
            );
        case 'missing':
            return (
                <EmptyState
                    icon="help-outline"
                    title="This score is gone"
                    message="It was deleted, or it’s no longer shared with you."
                    action={onBack && { label: 'Go back', onPress: onBack }}
                />
            );
        case 'error':
            return (
                <ErrorState
                    title="This score didn’t open"
                    message={score.errorMessage ?? undefined}
                    onRetry={score.retry}
                />
            );
    }
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.page },
    download: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: spacing.md },
});
