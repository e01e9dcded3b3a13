import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScoreUnavailable } from '../../components/score/ScoreUnavailable';
import { useScoreTransposition } from '../../hooks/practice/useScoreTransposition';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useHoldSession } from '../../hooks/useSession';
import { useOpenScore } from '../../hooks/viewer/useOpenScore';
import type { RootStackParamList } from '../../navigation/routes';
import { markScoreOpened } from '../../storage/scoreStates';
import { createThemedStyles } from '../../theme';
import { ScoreReader } from './ScoreReader';
import { TitleBar } from './TopBar';

export function ViewerScreen({
    navigation,
    route: { params },
}: NativeStackScreenProps<RootStackParamList, 'Viewer'>): ReactElement {
    const styles = useStyles();
    const { scoreId } = params;
    const transposeSemitones = useScoreTransposition(scoreId);
    const score = useOpenScore(scoreId, transposeSemitones);
    useHoldSession();
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    // A mutation keeps a failed write, as on a full disk, from closing the score.
    const { mutate: recordOpening } = useLocalMutation(markScoreOpened);
    const shownVersion = score.status === 'ready' ? score.record.version : null;
    useEffect(() => {
        if (shownVersion !== null) {
            recordOpening(scoreId);
        }
    }, [recordOpening, scoreId, shownVersion]);

    const goBack = (): void => navigation.goBack();
    if (score.status === 'ready') {
        // A replaced file has other measures, so nothing of the previous one's state carries over.
        return (
            <ScoreReader
                key={scoreId + score.record.xmlBlobKey}
                score={score}
                params={params}
                isTransposed={transposeSemitones !== 0}
                onBack={goBack}
            />
        );
    }
    return (
        <View style={styles.screen}>
            <TitleBar record={score.record} onBack={goBack} />
            <ScoreUnavailable score={score} onBack={goBack} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.scoreBackground },
}));
