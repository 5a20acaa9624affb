import { Platform } from 'react-native';

/**
 * Styles for a view that overlaps nothing. A phone flattens such views by itself. react-native-web gives each a layer,
 * and with a thousand of those every frame and every tap is slow.
 */
export const FLAT = Platform.select({ web: { position: 'static', zIndex: 'auto' } });
