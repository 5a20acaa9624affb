import { StyleSheet } from 'react-native';

import Label from './Label';
import { useMotion } from './motion';

/** masked-view masks nothing in a browser, so here the words pulse, which also costs the page no script. */
export default function Shimmer({ label }) {
    return <Label role='progressbar' aria-label={label} kind='strong' style={useMotion() && styles.pulse}>{label}</Label>;
}

const styles = StyleSheet.create({
    pulse: {
        animationKeyframes: { '50%': { opacity: 0.65 } },
        animationDuration: '1200ms',
        animationIterationCount: 'infinite'
    }
});
