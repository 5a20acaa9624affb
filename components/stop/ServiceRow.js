import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFavourite } from '../../includes/live/favourites';
import { t } from '../../includes/text';
import { joinSpoken, spokenBus, spokenMinutes, spokenRow, spokenSlot } from '../../includes/text/phrases';
import { RADIUS, SPACE, themed, TOUCH_TARGET } from '../../includes/theme';
import { useRowStyles } from '../common/FilledRow';
import Icon from '../common/Icon';
import Tap from '../common/Tap';
import Departure, { Caption, Columns } from './Departure';
import { busFavourite, isAwaited, saveOnLongPress, ServiceName, ServiceNote } from './ServiceParts';

export const SERVICE_ROW_HEIGHT = 116;

const spokenDeparture = (row, slot, live) => joinSpoken(
    spokenBus(row),
    spokenSlot(slot),
    slot.busType && t(`spoken.busType.${slot.busType}`),
    slot.wheelchair && t('spoken.wheelchair'),
    !live && t('spoken.notLive')
);

/**
 * A service in the Stop card. `chosen` is the bus whose route is open, and `alerted` lists the buses with an alert,
 * both by their index in the reply.
 */
function ServiceRow({ stop, row, source, open, chosen, alerted, onToggle, onBell }) {
    const styles = useStyles();
    const rowStyles = useRowStyles();
    const saved = useIsFavourite(busFavourite(stop, row.serviceNo));
    const saving = saveOnLongPress(stop, row.serviceNo);
    const live = source === 'live';
    const awaited = row.slots.length === 0 && isAwaited(source);

    const drawBus = slot => (
        <>
            <Tap
                testID='departure'
                aria-label={spokenDeparture(row, slot, live)}
                onPress={() => onToggle(row.key, slot.index)}
                style={[styles.departure, slot.index === chosen && styles.chosen]}
                {...saving}
            >
                <Departure slot={slot} live={live} />
                <View style={styles.vehicle}>
                    {slot.wheelchair && <Icon name='wheelchair-accessibility' size={13} tone='muted' />}
                    {slot.busType && <Caption>{t(`busType.${slot.busType}`)}</Caption>}
                </View>
            </Tap>
            <Tap
                aria-label={t(alerted.includes(slot.index) ? 'bell.change' : 'bell.set', {
                    bus: spokenBus(row), minutes: spokenMinutes(slot.minutes)
                })}
                onPress={() => onBell(row.key, slot.index)}
                style={styles.bell}
            >
                {alerted.includes(slot.index)
                    ? <Icon name='bell-ring' size={22} tone='accent' />
                    : <Icon name='bell-outline' size={22} tone='muted' />}
            </Tap>
        </>
    );

    return (
        <View testID='service-row' style={[rowStyles.row, !live && rowStyles.greyed, styles.row]}>
            <Tap
                aria-label={awaited ? spokenBus(row) : spokenRow(row, live)}
                aria-expanded={open}
                accessibilityHint={t('route.open')}
                onPress={() => onToggle(row.key)}
                style={[rowStyles.name, styles.name]}
                {...saving}
            >
                <ServiceName row={row} live={live} />
                <View style={styles.marks}>
                    <Icon name={open ? 'chevron-up' : 'chevron-down'} size={22} tone='muted' />
                    {saved && <Icon name='star' size={16} tone='accent' />}
                </View>
            </Tap>
            {row.slots.length > 0 || awaited ? <Columns slots={row.slots}>{drawBus}</Columns> : (
                <Tap accessible={false} role={undefined} tabIndex={-1} onPress={() => onToggle(row.key)} style={styles.note} {...saving}>
                    <ServiceNote row={row} />
                </Tap>
            )}
        </View>
    );
}

export default memo(ServiceRow);

const useStyles = themed(colours => StyleSheet.create({
    row: { alignItems: 'stretch', paddingTop: 6, paddingBottom: 0 },
    name: { minHeight: TOUCH_TARGET, paddingTop: 4, paddingBottom: SPACE.row },
    marks: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginLeft: -4 },
    departure: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingBottom: 4, borderRadius: RADIUS.pill },
    chosen: { backgroundColor: colours.card },
    vehicle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 2, marginTop: 2 },
    bell: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    note: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 210, minHeight: TOUCH_TARGET, paddingBottom: 6 }
}));
