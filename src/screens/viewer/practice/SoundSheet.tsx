import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, RowGroup, SegmentedControl, Sheet, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { canEditScore } from '../../../services/permissions';
import { Mixer } from './Mixer';
import type { Accompaniment } from './useAccompaniment';
import type { Practice } from './usePractice';

const SOURCE_OPTIONS = [
    { value: 'recording', label: 'Recording', icon: 'disc-outline' },
    { value: 'piano', label: 'Piano', icon: 'musical-notes' },
] as const;

interface SoundSheetProps {
    readonly practice: Practice;
    readonly accompaniment: Accompaniment;
    readonly onClose: () => void;
}

export function SoundSheet({ practice, accompaniment, onClose }: SoundSheetProps): ReactElement {
    const navigation = useNavigation();
    const { record, partIds } = practice.score;
    const { audio, source, sound, updateSound } = accompaniment;
    const isOwner = canEditScore(record, useAccount().userId);

    function openScreen(name: 'AudioAlignment' | 'ScoreDetails'): void {
        onClose();
        navigation.navigate(name, { scoreId: record.id });
    }

    return (
        <Sheet title="Sound" onClose={onClose}>
            {audio && (
                <SegmentedControl
                    label="Accompaniment"
                    options={SOURCE_OPTIONS}
                    value={source}
                    onChange={(newSource) => updateSound({ source: newSource })}
                />
            )}
            {source === 'piano' && (
                <Mixer parts={practice.header.parts} shownPartIds={partIds} sound={sound} onChange={updateSound} />
            )}
            {audio && source === 'recording' && (
                <>
                    <RowGroup>
                        <Row icon="disc-outline" title={audio.fileName || 'Recording'} />
                        {isOwner && (
                            <Row
                                icon="git-commit-outline"
                                title="Align recording"
                                subtitle="If the highlight runs ahead or behind."
                                hasChevron
                                onPress={() => openScreen('AudioAlignment')}
                            />
                        )}
                    </RowGroup>
                    <Text variant="secondary">To mute a part or change the balance, switch to Piano.</Text>
                </>
            )}
            {!audio && isOwner && (
                <RowGroup>
                    <Row
                        icon="disc-outline"
                        title="Add a recording"
                        hasChevron
                        onPress={() => openScreen('ScoreDetails')}
                    />
                </RowGroup>
            )}
        </Sheet>
    );
}
