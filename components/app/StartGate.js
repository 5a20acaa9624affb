import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred } from './deferred';
import { useSource } from '../../includes/live/arrivals';
import { useConnection } from '../../includes/live/connection';
import { useLaunch } from '../../includes/live/launch';
import { useNotices } from '../../includes/live/notices';
import { t } from '../../includes/text';
import Message from '../common/Message';

const KeyScreen = deferred('KeyScreen');
const WAIT_FOR_REPLY = 100;

/** Shows the app, or the one thing that stands in its way. */
export default function StartGate({ children }) {
    const ready = useLaunch(launch => launch.ready);
    const replied = useSource(({ source }) => source !== null);
    const [waited, setWaited] = useState(false);
    const needsKey = useConnection(connection => connection.needsKey);
    const inOtherTab = useNotices(notices => notices.storage === 'otherTab');

    // The first reply is often about to come, and drawing stored times just before it would hold up the live ones.
    useEffect(() => {
        const timer = setTimeout(() => setWaited(true), WAIT_FOR_REPLY);

        return () => clearTimeout(timer);
    }, []);

    if (!ready || !(waited || replied)) return null;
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
