import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { QueryFallback } from '../../components/app/QueryFallback';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { CardList } from '../../components/ensemble/CardList';
import { Button, EmptyState, Screen, SegmentedControl, Text } from '../../components/ui';
import { useCurrentTime } from '../../hooks/ensemble/useCurrentTime';
import { useRehearsals } from '../../hooks/ensemble/useRehearsals';
import { useAccount } from '../../hooks/useAccount';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { exportCalendar } from '../../services/rehearsals/calendarExport';
import type { Rehearsal } from '../../services/rehearsals/rehearsalQueries';
import { groupSchedule, type RehearsalPeriod } from '../../services/rehearsals/rehearsalSchedule';
import { sizes, spacing } from '../../theme';
import { RehearsalCard } from './RehearsalCard';
import type { RehearsalsStackParamList } from './routes';

const PERIOD_OPTIONS = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'past', label: 'Past' },
] as const;

/** A string is a section heading. */
type ScheduleRow = Rehearsal | string;

export function RehearsalsScreen({
    navigation,
}: NativeStackScreenProps<RehearsalsStackParamList, 'Rehearsals'>): ReactElement {
    const account = useAccount();
    const { sharing } = useDeviceServices();
    const query = useRehearsals();
    const now = useCurrentTime();
    const [period, setPeriod] = useState<RehearsalPeriod>('upcoming');
    const sections = useMemo(() => groupSchedule(query.data ?? [], period, now), [query.data, period, now]);
    const planRehearsal = (): void => navigation.navigate('RehearsalEditor');

    function renderRow(row: ScheduleRow): ReactElement {
        return typeof row === 'string' ? (
            <Text variant="section" role="heading" style={styles.heading}>
                {row}
            </Text>
        ) : (
            <RehearsalCard
                rehearsal={row}
                now={now}
                onPress={() => navigation.navigate('Rehearsal', { rehearsalId: row.id })}
            />
        );
    }

    function exportUpcoming(): void {
        const rehearsals = sections.flatMap((section) => section.slots);
        void runReportingErrors(() => exportCalendar(account, sharing, rehearsals));
    }

    const emptyState =
        period === 'upcoming' ? (
            <EmptyState
                icon="calendar"
                title="Nothing planned"
                message="Set a time, a place and the passages to work on. Your workspaces’ rehearsals show here too."
                action={{ label: 'Plan a rehearsal', icon: 'add', onPress: planRehearsal }}
            />
        ) : (
            <EmptyState
                icon="time"
                title="No past rehearsals"
                message="A rehearsal moves here once it has ended, with its notes."
                secondaryAction={{ label: 'See upcoming', onPress: () => setPeriod('upcoming') }}
            />
        );
    return (
        <Screen
            title="Rehearsals"
            isScrollable={false}
            isWide
            actions={<Button isPill icon="add" label="Plan" onPress={planRehearsal} />}
        >
            <CardList
                items={sections.flatMap<ScheduleRow>(({ title, slots }) => [title, ...slots])}
                getKey={(row) => (typeof row === 'string' ? row : row.id)}
                isHeading={(row) => typeof row === 'string'}
                renderItem={renderRow}
                header={
                    <>
                        <OfflineBanner />
                        <SegmentedControl
                            label="Period"
                            options={PERIOD_OPTIONS}
                            value={period}
                            onChange={setPeriod}
                            style={styles.period}
                        />
                    </>
                }
                footer={
                    period === 'upcoming' &&
                    sections.length > 0 && (
                        <Button
                            variant="text"
                            icon="calendar-outline"
                            label="Add all to calendar"
                            onPress={exportUpcoming}
                        />
                    )
                }
                empty={query.data ? emptyState : <QueryFallback query={query} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    period: { maxWidth: sizes.dialogWidth },
    heading: { marginTop: spacing.sm },
});
