import { useCallback, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useAlertedBuses, useFollowedBus, useServicePoll } from '../../includes/live/buses';
import { SPACE } from '../../includes/theme';
import { deferred } from '../app/deferred';
import { useGradual } from '../common/useGradual';
import RouteView from '../route/RouteView';
import ServiceRow, { SERVICE_ROW_HEIGHT } from './ServiceRow';
import { useReveal } from './useReveal';

const AlertSetup = deferred('AlertSetup');

const NONE = [];
const ROWS_ON_SCREEN = 6;

const Spacer = ({ rows }) => rows > 0 && <View style={{ height: rows * (SERVICE_ROW_HEIGHT + SPACE.row) }} />;

/** The Stop card's rows, one of which may have its route open beneath it. */
export default function ServiceList({ stop, view: { rows, source }, firstOpen, refresh }) {
    const [open, setOpen] = useState(firstOpen ? { key: firstOpen } : null);
    const [bell, setBell] = useState(null);
    const alerted = useAlertedBuses(stop.code);
    const { row: openService, poll } = useServicePoll(stop.code, open?.key);
    const followed = useFollowedBus(open, poll);
    const openRow = rows.find(row => row.key === open?.key);
    // With no bus picked, or once it has left, the route is that of the next bus.
    const chosen = (openRow?.slots.find(slot => slot.index === followed) ?? openRow?.slots[0])?.index ?? -1;

    const scroller = useRef(null);
    const reveal = useReveal(scroller, open);

    // Drawing starts at the row that the rider came for, and spreads from there.
    const anchor = Math.max(0, rows.findIndex(row => row.key === firstOpen));
    const firstCount = firstOpen ? 1 : ROWS_ON_SCREEN;
    const count = useGradual(rows.length + 1, firstCount, ROWS_ON_SCREEN / 2);
    const from = Math.max(0, anchor - (count - firstCount));
    const to = anchor + count;

    // A tap on the open row, or on its chosen bus, closes it.
    const onToggle = useCallback((key, index) => setOpen({ key, index }), []);
    const onToggleOpen = useCallback(
        (key, index) => setOpen(index === undefined || index === chosen ? null : { key, index }), [chosen]
    );
    const onBell = useCallback((key, index) => setBell({ key, index }), []);

    return (
        <>
            <ScrollView
                ref={scroller}
                refreshControl={<RefreshControl {...refresh} />}
                contentContainerStyle={styles.list}
                {...reveal.scrollProps}
            >
                <Spacer rows={from} />
                {rows.slice(from, to).map(row => (
                    <View key={row.key} ref={row === openRow ? reveal.rowRef : null} collapsable={false} style={styles.service}>
                        <ServiceRow
                            stop={stop}
                            row={row}
                            source={source}
                            open={row === openRow}
                            chosen={row === openRow ? chosen : -1}
                            alerted={alerted[row.key] ?? NONE}
                            onToggle={row === openRow ? onToggleOpen : onToggle}
                            onBell={onBell}
                        />
                        {row === openRow && (
                            <RouteView
                                stop={stop}
                                row={row}
                                service={openService}
                                poll={poll}
                                chosen={chosen}
                                live={source === 'live'}
                                reveal={reveal}
                            />
                        )}
                    </View>
                ))}
                <Spacer rows={rows.length - to} />
            </ScrollView>
            {bell && <AlertSetup stop={stop} pick={bell} rows={rows} live={source === 'live'} onClose={() => setBell(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACE.block, paddingBottom: SPACE.card },
    service: { marginBottom: SPACE.row }
});
