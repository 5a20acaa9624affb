import MaskedView from '@react-native-masked-view/masked-view';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import Label from './Label';
import { NATIVE_DRIVER, useMotion } from './motion';
import { themed } from '../../includes/theme';

const SWEEP = 1200;

/** Words with a light passing through them, for something that is still being found. */
export default function Shimmer({ label }) {
    const styles = useStyles();
    const moving = useMotion();
    const [sweep] = useState(() => new Animated.Value(0));

    useEffect(() => {
        if (!moving) return undefined;
        const loop = Animated.loop(Animated.timing(sweep, { toValue: 1, duration: SWEEP, useNativeDriver: NATIVE_DRIVER }));
        loop.start();

        return () => loop.stop();
    }, [moving, sweep]);

    const words = <Label kind='strong' tone='muted'>{label}</Label>;
    const translateX = sweep.interpolate({ inputRange: [0, 1], outputRange: [-30, 130] });

    return (
        <View accessible role='progressbar' aria-label={label}>
            <MaskedView maskElement={words}>
                <View style={styles.ink}>{words}</View>
                <Animated.View style={[styles.light, { transform: [{ translateX }] }]} />
            </MaskedView>
        </View>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    ink: { backgroundColor: colours.muted },
    light: { position: 'absolute', top: 0, bottom: 0, width: 24, opacity: 0.7, backgroundColor: colours.background }
}));
