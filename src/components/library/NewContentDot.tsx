import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

export function NewContentDot(): ReactElement {
    return <View role="img" aria-label="New" style={useStyles().dot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
