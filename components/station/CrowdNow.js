import { useCallback } from 'react';

import { useAtNow } from '../../includes/live/clock';
import { useCrowd } from '../../includes/live/crowd';
import { currentLevel } from '../../includes/rules/crowd';
import { t } from '../../includes/text';
import LevelPill from '../common/LevelPill';
import Pill from '../common/Pill';

/** A platform's crowd level, for as long as the reading is current. */
export default function CrowdNow({ platform: { code, trainLine }, onScreen }) {
    const crowd = useCrowd('live', trainLine, onScreen);
    const level = useAtNow(useCallback(now => currentLevel(crowd?.readings ?? [], code, now), [crowd, code]));

    if (!level) return <Pill tone='offline' label={t(crowd ? 'station.noLevel' : 'loading')} />;

    return <LevelPill level={level} label={t(`station.level.${level}`)} live={crowd.failure !== 'offline'} />;
}
