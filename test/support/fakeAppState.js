export const createFakeAppState = () => {
    const listeners = [];
    let isActive = false;

    return {
        isActive: () => isActive,
        addListener: (listener) => listeners.push(listener),
        setActive: (isNowActive) => {
            isActive = isNowActive;
            listeners.forEach((listener) => listener(isActive));
        }
    };
};
