import { StyleSheet, View } from 'react-native';

import { themed } from '../../includes/theme';

export const RAIL_WIDTH = 40;

/** A row's piece of the line that joins the stops, with whatever sits on it. */
export default function Rail({ first = false, last = false, faint = false, children }) {
    const styles = useStyles();

    return (
        <View style={styles.rail}>
            <View style={[styles.line, first && styles.first, last && styles.last, faint && styles.faint]} />
            {children}
        </View>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    rail: { width: RAIL_WIDTH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    line: { position: 'absolute', top: 0, bottom: 0, left: RAIL_WIDTH / 2 - 2, width: 4, backgroundColor: colours.outline },
    first: { top: '50%' },
    last: { bottom: '50%' },
    faint: { opacity: 0.3 }
}));
