export const createFakeBackButton = () => {
    const listeners = new Set();

    const backButton = {
        closedActivityCount: 0,

        addListener: (listener) => {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },

        closeActivity: () => {
            backButton.closedActivityCount++;
        },

        /** Returns true if a listener consumed the press. */
        pressButton: () => {
            const listener = [...listeners].at(-1);
            listener?.();
            return listener !== undefined;
        }
    };
    return backButton;
};
