import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowContentProps } from './Row';

type ChoiceKind = 'checkbox' | 'radio';

interface ChoiceIndicatorProps {
    readonly kind: ChoiceKind;
    readonly isSelected: boolean;
}

export function ChoiceIndicator({ kind, isSelected }: ChoiceIndicatorProps): ReactElement {
    if (!isSelected) {
        return <Icon name={kind === 'radio' ? 'radio-button-off' : 'square-outline'} size={24} color="outline" />;
    }
    return <Icon name={kind === 'radio' ? 'radio-button-on' : 'checkbox'} size={24} color="primary" />;
}

interface ChoiceRowProps extends RowContentProps, ChoiceIndicatorProps {
    readonly onPress: () => void;
}

export function ChoiceRow({ kind, isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
    return (
        <Row
            {...rowProps}
            role={kind}
            isChecked={isSelected}
            trailing={<ChoiceIndicator kind={kind} isSelected={isSelected} />}
        />
    );
}
