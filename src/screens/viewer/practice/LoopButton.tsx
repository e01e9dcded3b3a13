import type { ReactElement } from 'react';
import { IconButton, playHaptic } from '../../../components/ui';
import type { Cursor } from '../../../hooks/practice/useCursor';
import type { Practice } from './usePractice';

interface LoopButtonProps {
    readonly practice: Practice;
    readonly cursor: Cursor;
}

/** Loops the current measure, or ends the loop. */
export function LoopButton({ practice, cursor }: LoopButtonProps): ReactElement {
    const isLooping = practice.settings.loop !== null;
    function toggleLoop(): void {
        const { measure } = cursor.store.getState();
        playHaptic('selection');
        practice.updateSettings({ loop: isLooping ? null : { startMeasure: measure, endMeasure: measure } });
    }
    return (
        <IconButton
            icon="repeat"
            label={isLooping ? 'Stop looping' : 'Loop this measure'}
            isSelected={isLooping}
            onPress={toggleLoop}
        />
    );
}
