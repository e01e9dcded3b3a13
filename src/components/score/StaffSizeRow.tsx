import type { ReactElement } from 'react';
import { STAFF_SIZE_PERCENT } from '../../services/annotations/viewerPreferences';
import { Row, Stepper, type IconName } from '../ui';

interface StaffSizeRowProps {
    readonly subtitle?: string;
    readonly icon?: IconName;
    readonly percent: number;
    readonly onChange: (percent: number) => void;
}

export function StaffSizeRow({ subtitle, icon, percent, onChange }: StaffSizeRowProps): ReactElement {
    return (
        <Row
            title="Staff size"
            subtitle={subtitle}
            icon={icon}
            accessory={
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
