/**
 * Simulates the server behind every radio stream. `startDelayMs` applies to later
 * connections; `isStalled` and `dropConnections` also affect the open ones.
 */
export const createFakeStreamSource = (network) => {
    const errorHandlers = new Set();

    const streamSource = {
        startDelayMs: 0,
        isStalled: false,
        isRefusing: false,

        openConnection: (onError) => {
            const startAt = Date.now() + streamSource.startDelayMs;
            const isAccepted = network.isOnline && !streamSource.isRefusing;

            if (isAccepted) errorHandlers.add(onError);
            else Promise.resolve().then(onError);

            return {
                isReceiving: () =>
                    errorHandlers.has(onError) &&
                    network.isOnline &&
                    !streamSource.isStalled &&
                    Date.now() >= startAt,
                close: () => errorHandlers.delete(onError)
            };
        },

        dropConnections: () => {
            errorHandlers.forEach((onError) => onError());
            errorHandlers.clear();
        }
    };
    return streamSource;
};
