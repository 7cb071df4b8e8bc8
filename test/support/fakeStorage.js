export const createFakeStorage = (collections) => {
    const items = new Map(
        Object.entries(collections).map(([name, data]) => [
            `slowdawn/${name}`,
            JSON.stringify({ version: 1, data })
        ])
    );

    const storage = {
        items,
        isReadFailing: false,
        isWriteFailing: false,
        writeCount: 0,

        getItem: async (key) => {
            if (storage.isReadFailing) throw new Error(`Cannot read key ${key}`);
            return items.get(key) ?? null;
        },

        setItem: async (key, text) => {
            if (storage.isWriteFailing)
                throw new Error(`Cannot write key ${key}: SQLITE_FULL`);
            storage.writeCount++;
            items.set(key, text);
        },

        getCollection: (name) => JSON.parse(items.get(`slowdawn/${name}`)).data
    };
    return storage;
};
