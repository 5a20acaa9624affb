import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import FavouriteRow from './FavouriteRow';
import { reorderFavourites } from '../../includes/live/favourites';
import { t } from '../../includes/text';
import { SPACE } from '../../includes/theme';
import Label from '../common/Label';
import { useOnScreen } from '../common/onScreen';

// The sortable list draws every row that it is given, so it is given more only as the rider scrolls.
const ROWS_AT_A_TIME = 12;
const CLICK_AFTER_DRAG = 300;

const keyOf = favourite => favourite.id;

/** Which rows are on screen, taking them all to be of the average height, and one more each way in case they are not. */
function rowsOnScreen({ top, height, contentHeight }, count) {
    const rowHeight = contentHeight / count || Infinity;

    return { first: Math.floor(top / rowHeight) - 1, last: Math.ceil((top + height) / rowHeight) };
}

export default function FavouritesList({ list, editing }) {
    const focused = useOnScreen();
    const scroller = useAnimatedRef();
    const metrics = useRef({ top: 0, height: 0, contentHeight: 0 });
    const [first, setFirst] = useState(0);
    const [last, setLast] = useState(-1);
    const [count, setCount] = useState(ROWS_AT_A_TIME);
    const drawn = useMemo(() => list.slice(0, count), [list, count]);
    const dragEndsAt = useRef(0);
    const wasDrag = useCallback(() => Date.now() < dragEndsAt.current, []);

    function measure(changes) {
        const { top, height, contentHeight } = Object.assign(metrics.current, changes);
        const rows = rowsOnScreen(metrics.current, drawn.length);
        setFirst(rows.first);
        setLast(rows.last);
        if (contentHeight > 0 && contentHeight - top < height * 1.5 && count < list.length) setCount(count + ROWS_AT_A_TIME);
    }

    function onDragEnd({ data }) {
        dragEndsAt.current = Date.now() + CLICK_AFTER_DRAG;
        reorderFavourites([...data, ...list.slice(count)].map(keyOf));
    }

    const renderItem = useCallback(
        ({ item, index }) => (
            <FavouriteRow
                favourite={item}
                onScreen={focused && index >= first && index <= last}
                editing={editing}
                wasDrag={wasDrag}
            />
        ),
        [focused, first, last, editing, wasDrag]
    );

    return (
        <GestureHandlerRootView>
            <Animated.ScrollView
                ref={scroller}
                scrollEventThrottle={100}
                onScroll={({ nativeEvent }) => measure({ top: nativeEvent.contentOffset.y })}
                onLayout={({ nativeEvent }) => measure({ height: nativeEvent.layout.height })}
                onContentSizeChange={(width, contentHeight) => measure({ contentHeight })}
                contentContainerStyle={styles.content}
            >
                <Sortable.Grid
                    data={drawn}
                    keyExtractor={keyOf}
                    renderItem={renderItem}
                    rowGap={SPACE.row}
                    scrollableRef={scroller}
                    activeItemScale={1.02}
                    activeItemShadowOpacity={0}
                    itemEntering={null}
                    itemExiting={null}
                    overDrag='vertical'
                    onDragStart={() => {
                        dragEndsAt.current = Infinity;
                    }}
                    onDragEnd={onDragEnd}
                />
                <Label kind='small' tone='muted' style={styles.hint}>{t('favourites.hint')}</Label>
            </Animated.ScrollView>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACE.block },
    hint: { padding: SPACE.card, textAlign: 'center' }
});
