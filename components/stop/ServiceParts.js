import { StyleSheet, View } from 'react-native';

import { addFavourite } from '../../includes/live/favourites';
import { t } from '../../includes/text';
import { rowNotes } from '../../includes/text/phrases';
import Label from '../common/Label';

/** Until a reply has come, a row with no times has nothing to explain. */
export const isAwaited = source => source === 'loading' || source === 'stored';

export const busFavourite = (stop, serviceNo) => ({ kind: 'service', stopCode: stop.code, serviceNo, name: stop.description });

/** The props that save a bus on a long press, and give a screen reader the same action. */
export function saveOnLongPress(stop, serviceNo) {
    const save = () => addFavourite(busFavourite(stop, serviceNo));

    return {
        onLongPress: save,
        accessibilityActions: [{ name: 'save', label: t('favourites.saveBus') }],
        onAccessibilityAction: save
    };
}

export function ServiceName({ row, live }) {
    return (
        <>
            <Label kind='heading' tone={live ? 'text' : 'offline'}>{row.serviceNo}</Label>
            {row.destination !== '' && (
                <Label kind='small' tone={live ? 'muted' : 'offline'}>{t('to', { destination: row.destination })}</Label>
            )}
        </>
    );
}

/** In place of a row's times: why it has none. */
export function ServiceNote({ row }) {
    const [note, detail] = rowNotes(row);

    return (
        <View style={styles.note}>
            <Label kind='strong' tone='muted'>{note}</Label>
            {detail && <Label kind='small' tone='muted'>{detail}</Label>}
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexGrow: 1, flexShrink: 1, flexBasis: 210, alignItems: 'center', justifyContent: 'center' }
});
