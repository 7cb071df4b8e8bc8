export const createFakeKeepAwake = () => {
    const tags = new Set();

    return {
        acquireLock: async (tag) => tags.add(tag),
        releaseLock: async (tag) => tags.delete(tag),
        isScreenKeptOn: () => tags.size > 0
    };
};
