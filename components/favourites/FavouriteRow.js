import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import FavouriteTimes from './FavouriteTimes';
import { openFavourite } from './openFavourite';
import SwipeToDelete from './SwipeToDelete';
import { favouriteLabel, moveFavourite, removeFavourite } from '../../includes/live/favourites';
import { t } from '../../includes/text';
import { SPACE } from '../../includes/theme';
import RoundButton from '../common/RoundButton';

/** What a drag or a swipe does, for a screen reader's actions and for the buttons shown while editing. */
const ACTIONS = {
    up: { icon: 'arrow-up', run: favourite => moveFavourite(favourite, -1) },
    down: { icon: 'arrow-down', run: favourite => moveFavourite(favourite, 1) },
    delete: { icon: 'delete', run: removeFavourite }
};

function FavouriteRow({ favourite, onScreen, editing, wasDrag }) {
    const label = favouriteLabel(favourite);
    const actions = Object.keys(ACTIONS).map(name => ({ name, label: t(`favourites.${name}`, { label }) }));
    const onDelete = useCallback(() => removeFavourite(favourite), [favourite]);

    return (
        <View>
            <SwipeToDelete onDelete={onDelete}>
                {wasSwipe => (
                    <FavouriteTimes
                        testID='favourite'
                        favourite={favourite}
                        onScreen={onScreen}
                        // A browser reports the end of a swipe or a drag as a click too.
                        onPress={() => wasSwipe() || wasDrag() || openFavourite(favourite)}
                        accessibilityActions={actions}
                        onAccessibilityAction={({ nativeEvent }) => ACTIONS[nativeEvent.actionName]?.run(favourite)}
                    />
                )}
            </SwipeToDelete>
            {editing && (
                <View style={styles.buttons}>
                    {actions.map(action => (
                        <RoundButton
                            key={action.name}
                            icon={ACTIONS[action.name].icon}
                            label={action.label}
                            onPress={() => ACTIONS[action.name].run(favourite)}
                        />
                    ))}
                </View>
            )}
        </View>
    );
}

export default memo(FavouriteRow);

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACE.row, paddingVertical: 4 }
});
