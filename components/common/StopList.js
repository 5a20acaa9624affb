import { FlashList } from '@shopify/flash-list';

// The best stop is always on top, so the list must not follow a row that moves down.
const STAY_AT_TOP = { disabled: true };

/** A list of stops and stations, best first. */
export default function StopList(props) {
    return <FlashList maintainVisibleContentPosition={STAY_AT_TOP} {...props} />;
}
