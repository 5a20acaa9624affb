import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, themed } from '../../includes/theme';

export default function Card({ style, ...props }) {
    return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themed(colours => StyleSheet.create({
    card: {
        gap: SPACE.row,
        padding: SPACE.card,
        borderRadius: RADIUS.card,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colours.outline,
        backgroundColor: colours.card
    }
}));
