import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 124;
const STAFF_SPACE = 12;
const TOP_LINE_Y = HEIGHT / 2 - 2 * STAFF_SPACE;
const STAFF_LINES_PATH = [0, 1, 2, 3, 4].map((line) => `M0 ${TOP_LINE_Y + line * STAFF_SPACE}h${WIDTH}`).join('');
const CLEF_PATH =
    'M376 -415C374 -427 376 -428 382 -434C490 -535 572 -662 572 -815C572 -902 548 -988 507 -1048C492 -1070 466 -1098 455 -1098C441 -1098 410 -1072 390 -1050C316 -968 292 -843 292 -739C292 -681 299 -616 306 -575C308 -563 309 -561 297 -551C153 -432 0 -289 0 -87C0 87 119 252 364 252C387 252 413 250 433 246C444 244 446 243 448 255C460 322 475 409 475 456C475 604 375 622 316 622C262 622 236 606 236 593C236 586 245 583 268 576C299 567 335 540 335 482C335 427 300 380 239 380C172 380 132 433 132 495C132 560 171 658 322 658C389 658 519 628 519 458C519 401 501 306 490 244C488 232 489 233 503 227C604 187 671 102 671 -11C671 -139 577 -252 430 -252C404 -252 404 -252 401 -270ZM470 -943C503 -943 530 -916 530 -861C530 -750 435 -660 356 -591C349 -585 345 -586 343 -599C339 -625 337 -659 337 -691C337 -847 409 -943 470 -943ZM361 -262C364 -243 364 -244 346 -238C258 -208 201 -129 201 -44C201 46 248 110 316 133C324 136 336 139 343 139C351 139 355 134 355 128C355 121 347 118 340 115C298 97 268 54 268 8C268 -49 307 -92 368 -109C384 -113 386 -112 388 -101L438 197C440 208 439 208 424 211C408 214 388 216 368 216C193 216 80 119 80 -20C80 -79 90 -158 173 -252C233 -319 279 -356 326 -394C336 -402 338 -401 340 -390ZM430 -103C428 -115 429 -118 441 -117C522 -110 589 -42 589 46C589 109 551 160 495 188C483 194 481 194 479 182Z';

/** A staff over a tinted disc, holding a clef and a whole rest, or `icon`. */
export function StaffIllustration({ icon }: { readonly icon?: IconName }): ReactElement {
    const { colors } = useTheme();
    const disc = <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={HEIGHT / 2} fill={colors.primaryContainer} />;
    return (
        <View aria-hidden>
            <Svg width={WIDTH} height={HEIGHT}>
                {!icon && disc}
                <Path d={STAFF_LINES_PATH} stroke={colors.primary} strokeOpacity={0.35} strokeWidth={1.3} />
                {icon ? (
                    disc
                ) : (
                    <>
                        <Path
                            d={CLEF_PATH}
                            transform={`translate(60 ${TOP_LINE_Y + 3 * STAFF_SPACE}) scale(${STAFF_SPACE / 250})`}
                            fill={colors.primary}
                        />
                        <Rect
                            x={118}
                            y={TOP_LINE_Y + STAFF_SPACE}
                            width={14}
                            height={6.5}
                            rx={1}
                            fill={colors.primary}
                        />
                    </>
                )}
            </Svg>
            {icon && (
                <View style={[StyleSheet.absoluteFill, styles.icon]}>
                    <Icon name={icon} size={52} color="primary" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    icon: { alignItems: 'center', justifyContent: 'center' },
});
