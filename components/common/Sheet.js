import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE, themed } from '../../includes/theme';

const FULL_HEIGHT = ['100%'];

const backdrop = props => <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;

/** A sheet over the screen before it, closed by dragging its handle down. Its content does its own scrolling. */
export default function Sheet({ onClose, children }) {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();

    return (
        <GestureHandlerRootView>
            <BottomSheet
                snapPoints={FULL_HEIGHT}
                topInset={top + SPACE.card}
                enableDynamicSizing={false}
                enableContentPanningGesture={false}
                enablePanDownToClose
                // Otherwise VoiceOver reads the whole sheet as one item.
                accessible={false}
                backdropComponent={backdrop}
                backgroundStyle={styles.background}
                handleStyle={styles.handle}
                handleIndicatorStyle={styles.grip}
                onClose={onClose}
            >
                <View style={[styles.content, { paddingBottom: bottom }]}>{children}</View>
            </BottomSheet>
        </GestureHandlerRootView>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    background: { borderRadius: RADIUS.card, backgroundColor: colours.card },
    handle: { paddingVertical: SPACE.card },
    grip: { width: 36, backgroundColor: colours.outline },
    content: { flex: 1 }
}));
