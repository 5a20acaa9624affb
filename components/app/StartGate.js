import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred } from './deferred';
import { useConnection } from '../../includes/live/connection';
import { useLaunch } from '../../includes/live/launch';
import { useNotices } from '../../includes/live/notices';
import { t } from '../../includes/text';
import Message from '../common/Message';

const KeyScreen = deferred('KeyScreen');

/** Shows the app, or the one thing that stands in its way. */
export default function StartGate({ children }) {
    // Drawn in a turn of its own, so a reply that came while the code was loading is in the very first frame.
    const ready = useDeferredValue(useLaunch(launch => launch.ready), false);
    const needsKey = useConnection(connection => connection.needsKey);
    const inOtherTab = useNotices(notices => notices.storage === 'otherTab');

    if (!ready) return null;
    if (inOtherTab) {
        return (
            <View style={styles.centred}>
                <Message title={t('appName')} body={t('storage.otherTab')} />
            </View>
        );
    }

    return needsKey ? <KeyScreen /> : children;
}

const styles = StyleSheet.create({
    centred: { flex: 1, justifyContent: 'center' }
});
