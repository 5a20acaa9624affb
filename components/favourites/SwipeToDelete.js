import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SPACE, themed } from '../../includes/theme';
import Icon from '../common/Icon';

const DELETES_AT = 100;
const SLOP = 12;

/** A row that is deleted by a swipe to either side. `children(wasSwipe)` can tell a tap from the end of a swipe. */
export default function SwipeToDelete({ onDelete, children }) {
    const styles = useStyles();
    const shift = useSharedValue(0);

    const swipe = useMemo(() => Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onUpdate(({ translationX }) => shift.set(translationX))
        .onEnd(({ translationX }, finished) => {
            if (finished && Math.abs(translationX) >= DELETES_AT) scheduleOnRN(onDelete);
            // It slides back in any case, since the row stays if the deletion cannot be stored.
            shift.set(withTiming(0));
        }), [shift, onDelete]);
    const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

    return (
        <GestureDetector gesture={swipe} touchAction='pan-y'>
            <View collapsable={false}>
                <View style={styles.behind}>
                    <Icon name='delete' tone='red' />
                    <Icon name='delete' tone='red' />
                </View>
                <Animated.View style={[styles.front, sliding]}>{children(() => shift.get() !== 0)}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    // A pressed row is see-through, and must not show what lies behind it.
    front: { borderRadius: RADIUS.row, backgroundColor: colours.background },
    behind: {
        position: 'absolute',
        inset: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: SPACE.card,
        borderRadius: RADIUS.row,
        backgroundColor: colours.redFill
    }
}));
