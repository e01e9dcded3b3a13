import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

const NAME_TONES: readonly Tone[] = ['primary', 'accent', 'danger', 'warning'];

interface AvatarProps {
    readonly name: string;
    /** Shown on a neutral ground instead of the initials. */
    readonly icon?: IconName;
    readonly size?: number;
}

export function Avatar({ name, icon, size = 38 }: AvatarProps): ReactElement {
    const { colors } = useTheme();
    const { background, content } = TONE_COLORS[icon ? 'neutral' : selectTone(name)];
    return (
        <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}>
            {icon ? (
                <Icon name={icon} size={size * 0.48} color={content} />
            ) : (
                <Text
                    variant="section"
                    color={content}
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
                >
                    {getInitials(name)}
                </Text>
            )}
        </View>
    );
}

function getInitials(name: string): string {
    // A year at the end of a name is not an initial, unless the name has no letters.
    const words = name.match(/\p{L}\S*/gu) ?? name.match(/\p{N}\S*/gu) ?? [];
    const initials = words.map((word) => [...word][0]);
    return (initials.length > 2 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}

/** By the first letter, so that consecutive initials in an alphabetical list differ. */
function selectTone(name: string): Tone {
    return NAME_TONES[(name.codePointAt(0) ?? 0) % NAME_TONES.length];
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
