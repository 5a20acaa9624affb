/** A browser's or expo-location's position as `{lat, lon, accuracy, at}`. */
export const toFix = ({ coords, timestamp }) => ({
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: coords.accuracy ?? null,
    // Satellite time can be ahead of the phone's clock, and such a fix would never grow old.
    at: Math.min(timestamp, Date.now())
});
