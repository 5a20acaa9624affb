import { createElement } from 'react';
import { View } from 'react-native';

import { useColours } from '../../includes/theme';
import { useDeferred } from '../app/deferred';

/** A Material Design icon. Its room is kept while the font loads, so no time waits for it or moves. */
export default function Icon({ name, size = 24, tone = 'text' }) {
    const Glyph = useDeferred('Glyph');
    const color = useColours()[tone];

    return (
        <View aria-hidden style={{ width: size, height: size }}>
            {Glyph && createElement(Glyph, { name, size, color })}
        </View>
    );
}
