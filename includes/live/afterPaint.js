/** Runs `work` once the frame under way has been drawn. Returns how to call it off. */
export function afterPaint(work) {
    let timer;
    const frame = requestAnimationFrame(() => {
        timer = setTimeout(work);
    });

    return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
    };
}
