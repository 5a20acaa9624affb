import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { t } from '../../includes/text';
import Message from '../common/Message';
import Page from '../common/Page';

function Broken({ resetErrorBoundary }) {
    return (
        <Page title={t('broken.title')}>
            <Message body={t('broken.body')} action={t('retry')} onAction={resetErrorBoundary} />
        </Page>
    );
}

/** Keeps a screen's errors to itself, and a covered screen out of a browser keyboard's reach. */
export default function ScreenShell({ children }) {
    return (
        <View inert={!useIsFocused()} style={styles.fill}>
            <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 }
});
