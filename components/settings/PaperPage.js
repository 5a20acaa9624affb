import { useContext, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
// Paper's Babel plugin cannot find these, and would bundle and run all of Paper for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

import { SchemeContext } from '../../includes/theme';
import { paperTheme } from '../../includes/theme/libraryThemes';
import Page, { PageScroll } from '../common/Page';

/** A page of cards that may hold Paper's controls, in the app's colours. */
export default function PaperPage({ children, ...props }) {
    const scheme = useContext(SchemeContext);
    const theme = useMemo(() => paperTheme(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme, scheme), [scheme]);

    return (
        <ThemeProvider theme={theme}>
            <KeyboardAvoidingView behavior='padding' style={styles.fill}>
                <Page {...props}><PageScroll>{children}</PageScroll></Page>
            </KeyboardAvoidingView>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 }
});
