import { StyleSheet, View } from 'react-native';

import { themed } from '../../includes/theme';

/** The room that a row leaves at its left for the line. */
export const RAIL_WIDTH = 40;

/** A row's piece of the line that joins the stops. */
export default function Rail({ first = false, last = false, faint = false }) {
    const styles = useStyles();

    return <View style={[styles.line, first && styles.first, last && styles.last, faint && styles.faint]} />;
}

const useStyles = themed(colours => StyleSheet.create({
    line: { position: 'absolute', top: 0, bottom: 0, left: RAIL_WIDTH / 2 - 2, width: 4, backgroundColor: colours.outline },
    first: { top: '50%' },
    last: { bottom: '50%' },
    faint: { opacity: 0.3 }
}));
