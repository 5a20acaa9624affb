import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Tap from './Tap';
import { RADIUS, themed, TOUCH_TARGET } from '../../includes/theme';

export default function RoundButton({ icon, label, tone, plain = false, ...props }) {
    const styles = useStyles();

    return (
        <Tap aria-label={label} style={[styles.button, !plain && styles.filled]} {...props}>
            <Icon name={icon} tone={tone} size={22} />
        </Tap>
    );
}

const useStyles = themed(colours => StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round
    },
    filled: { backgroundColor: colours.row }
}));
