import { useLayoutEffect, useMemo, useRef } from 'react';

const MARGIN = 56;
// Later changes come from polls, which must not move the list under the rider.
const HELD_FOR = 3000;

/** `{top, height}` of a view within a scroller's content, or null if it is not drawn. */
function place(view, content) {
    return new Promise(resolve => {
        if (view) view.measureLayout(content, (left, top, width, height) => resolve({ top, height }), () => resolve(null));
        else resolve(null);
    });
}

/**
 * Scrolls an opened route into view: its row at the top, or as much further as it takes to show the rider's stop
 * without losing the bus. Rows are still being drawn around it, so it holds that view until the rider moves.
 */
export function useReveal(scroller, open) {
    const rowRef = useRef(null);
    const busRef = useRef(null);
    const stopRef = useRef(null);
    const holding = useRef(false);
    const height = useRef(0);

    const reveal = useMemo(() => {
        async function scroll() {
            if (!holding.current || !rowRef.current || height.current === 0) return;
            const content = scroller.current.getInnerViewRef();
            const [row, bus, stop] = await Promise.all([rowRef, busRef, stopRef].map(ref => place(ref.current, content)));
            if (!row) return;

            const toShowStop = stop ? stop.top + stop.height + MARGIN - height.current : 0;
            const toKeepBus = bus ? bus.top - MARGIN : Infinity;
            scroller.current?.scrollTo({ y: Math.max(row.top, Math.min(toShowStop, toKeepBus)), animated: false });
        }
        const letGo = () => {
            holding.current = false;
        };

        function hold() {
            holding.current = true;
            scroll();
            const timer = setTimeout(letGo, HELD_FOR);

            return () => clearTimeout(timer);
        }

        return {
            rowRef,
            busRef,
            stopRef,
            hold,
            letGo,
            scrollProps: {
                onLayout({ nativeEvent }) {
                    height.current = nativeEvent.layout.height;
                    scroll();
                },
                onContentSizeChange: scroll,
                onScrollBeginDrag: letGo,
                onTouchMove: letGo,
                onWheel: letGo
            }
        };
    }, [scroller]);

    useLayoutEffect(() => (open ? reveal.hold() : reveal.letGo()), [open, reveal]);

    return reveal;
}
