import { StyleSheet, Text, View } from 'react-native';

/** A station's codes, each on its line's colour. */
export default function LineChips({ platforms }) {
    return (
        <View style={styles.chips}>
            {platforms.map(({ code, colour, textColour }) => (
                <Text key={code} style={[styles.chip, { backgroundColor: colour, color: textColour }]}>{code}</Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
    chip: {
        overflow: 'hidden',
        minWidth: 44,
        textAlign: 'center',
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: 7,
        fontSize: 12,
        fontWeight: '800'
    }
});
