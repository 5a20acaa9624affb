import { useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import Rail, { RAIL_WIDTH } from './Rail';
import { t } from '../../includes/text';
import { joinSpoken } from '../../includes/text/phrases';
import { SPACE, themed, TOUCH_TARGET } from '../../includes/theme';
import Icon from '../common/Icon';
import Label from '../common/Label';
import LevelPill from '../common/LevelPill';
import { NATIVE_DRIVER, useMotion } from '../common/motion';

const BADGE = 28;
// How far the badge travels from one end of its hop to the other.
const TRAVEL = 24;
const GLIDE = 900;

/** A bus on the hop before its next stop. `place` is 0 for the first of the row's buses. */
export default function BusMarker({ bus: { nextIndex, fraction, stopsAway }, serviceNo, slot, place, chosen, live, ref }) {
    const styles = useStyles();
    const moving = useMotion();
    const along = nextIndex + fraction;
    const [shown] = useState(() => new Animated.Value(along));
    const target = useRef(along);

    useEffect(() => {
        // A glide to where the bus already is would still draw every frame.
        if (target.current === along) return;
        target.current = along;
        Animated.timing(shown, { toValue: along, duration: moving ? GLIDE : 0, useNativeDriver: NATIVE_DRIVER }).start();
    }, [along, moving, shown]);

    // A bus that has passed a stop glides in from above it.
    const translateY = shown.interpolate({
        inputRange: [nextIndex - 1, nextIndex, nextIndex + 1],
        outputRange: [-TOUCH_TARGET - TRAVEL / 2, -TRAVEL / 2, TRAVEL / 2],
        extrapolate: 'clamp'
    });
    const away = t('stopsAway', { count: stopsAway });
    const name = t('route.bus', { place: t('route.places')[place], serviceNo });

    return (
        <View
            ref={ref}
            testID='bus-marker'
            accessible
            role='img'
            aria-label={joinSpoken(name, away, slot.load && t(`spoken.load.${slot.load}`), !live && t('spoken.notLive'))}
            style={styles.hop}
        >
            <Rail />
            <Animated.View style={[styles.marker, { transform: [{ translateY }] }]}>
                <View style={[styles.badge, chosen && styles.chosen, !live && styles.stale]}>
                    <Icon name='bus' size={17} tone={chosen || !live ? 'card' : 'text'} />
                </View>
                <View style={styles.words}>
                    <Label kind={chosen ? 'section' : 'strong'} tone={live ? 'text' : 'offline'}>{away}</Label>
                    {slot.load && <LevelPill level={slot.load} label={t(`load.${slot.load}`)} live={live} />}
                    <Label kind='small' tone='muted'>{name}</Label>
                </View>
            </Animated.View>
        </View>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    hop: { zIndex: 1, paddingVertical: TRAVEL / 2 - 2 },
    marker: { flexDirection: 'row', alignItems: 'center' },
    badge: {
        width: BADGE,
        height: BADGE,
        alignItems: 'center',
        justifyContent: 'center',
        marginHorizontal: (RAIL_WIDTH - BADGE) / 2,
        borderRadius: 9,
        borderWidth: 2,
        borderColor: colours.text,
        backgroundColor: colours.card
    },
    chosen: { backgroundColor: colours.text },
    stale: { borderColor: colours.offline, backgroundColor: colours.offline },
    words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.row }
}));
