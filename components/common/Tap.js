import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed, and shows that it was. */
export default function Tap({ style, ...props }) {
    return <Pressable role='button' style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 }
});
