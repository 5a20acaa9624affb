import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';

import { useTopFirst } from '../../../components/search/useTopFirst';

const results = fc.uniqueArray(fc.nat(12));
// A keystroke often keeps the best results and changes the rest.
const keystroke = fc.record({ keeps: fc.nat(8), others: results, pauses: fc.boolean() });

test('the best five results are right at once, and all of them a frame later', () => {
    jest.useFakeTimers();

    fc.assert(fc.property(fc.array(keystroke), keystrokes => {
        let found = [];
        const { result, rerender, unmount } = renderHook(useTopFirst, { initialProps: found });

        for (const { keeps, others, pauses } of keystrokes) {
            found = [...new Set([...found.slice(0, keeps), ...others])];
            rerender(found);
            expect(result.current.slice(0, 5)).toEqual(found.slice(0, 5));
            if (!pauses) continue;

            act(() => jest.advanceTimersByTime(50));
            expect(result.current).toEqual(found);
        }
        unmount();
    }), { seed: 7, numRuns: 50 });
});
