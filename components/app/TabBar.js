import { StyleSheet, View } from 'react-native';

import { t } from '../../includes/text';
import { RADIUS, themed } from '../../includes/theme';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';

const ICONS = { Nearby: 'bus-marker', Map: 'map', Favourites: 'star' };

/** Material 3's navigation bar, which grows with the rider's text size. */
export default function TabBar({ state, navigation, insets }) {
    const styles = useStyles();

    return (
        <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map(({ name }, index) => {
                const selected = index === state.index;

                return (
                    <Tap
                        key={name}
                        role='tab'
                        aria-selected={selected}
                        onPress={() => navigation.navigate(name)}
                        style={styles.tab}
                    >
                        <View style={[styles.icon, selected && styles.selected]}>
                            <Icon name={ICONS[name]} tone={selected ? 'accent' : 'muted'} />
                        </View>
                        <Label kind='tag' tone={selected ? 'text' : 'muted'} maxFontSizeMultiplier={1.5}>
                            {t(`tabs.${name}`)}
                        </Label>
                    </Tap>
                );
            })}
        </View>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    bar: {
        flexDirection: 'row',
        justifyContent: 'center',
        borderTopWidth: 1,
        borderColor: colours.row,
        backgroundColor: colours.card
    },
    tab: { flexGrow: 1, flexBasis: 'auto', minWidth: 80, maxWidth: 180, alignItems: 'center', gap: 2, paddingVertical: 6 },
    icon: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: RADIUS.round },
    selected: { backgroundColor: colours.accentFill }
}));
