import { useSource } from './arrivals';
import { useSettings } from './settings';

/** Whether the times or the tables on screen are the stand-in's. */
export function useIsSample() {
    const times = useSource(({ source }) => Boolean(source));

    return useSettings(({ staticDataVersion }) => Boolean(staticDataVersion)) || times;
}
