import { isSameDay } from 'date-fns/isSameDay';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/app/formatCount';
import { SyncFailureChip } from '../../components/ensemble/SyncFailureChip';
import { Card, Chip, Icon, Text, type IconName } from '../../components/ui';
import type { Rehearsal } from '../../services/rehearsals/rehearsalQueries';
import { formatLongDate, formatTimeRange, getPeriod } from '../../services/rehearsals/rehearsalSchedule';
import { spacing } from '../../theme';
import { DateTile } from './DateTile';

interface RehearsalCardProps {
    readonly rehearsal: Rehearsal;
    readonly now: Date;
    readonly onPress: () => void;
}

export function RehearsalCard({ rehearsal, now, onPress }: RehearsalCardProps): ReactElement {
    const { title, startsAt, location, setlistName, items } = rehearsal;
    const period = getPeriod(rehearsal, now);
    const [{ uses24hourClock }] = useCalendars();
    const timeRange = formatTimeRange(rehearsal, uses24hourClock);
    const label = [title, formatLongDate(new Date(startsAt), now), timeRange, location, setlistName]
        .filter(Boolean)
        .join(', ');
    return (
        <Card accessibilityLabel={label} onPress={onPress} style={styles.card}>
            <DateTile date={startsAt} tone={period === 'upcoming' && isSameDay(startsAt, now) ? 'today' : period} />
            <View style={styles.labels}>
                <Text variant="bodyStrong" numberOfLines={2}>
                    {title}
                </Text>
                <DetailLine icon="time-outline" text={timeRange} />
                {location !== '' && <DetailLine icon="location-outline" text={location} />}
                {(setlistName !== null || items.length > 0) && (
                    <View style={styles.chips}>
                        {setlistName !== null && <Chip icon="list" label={setlistName} />}
                        {items.length > 0 && (
                            <Chip icon="repeat" tone="neutral" label={formatCount(items.length, 'passage')} />
                        )}
                    </View>
                )}
                <SyncFailureChip recordId={rehearsal.id} />
            </View>
        </Card>
    );
}

function DetailLine({ icon, text }: { readonly icon: IconName; readonly text: string }): ReactElement {
    return (
        <View style={styles.line}>
            <Icon name={icon} size={15} color="textSecondary" />
            <Text variant="secondary" numberOfLines={2} style={styles.lineText}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.card },
    labels: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    lineText: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
