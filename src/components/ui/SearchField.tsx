import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { BaseTextInput } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsStackedLayout } from './useIsStackedLayout';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
    readonly label: string;
    readonly placeholder: string;
    readonly value: string;
    readonly onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.box, isFocused && styles.focused]}>
            <Icon name="search" size={18} color="textSecondary" />
            <BaseTextInput
                role="searchbox"
                aria-label={label}
                placeholder={isStacked ? 'Search' : placeholder}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                maxLength={MAX_QUERY_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    color="textSecondary"
                    iconSize={18}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.touchTarget + 2 * sizes.border,
        paddingLeft: spacing.card,
        borderRadius: radii.control,
        borderWidth: sizes.border,
        borderColor: colors.inputBackground,
        backgroundColor: colors.inputBackground,
    },
    focused: { borderColor: colors.primary },
    input: { paddingHorizontal: spacing.cardGap, paddingVertical: spacing.sm, fontSize: 15 },
}));
