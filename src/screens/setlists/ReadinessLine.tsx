import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/app/formatCount';
import { Banner, Icon, Text } from '../../components/ui';
import { useFileReadiness } from '../../hooks/ensemble/useFileReadiness';
import { describeError } from '../../services/account/describeError';
import type { SetlistEntry } from '../../services/setlists/setlistQueries';
import { spacing } from '../../theme';

/** Says whether the setlist can be performed without a connection, and fetches the files that it lacks. */
export function ReadinessLine({ entries }: { readonly entries: readonly SetlistEntry[] }): ReactElement | null {
    const readiness = useFileReadiness(entries.map((entry) => entry.scoreId));
    if (!readiness) {
        return null;
    }

    const absentCount = entries.filter((entry) => readiness.absentScoreIds.includes(entry.scoreId)).length;
    const missingCount = entries.filter((entry) => entry.score === null).length;
    const progress = `${entries.length - absentCount - missingCount} of ${formatCount(entries.length, 'score')} on this device.`;
    if (absentCount > 0 && !readiness.isOnline) {
        return <Banner icon="cloud-offline-outline" message={`${progress} Connect to fetch the rest.`} />;
    }
    if (absentCount > 0 && readiness.error) {
        const retry = { label: 'Retry', onPress: readiness.retry };
        return <Banner tone="danger" message={`${progress} ${describeError(readiness.error)}`} action={retry} />;
    }
    if (absentCount > 0) {
        return <Banner tone="primary" icon="cloud-download-outline" message={`${progress} Fetching the rest…`} />;
    }
    if (missingCount > 0) {
        return (
            <StatusLine
                isReady={false}
                text={`${progress} ${missingCount === 1 ? 'One is' : `${missingCount} are`} missing.`}
            />
        );
    }
    return (
        <StatusLine
            isReady
            text={`${entries.length === 1 ? 'The score is' : `All ${entries.length} scores are`} on this device`}
        />
    );
}

function StatusLine({ isReady, text }: { readonly isReady: boolean; readonly text: string }): ReactElement {
    return (
        <View role="status" style={styles.line}>
            <Icon
                name={isReady ? 'checkmark-circle' : 'alert-circle'}
                size={16}
                color={isReady ? 'success' : 'warning'}
            />
            <Text variant="caption" color={isReady ? 'textSecondary' : 'warning'} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flex: 1 },
});
