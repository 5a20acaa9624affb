import { ScrollView, StyleSheet, View } from 'react-native';

import { requestLocation } from '../../includes/live/location';
import { t } from '../../includes/text';
import { RADIUS, SPACE, themed } from '../../includes/theme';
import Icon from '../common/Icon';
import Label from '../common/Label';
import MainButton from '../common/MainButton';
import Page from '../common/Page';

/** Says why the app wants the rider's location, before the phone asks. The stops download while it is read. */
export default function Welcome({ onSkip }) {
    const styles = useStyles();

    return (
        <Page tab title={t('appName')}>
            <ScrollView contentContainerStyle={styles.body}>
                <View style={styles.words}>
                    <View style={styles.mark}><Icon name='bus-marker' size={64} tone='accent' /></View>
                    <Label kind='title' style={styles.centred}>{t('welcome.title')}</Label>
                    <Label tone='muted' style={styles.centred}>{t('welcome.why')}</Label>
                </View>
                <MainButton label={t('welcome.allow')} onPress={requestLocation} />
                <MainButton quiet label={t('welcome.skip')} onPress={onSkip} />
            </ScrollView>
        </Page>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    body: { flexGrow: 1, gap: SPACE.block, padding: SPACE.card },
    words: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.card, padding: SPACE.card },
    mark: { padding: 28, borderRadius: RADIUS.card * 1.5, backgroundColor: colours.accentFill },
    centred: { textAlign: 'center' }
}));
