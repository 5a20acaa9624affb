import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useOnScreen } from './onScreen';
import { RADIUS, SPACE, themed, WIDTH } from '../../includes/theme';

/** In a browser a sheet is closed with Back, Escape or a click beside it, so it needs none of the drag code. */
export default function Sheet({ onClose, children }) {
    const styles = useStyles();
    const onTop = useOnScreen();

    useEffect(() => {
        if (!onTop) return undefined;
        // A dialog above the sheet takes Escape for itself.
        const onKey = ({ key }) => key === 'Escape' && !document.querySelector('[aria-modal]') && onClose();
        document.addEventListener('keydown', onKey);

        return () => document.removeEventListener('keydown', onKey);
    }, [onTop, onClose]);

    return (
        <View style={styles.scrim}>
            <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            <View style={styles.panel}>{children}</View>
        </View>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', paddingTop: 28, backgroundColor: colours.scrim },
    panel: {
        flex: 1,
        width: '100%',
        maxWidth: WIDTH.page,
        paddingTop: SPACE.card,
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
        backgroundColor: colours.card
    }
}));
