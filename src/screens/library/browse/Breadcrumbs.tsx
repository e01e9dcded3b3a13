import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import type { Folder } from '../../../storage/library/folderTree';
import { sizes, spacing } from '../../../theme';
import { ROOT_FOLDER_NAME } from '../FolderPickerSheet';

interface BreadcrumbsProps {
    /** From the top level down to the current folder. */
    readonly path: readonly Folder[];
    readonly onNavigate: (path: readonly Folder[]) => void;
}

export function Breadcrumbs({ path, onNavigate }: BreadcrumbsProps): ReactElement {
    const ancestorNames = [ROOT_FOLDER_NAME, ...path.slice(0, -1).map((folder) => folder.name)];
    return (
        <View role="navigation" aria-label="Folder path" style={styles.breadcrumbs}>
            {ancestorNames.map((name, depth) => (
                <Fragment key={depth}>
                    <Touchable onPress={() => onNavigate(path.slice(0, depth))} style={styles.crumb}>
                        <Text variant="label" color="primary" numberOfLines={1}>
                            {name}
                        </Text>
                    </Touchable>
                    <Icon name="chevron-forward" size={13} color="textSecondary" />
                </Fragment>
            ))}
            <View style={styles.crumb}>
                <Text variant="secondary" numberOfLines={1}>
                    {path.at(-1)?.name}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    breadcrumbs: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 6,
        marginVertical: -spacing.xs,
    },
    crumb: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, maxWidth: '90%' },
});
