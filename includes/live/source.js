import { create } from 'zustand';

import { useSettings } from './settings';

/** Where the last arrivals came from: '' for DataMall, the stand-in's name for its tables, or null before any reply. */
export const useSource = create(() => ({ source: null }));

/** Whether the times or the tables on screen are the stand-in's. */
export function useIsSample() {
    const times = useSource(({ source }) => Boolean(source));

    return useSettings(({ staticDataVersion }) => Boolean(staticDataVersion)) || times;
}
