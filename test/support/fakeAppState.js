export const createFakeAppState = (isInitiallyActive) => {
    const listeners = [];
    let isActive = isInitiallyActive;

    return {
        isActive: () => isActive,
        addListener: (listener) => listeners.push(listener),
        setActive: (isNowActive) => {
            isActive = isNowActive;
            listeners.forEach((listener) => listener(isActive));
        }
    };
};
