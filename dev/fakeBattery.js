export const createFakeBattery = () => {
    const listeners = new Set();

    const battery = {
        // Assigning this field emits no event, like a change while the app is in the background.
        isPluggedIn: false,

        getIsPluggedIn: async () => battery.isPluggedIn,

        addListener: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        setPluggedIn: (isPluggedIn) => {
            battery.isPluggedIn = isPluggedIn;
            listeners.forEach((listener) => listener(isPluggedIn));
        }
    };
    return battery;
};
