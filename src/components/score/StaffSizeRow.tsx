import type { ReactElement } from 'react';
import { STAFF_SIZE_PERCENT } from '../../services/annotations/viewerPreferences';
import { Row, Stepper } from '../ui';

interface StaffSizeRowProps {
    readonly subtitle: string;
    readonly percent: number;
    readonly onChange: (percent: number) => void;
}

export function StaffSizeRow({ subtitle, percent, onChange }: StaffSizeRowProps): ReactElement {
    return (
        <Row
            title="Staff size"
            subtitle={subtitle}
            trailing={
                <Stepper
                    label="staff size"
                    value={percent}
                    {...STAFF_SIZE_PERCENT}
                    onChange={onChange}
                    formatValue={(value) => `${value}%`}
                />
            }
        />
    );
}
