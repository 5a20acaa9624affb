import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Label from './Label';
import RoundButton from './RoundButton';
import { t } from '../../includes/text';
import { RADIUS, SPACE, themed, WIDTH } from '../../includes/theme';

/** A modal panel at the foot of the screen, within a thumb's reach. */
export default function Dialog({ title, onClose, children }) {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();

    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <View style={[styles.scrim, { paddingTop: top + SPACE.card }]}>
                <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                <View style={styles.panel}>
                    <View style={styles.header}>
                        <Label role='heading' kind='title' style={styles.title}>
                            {title}
                        </Label>
                        <RoundButton icon='close' label={t('close')} onPress={onClose} />
                    </View>
                    <ScrollView contentContainerStyle={[styles.body, { paddingBottom: SPACE.card + bottom }]}>
                        {children}
                    </ScrollView>
                </View>
            </View>
        </Modal>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colours.scrim },
    panel: {
        flexShrink: 1,
        width: '100%',
        maxWidth: WIDTH.page,
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
        backgroundColor: colours.card
    },
    header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.card, paddingBottom: SPACE.row },
    title: { flex: 1 },
    body: { gap: SPACE.block, paddingHorizontal: SPACE.card }
}));
