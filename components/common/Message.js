import { StyleSheet, View } from 'react-native';

import Label from './Label';
import MainButton from './MainButton';
import { SPACE } from '../../includes/theme';

/** An empty, waiting or failed state, and what to do next. */
export default function Message({ title, body, action, onAction, children }) {
    return (
        <View style={styles.message}>
            {Boolean(title) && <Label kind='heading' style={styles.text}>{title}</Label>}
            {Boolean(body) && <Label tone='muted' style={styles.text}>{body}</Label>}
            {children}
            {Boolean(action) && <MainButton label={action} onPress={onAction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    message: { alignItems: 'center', gap: SPACE.block, paddingHorizontal: SPACE.card, paddingVertical: 28 },
    text: { textAlign: 'center' }
});
