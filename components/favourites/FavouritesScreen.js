import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FavouritesList from './FavouritesList';
import FavouriteTimes from './FavouriteTimes';
import { openFavourite } from './openFavourite';
import { useFavourites } from '../../includes/live/favourites';
import { t } from '../../includes/text';
import { SPACE } from '../../includes/theme';
import MainButton from '../common/MainButton';
import Message from '../common/Message';
import Page from '../common/Page';
import { useAfterFirstFrame } from '../common/useAfterFirstFrame';
import { useGradual } from '../common/useGradual';
import { StorageBanner } from '../nearby/NearbyNotices';
import BesideStopCard from '../stop/BesideStopCard';

const ROWS_AT_FIRST = 2;
const ROWS_ON_SCREEN = 6;

/** The first frames' rows. Setting up the dragging takes longer than a tab should take to open. */
function StillList({ list }) {
    return (
        <View style={styles.still}>
            {list.map(favourite => (
                <FavouriteTimes
                    key={favourite.id}
                    favourite={favourite}
                    onScreen={false}
                    onPress={() => openFavourite(favourite)}
                />
            ))}
        </View>
    );
}

export default function FavouritesScreen() {
    const list = useFavourites(favourites => favourites.list);
    const [editing, setEditing] = useState(false);
    const count = useGradual(ROWS_ON_SCREEN, ROWS_AT_FIRST, ROWS_ON_SCREEN - ROWS_AT_FIRST);
    const sortable = useAfterFirstFrame(count === ROWS_ON_SCREEN);
    const edit = list.length > 0 && (
        <MainButton quiet label={t(editing ? 'favourites.done' : 'favourites.edit')} onPress={() => setEditing(!editing)} />
    );

    return (
        <Page tab wide showsData title={t('tabs.Favourites')} actions={edit}>
            <BesideStopCard>
                <StorageBanner />
                {list.length === 0 && <Message body={t('favourites.empty')} />}
                {list.length > 0 && (sortable
                    ? <FavouritesList list={list} editing={editing} />
                    : <StillList list={list.slice(0, count)} />)}
            </BesideStopCard>
        </Page>
    );
}

const styles = StyleSheet.create({
    still: { flex: 1, gap: SPACE.row, overflow: 'hidden', paddingHorizontal: SPACE.block }
});
