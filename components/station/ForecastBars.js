import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { clockTime } from '../../includes/rules/time';
import { t } from '../../includes/text';
import { joinSpoken } from '../../includes/text/phrases';
import { useColours } from '../../includes/theme';
import { LEVELS } from '../common/LevelMark';
import LevelPill from '../common/LevelPill';
import { Pills } from '../common/Pill';

const HEIGHT = 76;
const AXIS = 20;
const BAR_HEIGHT = { low: 22, moderate: 44, high: 66, na: 3 };
const WIDEST_SLOT = 44;
const TIME_WIDTH = 44;

/** The forecast as one bar for each half hour, with the quietest framed. */
export default function ForecastBars({ slots, quietest }) {
    const colours = useColours();
    const [width, setWidth] = useState(0);
    const step = Math.min(WIDEST_SLOT, width / slots.length);
    const timeEvery = Math.ceil(TIME_WIDTH / step);
    const changes = slots.filter((slot, index) => slot.level !== slots[index - 1]?.level);
    const spoken = joinSpoken(
        t('station.forecast'),
        ...changes.map(slot => `${clockTime(slot.start)} ${t(`station.level.${slot.level}`)}`)
    );

    return (
        <>
            <View
                accessible
                role='img'
                aria-label={spoken}
                style={{ height: HEIGHT + AXIS }}
                onLayout={event => setWidth(event.nativeEvent.layout.width)}
            >
                {width > 0 && (
                    <Svg width={width} height={HEIGHT + AXIS}>
                        {slots.map(({ start, level }, index) => (
                            <G key={start} x={index * step}>
                                {start === quietest?.start && (
                                    <Rect
                                        testID='quietest-slot'
                                        x={1}
                                        y={1}
                                        width={step - 2}
                                        height={HEIGHT}
                                        rx={4}
                                        fill={colours.greenFill}
                                        stroke={colours.text}
                                        strokeWidth={2}
                                    />
                                )}
                                <Rect
                                    testID='forecast-slot'
                                    x={step * 0.18}
                                    y={HEIGHT - BAR_HEIGHT[level]}
                                    width={step * 0.64}
                                    height={BAR_HEIGHT[level]}
                                    rx={2.5}
                                    fill={colours[LEVELS[level]?.tone ?? 'outline']}
                                />
                                {index % timeEvery === 0 && index * step + TIME_WIDTH * 0.75 <= width && (
                                    <Text y={HEIGHT + AXIS - 3} fontSize={11} fontFamily='sans-serif' fill={colours.muted}>
                                        {clockTime(start)}
                                    </Text>
                                )}
                            </G>
                        ))}
                    </Svg>
                )}
            </View>
            <Pills aria-hidden>
                {['low', 'moderate', 'high']
                    .filter(level => slots.some(slot => slot.level === level))
                    .map(level => (
                        <LevelPill key={level} level={level} label={t(`station.level.${level}`)} />
                    ))}
            </Pills>
        </>
    );
}
