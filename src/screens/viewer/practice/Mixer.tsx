import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ValueSlider } from '../../../components/practice/ValueSlider';
import { ChoiceIndicator, ChoiceRow, IconButton, RowGroup, Text, Touchable } from '../../../components/ui';
import type { Part } from '../../../notation/model';
import {
    computePresetVolumes,
    DEFAULT_VOLUME_PCT,
    findMatchingPreset,
    getChannelId,
    getChannelVolume,
    listChannelIds,
    listDefaultOwnChannelIds,
    MAX_VOLUME_PCT,
    type MixerPreset,
} from '../../../playback/synthesizer/mixer';
import type { ScoreSound } from '../../../storage/practice/practicePreferences';
import { sizes, spacing } from '../../../theme';
import { formatPercent } from './labels';

const VOLUME_STEP_PCT = 10;
const PRESETS: readonly { readonly preset: MixerPreset; readonly title: string }[] = [
    { preset: 'everything', title: 'Everything' },
    { preset: 'myPartLouder', title: 'My part louder' },
    { preset: 'withoutMyPart', title: 'Without my part' },
];

/** A part, or one staff of a part that has several. */
interface Strip {
    readonly title: string;
    /** The full name, for screen readers. */
    readonly label: string;
    readonly channelIds: readonly string[];
    readonly isStaff: boolean;
}

function listStrips(part: Part): Strip[] {
    const name = part.name.replaceAll('\n', ' ');
    const staffTitles =
        part.staffCount === 2
            ? ['Upper staff', 'Lower staff']
            : Array.from({ length: part.staffCount > 1 ? part.staffCount : 0 }, (_, index) => `Staff ${index + 1}`);
    return [
        { title: name, label: name, channelIds: listChannelIds([part]), isStaff: false },
        ...staffTitles.map((title, staffIndex) => ({
            title,
            label: `${name}, ${title.toLowerCase()}`,
            channelIds: [getChannelId(part.id, staffIndex)],
            isStaff: true,
        })),
    ];
}

interface MixerProps {
    readonly parts: readonly Part[];
    readonly shownPartIds: readonly string[];
    readonly sound: ScoreSound;
    readonly onChange: (patch: Partial<ScoreSound>) => void;
}

export function Mixer({ parts, shownPartIds, sound, onChange }: MixerProps): ReactElement {
    const { volumes } = sound;
    const ownChannelIds = sound.ownChannelIds ?? listDefaultOwnChannelIds(parts, shownPartIds);
    const activePreset = findMatchingPreset(volumes, parts, ownChannelIds);

    function setVolume({ channelIds }: Strip, volumePct: number): void {
        onChange({ volumes: { ...volumes, ...Object.fromEntries(channelIds.map((id) => [id, volumePct])) } });
    }

    function setIsOwn({ channelIds }: Strip, isOwn: boolean): void {
        const newIds = [...ownChannelIds.filter((id) => !channelIds.includes(id)), ...(isOwn ? channelIds : [])];
        onChange({
            ownChannelIds: newIds,
            volumes: activePreset ? computePresetVolumes(activePreset, parts, newIds) : volumes,
        });
    }

    return (
        <>
            <RowGroup>
                {PRESETS.map(({ preset, title }) => (
                    <ChoiceRow
                        key={preset}
                        kind="radio"
                        title={title}
                        isSelected={preset === activePreset}
                        onPress={() =>
                            onChange({ ownChannelIds, volumes: computePresetVolumes(preset, parts, ownChannelIds) })
                        }
                    />
                ))}
            </RowGroup>
            <View style={styles.heading}>
                <Text variant="section">Mixer</Text>
                <Text variant="caption">My part</Text>
            </View>
            <RowGroup>
                {parts.flatMap(listStrips).map((strip) => (
                    <MixerStrip
                        key={strip.channelIds.join()}
                        strip={strip}
                        volumePct={Math.max(...strip.channelIds.map((id) => getChannelVolume(volumes, id)))}
                        isOwn={strip.channelIds.every((id) => ownChannelIds.includes(id))}
                        onVolumeChange={(volumePct) => setVolume(strip, volumePct)}
                        onOwnChange={(isOwn) => setIsOwn(strip, isOwn)}
                    />
                ))}
            </RowGroup>
        </>
    );
}

interface MixerStripProps {
    readonly strip: Strip;
    readonly volumePct: number;
    readonly isOwn: boolean;
    readonly onVolumeChange: (volumePct: number) => void;
    readonly onOwnChange: (isOwn: boolean) => void;
}

function MixerStrip({ strip, volumePct, isOwn, onVolumeChange, onOwnChange }: MixerStripProps): ReactElement {
    const isMuted = volumePct === 0;
    return (
        <View style={[styles.strip, strip.isStaff && styles.staffStrip]}>
            <IconButton
                icon={isMuted ? 'volume-mute' : 'volume-medium-outline'}
                label={`${isMuted ? 'Unmute' : 'Mute'} ${strip.label}`}
                isSelected={isMuted}
                iconSize={22}
                onPress={() => onVolumeChange(isMuted ? DEFAULT_VOLUME_PCT : 0)}
            />
            <ValueSlider
                label={`Volume of ${strip.label}`}
                value={volumePct}
                min={0}
                max={MAX_VOLUME_PCT}
                step={VOLUME_STEP_PCT}
                onChange={onVolumeChange}
                style={styles.fill}
                renderCaption={(value) => (
                    <View style={styles.caption}>
                        <Text variant={strip.isStaff ? 'secondary' : 'label'} numberOfLines={1} style={styles.fill}>
                            {strip.title}
                        </Text>
                        <Text variant="caption">{value === 0 ? 'Muted' : formatPercent(value)}</Text>
                    </View>
                )}
            />
            <Touchable
                role="checkbox"
                aria-checked={isOwn}
                aria-label={`My part: ${strip.label}`}
                onPress={() => onOwnChange(!isOwn)}
                style={styles.checkbox}
            >
                <ChoiceIndicator kind="checkbox" isSelected={isOwn} />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        paddingRight: spacing.sm,
    },
    strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
    staffStrip: { paddingLeft: spacing.xl },
    caption: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginTop: spacing.sm,
        marginBottom: -spacing.sm,
    },
    checkbox: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    fill: { flex: 1 },
});
