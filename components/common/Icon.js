import { createElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAT } from './flat';
import { useColours } from '../../includes/theme';
import { useDeferred } from '../app/deferred';

/** A Material Design icon. Its room is kept while the font loads, so no time waits for it or moves. */
function Icon({ name, size = 24, tone = 'text' }) {
    const Glyph = useDeferred('Glyph');
    const color = useColours()[tone];
    const box = [styles.flat, { width: size, height: size }];

    return Glyph ? createElement(Glyph, { name, size, color, 'style': box, 'aria-hidden': true }) : <View style={box} />;
}

export default memo(Icon);

const styles = StyleSheet.create({
    flat: { ...FLAT }
});
