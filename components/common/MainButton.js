import { StyleSheet } from 'react-native';

import Label from './Label';
import Tap from './Tap';
import { RADIUS, SPACE, themed } from '../../includes/theme';

/** A button with words. `quiet` is for the lesser of two. */
export default function MainButton({ label, quiet = false, style, ...props }) {
    const styles = useStyles();

    return (
        <Tap style={[styles.button, quiet ? styles.quiet : styles.filled, style]} {...props}>
            <Label kind='strong' tone={quiet ? 'accent' : 'onAccent'} style={styles.label}>{label}</Label>
        </Tap>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: SPACE.card, borderRadius: RADIUS.round },
    filled: { backgroundColor: colours.accent },
    quiet: { borderWidth: 1, borderColor: colours.outline },
    label: { textAlign: 'center' }
}));
