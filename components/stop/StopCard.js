import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import ServiceList from './ServiceList';
import { SourcePills, StopNotes } from './StopStatus';
import { useServicesView, useStopServices } from '../../includes/live/stopView';
import { useStop, useTables } from '../../includes/live/tables';
import { t } from '../../includes/text';
import { joinDetails } from '../../includes/text/phrases';
import { SPACE } from '../../includes/theme';
import Label from '../common/Label';
import { Pills } from '../common/Pill';
import RoundButton from '../common/RoundButton';
import SamplePill from '../common/SamplePill';
import StarButton from '../common/StarButton';
import { useRefresh } from '../common/useRefresh';

/** Every bus at a stop. It is a sheet on a phone and a pane on a tablet. `service` is the key of a row to open. */
export default function StopCard({ stopCode, service, onScreen, onClose }) {
    const listed = useStop(stopCode);
    const hasStops = useTables(tables => tables.stops.length > 0);
    const services = useStopServices(stopCode, onScreen);
    const view = useServicesView(services);
    const refresh = useRefresh();
    // A link can come before the table of stops, and a new stop can have buses before the table has it.
    const stop = useMemo(() => listed ?? { code: stopCode, description: t('stop.code', { code: stopCode }) }, [listed, stopCode]);

    return (
        <View testID='stop-card' style={styles.card}>
            <View style={styles.header}>
                <View style={styles.line}>
                    <Label role='heading' kind='title' maxFontSizeMultiplier={1.3} style={styles.title}>{stop.description}</Label>
                    <StarButton favourite={{ kind: 'stop', stopCode, name: stop.description }} label={t('stop.save')} />
                    <RoundButton icon='refresh' label={t('refresh')} aria-busy={refresh.refreshing} onPress={refresh.onRefresh} />
                    {onClose && <RoundButton icon='close' label={t('close')} onPress={onClose} />}
                </View>
                <Pills style={styles.about}>
                    <Label tone='muted' maxFontSizeMultiplier={1.4} style={styles.words}>
                        {listed ? joinDetails(stop.code, stop.roadName) : hasStops && t('stop.unknown')}
                    </Label>
                    <SourcePills view={view} />
                    {onClose && <SamplePill />}
                </Pills>
                <StopNotes view={view} />
            </View>
            <ServiceList stop={stop} services={services} view={view} firstOpen={service} refresh={refresh} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1 },
    header: { gap: 4, paddingHorizontal: SPACE.card, paddingBottom: SPACE.row },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flex: 1 },
    about: { minHeight: 24 },
    words: { flexShrink: 1 }
});
