import { useMemo, type ReactElement } from 'react';
import { Row, RowGroup, Sheet, SwitchRow } from '../../components/ui';
import { computeOrderWithoutRepeats } from '../../playback/recording/alignmentEdits';
import type { AlignmentDraft } from './useAlignmentDraft';

interface AlignmentOptionsSheetProps {
    readonly draft: AlignmentDraft;
    readonly isMetronomeOn: boolean;
    readonly onMetronomeChange: (isOn: boolean) => void;
    readonly onClose: () => void;
}

export function AlignmentOptionsSheet(props: AlignmentOptionsSheetProps): ReactElement {
    const { draft, isMetronomeOn, onMetronomeChange, onClose } = props;
    const { header, alignment, applyEdit } = draft;
    const orderWithoutRepeats = useMemo(() => computeOrderWithoutRepeats(header), [header]);

    function replaceOrder(recordingMeasureOrder: number[] | null): void {
        applyEdit({ ...alignment, measureTimesMs: null, recordingMeasureOrder }, 0);
    }

    return (
        <Sheet title="Alignment options" onClose={onClose}>
            <RowGroup>
                <SwitchRow
                    title="Metronome"
                    subtitle="Check the beats by ear."
                    value={isMetronomeOn}
                    onValueChange={onMetronomeChange}
                />
                {(orderWithoutRepeats ?? alignment.recordingMeasureOrder) && (
                    <SwitchRow
                        title="Recording skips repeats"
                        subtitle="Changing this clears the tapped measures."
                        value={alignment.recordingMeasureOrder !== null}
                        onValueChange={(skipsRepeats) => replaceOrder(skipsRepeats ? orderWithoutRepeats : null)}
                    />
                )}
                <Row
                    title="Clear tapped measures"
                    subtitle="Follow the written tempo from the start time."
                    isDestructive
                    isDisabled={alignment.measureTimesMs === null}
                    onPress={() => {
                        replaceOrder(alignment.recordingMeasureOrder);
                        onClose();
                    }}
                />
            </RowGroup>
        </Sheet>
    );
}
