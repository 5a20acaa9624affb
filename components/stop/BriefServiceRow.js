import { memo } from 'react';
import { View } from 'react-native';

import Departure, { Columns } from './Departure';
import { isAwaited, saveOnLongPress, ServiceName, ServiceNote } from './ServiceParts';
import { t } from '../../includes/text';
import { spokenBus, spokenRow } from '../../includes/text/phrases';
import { openStop } from '../app/actions';
import FilledRow, { useRowStyles } from '../common/FilledRow';

/** A service and its three buses, for a glance. A tap opens its route in the Stop card. */
function BriefServiceRow({ stop, row, source }) {
    const styles = useRowStyles();
    const live = source === 'live';
    const awaited = row.slots.length === 0 && isAwaited(source);

    return (
        <FilledRow
            testID='service-row'
            greyed={!live}
            aria-label={awaited ? spokenBus(row) : spokenRow(row, live)}
            accessibilityHint={t('route.open')}
            onPress={() => openStop(stop.code, row.key)}
            {...saveOnLongPress(stop, row.serviceNo)}
        >
            <View style={styles.name}><ServiceName row={row} live={live} /></View>
            {row.slots.length > 0 || awaited
                ? <Columns slots={row.slots}>{slot => <View testID='departure'><Departure slot={slot} live={live} /></View>}</Columns>
                : <ServiceNote row={row} />}
        </FilledRow>
    );
}

export default memo(BriefServiceRow);
