/** Wraps the real clock and appState so that `clock.jumpTo(instant)` acts like a resume at `instant`. */
export const createOffsetClock = ({ clock, appState }) => {
    const listeners = [];
    let offsetMs = 0;

    return {
        clock: {
            ...clock,
            getNow: () => clock.getNow() + offsetMs,
            jumpTo: (instant) => {
                offsetMs = instant - clock.getNow();
                listeners.forEach((listener) => listener(true));
            }
        },
        appState: {
            ...appState,
            addListener: (listener) => {
                listeners.push(listener);
                appState.addListener(listener);
            }
        }
    };
};
