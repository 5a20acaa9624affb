import { useEffect } from 'react';
import { create } from 'zustand';

import { fetchParts } from './fetchParts';
import { warmUp } from './warmUp';
import { afterFirstTimes } from '../../includes/live/firstTimes';
import { t } from '../../includes/text';
import Message from '../common/Message';

const useParts = create(() => ({ parts: null, failed: false }));

export async function loadDeferred() {
    if (useParts.getState().parts) return;
    useParts.setState({ failed: false });

    try {
        const { PARTS, WARM_UP } = await fetchParts();
        if (!useParts.getState().parts) afterFirstTimes().then(() => warmUp(WARM_UP));
        useParts.setState({ parts: PARTS });
    } catch {
        useParts.setState({ failed: true });
    }
}

/** One of the deferred components, or undefined until they have loaded. */
export const useDeferred = name => useParts(({ parts }) => parts?.[name]());

/** A stand-in for a deferred component, which loads it at once if the rider gets there before it has. */
export function deferred(name) {
    return function Deferred(props) {
        const { parts, failed } = useParts();
        const Part = parts?.[name]();

        useEffect(() => {
            loadDeferred();
        }, []);

        if (Part) return <Part {...props} />;

        return (
            failed && <Message title={t('broken.title')} body={t('broken.body')} action={t('retry')} onAction={loadDeferred} />
        );
    };
}
