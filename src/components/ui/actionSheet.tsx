import { View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { presentOverlay } from './overlayStore';

export interface SheetAction {
    readonly label: string;
    readonly description?: string;
    readonly icon?: IconName;
    readonly isDestructive?: boolean;
    readonly isDisabled?: boolean;
    /** Makes the action a radio option, ticked while true. */
    readonly isSelected?: boolean;
    readonly onPress: () => void;
}

interface ActionSheetOptions {
    readonly title: string;
    readonly subtitle?: string;
    /** `false` entries are skipped, so an action can be written as `condition && { ... }`. */
    readonly actions: readonly (SheetAction | false)[];
}

/** Shows a menu, closes it on a choice and runs that action. */
export async function showActionSheet({ title, subtitle, actions }: ActionSheetOptions): Promise<void> {
    const chosenAction = await presentOverlay<SheetAction | null>('actionSheets', (close) => (
        <Sheet title={title} subtitle={subtitle} onClose={() => close(null)}>
            <View style={{ marginHorizontal: -spacing.card }}>
                {actions
                    .filter((action) => action !== false)
                    .map((action, index) => (
                        <Row
                            key={index}
                            role={action.isSelected === undefined ? 'button' : 'radio'}
                            isChecked={action.isSelected}
                            title={action.label}
                            subtitle={action.description}
                            icon={action.icon}
                            isDestructive={action.isDestructive}
                            isDisabled={action.isDisabled}
                            trailing={action.isSelected && <Icon name="checkmark" color="primary" />}
                            onPress={() => close(action)}
                        />
                    ))}
            </View>
        </Sheet>
    ));
    chosenAction?.onPress();
}
