import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import CrowdNow from './CrowdNow';
import ForecastBars from './ForecastBars';
import { useAtNow } from '../../includes/live/clock';
import { useCrowd } from '../../includes/live/crowd';
import { forecastAhead } from '../../includes/rules/crowd';
import { findStation } from '../../includes/rules/stations';
import { clockTime } from '../../includes/rules/time';
import { t } from '../../includes/text';
import { openSearch } from '../app/actions';
import Card from '../common/Card';
import Label from '../common/Label';
import LineChips from '../common/LineChips';
import Message from '../common/Message';
import { useOnScreen } from '../common/onScreen';
import Page, { PageScroll } from '../common/Page';
import { Pills } from '../common/Pill';
import StarButton from '../common/StarButton';

function summaryOf({ slots, quietest, allQuiet }, forecast) {
    if (allQuiet) return t('station.allQuiet');
    if (quietest) return t('station.quietest', { from: clockTime(quietest.start), to: clockTime(quietest.end) });
    if (!forecast) return t('loading');

    return t(forecast.failure && slots.length === 0 ? 'station.failed' : 'station.noForecast');
}

function Line({ platform }) {
    const onScreen = useOnScreen();
    const forecast = useCrowd('forecast', platform.trainLine, onScreen);
    const ahead = useAtNow(useCallback(now => forecastAhead(forecast?.readings ?? [], platform.code, now), [forecast, platform]));

    return (
        <Card>
            <Pills>
                <LineChips platforms={[platform]} />
                <Label role='heading' kind='section' style={styles.grow}>{platform.lineName}</Label>
            </Pills>
            <Pills>
                <Label tone='muted' style={styles.grow}>{t('station.now')}</Label>
                <CrowdNow platform={platform} onScreen={onScreen} />
            </Pills>
            <Label kind='strong'>{summaryOf(ahead, forecast)}</Label>
            {ahead.slots.length > 0 && <ForecastBars {...ahead} />}
        </Card>
    );
}

export default function StationScreen({ route: { params } }) {
    const station = findStation(params.code);
    if (!station) {
        return (
            <Page title={t('search.station')}>
                <Message body={t('station.unknown')} action={t('search.title')} onAction={openSearch} />
            </Page>
        );
    }

    const favourite = { kind: 'station', stationCode: station.codes[0], name: station.name };

    return (
        <Page showsData title={station.name} actions={<StarButton favourite={favourite} label={t('station.save')} />}>
            <PageScroll>{station.platforms.map(platform => <Line key={platform.code} platform={platform} />)}</PageScroll>
        </Page>
    );
}

const styles = StyleSheet.create({
    grow: { flexGrow: 1, flexShrink: 1 }
});
