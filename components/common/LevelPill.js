import LevelMark, { LEVELS } from './LevelMark';
import Pill from './Pill';

/** A load or a crowd level, in grey unless it is live. */
export default function LevelPill({ level, label, live = true }) {
    const tone = live ? LEVELS[level].tone : 'offline';

    return <Pill tone={tone} label={label}><LevelMark level={level} tone={tone} /></Pill>;
}
