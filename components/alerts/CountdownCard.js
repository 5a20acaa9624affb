import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCountdown } from './useCountdown';
import { cancelAlert } from '../../includes/live/alerts';
import { useAtNow } from '../../includes/live/clock';
import { isDue } from '../../includes/rules/alerts/states';
import { clockTime } from '../../includes/rules/time';
import { t } from '../../includes/text';
import { joinDetails } from '../../includes/text/phrases';
import { SPACE, themed } from '../../includes/theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Label from '../common/Label';
import LevelPill from '../common/LevelPill';
import MainButton from '../common/MainButton';
import Pill, { Pills } from '../common/Pill';

/** How much of the wait since the alert was set has passed. */
function Progress({ alert: { createdAt, targetArrival, gone } }) {
    const styles = useStyles();
    const percent = useAtNow(useCallback(now => (
        gone || now >= targetArrival ? 100 : Math.max(0, Math.round(100 * (now - createdAt) / (targetArrival - createdAt)))
    ), [createdAt, targetArrival, gone]));

    return (
        <View aria-hidden style={styles.progress}>
            <View style={[styles.behind, { flex: percent }]} />
            <Icon name='bus-side' size={28} />
            <View style={[styles.ahead, { flex: 100 - percent }]} />
            <Icon name='map-marker' tone='accent' />
        </View>
    );
}

export default function CountdownCard({ alert }) {
    const styles = useStyles();
    const { live, bus, figure, spoken } = useCountdown(alert);

    return (
        <Card style={styles.card}>
            <Pills style={styles.centred}>
                {!live && <Pill tone='offline' label={t('countdown.lastKnown')} />}
                {live && !alert.monitored && <Pill tone='offline' label={t('scheduled')} />}
                {live && alert.monitored && !alert.sample && <Pill tone='green' label={t('source.live')} />}
                {alert.sample && <Pill tone='amber' label={t('sampleData')} />}
            </Pills>
            <Label kind='section' style={styles.text}>{bus}</Label>
            <Label tone='muted' style={styles.text}>{alert.stopName}</Label>
            <Label
                kind='hero'
                tone={live ? 'text' : 'offline'}
                aria-label={spoken}
                role='timer'
                maxFontSizeMultiplier={1.2}
                style={[styles.text, !alert.monitored && styles.scheduled]}
            >
                {figure}
            </Label>
            <Pills style={styles.centred}>
                <Pill tone='offline' label={t('alerts.due', { time: clockTime(alert.targetArrival) })} />
                {alert.stopsAway !== null && <Pill tone='offline' label={t('stopsAway', { count: alert.stopsAway })} />}
                {alert.load && <LevelPill level={alert.load} label={t(`load.${alert.load}`)} live={live} />}
            </Pills>
            <Progress alert={alert} />
            <Label kind='small' tone='muted' style={styles.text}>
                {joinDetails(
                    isDue(alert) ? t('countdown.sent') : t('countdown.lead', { count: alert.leadMin }),
                    t('alerts.asOf', { time: clockTime(alert.seenAt) })
                )}
            </Label>
            <MainButton
                quiet
                label={t('bell.cancel')}
                aria-label={t('countdown.cancelFor', { serviceNo: alert.serviceNo })}
                onPress={() => cancelAlert(alert.id)}
            />
        </Card>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    card: { gap: 6 },
    centred: { justifyContent: 'center' },
    text: { textAlign: 'center' },
    scheduled: { fontStyle: 'italic' },
    progress: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: SPACE.row },
    behind: { height: 4, borderRadius: 2, backgroundColor: colours.text },
    ahead: { height: 4, borderRadius: 2, backgroundColor: colours.row }
}));
