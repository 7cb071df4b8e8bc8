import { COLLECTIONS } from "./collections";
import { parseCollection, serializeCollection } from "./storageFormat";

const getStorageKey = (name) => `slowdawn/${name}`;

export const createPersistence = ({ storage, clock }) => {
    const storedTexts = new Map();
    const savedData = new Map();
    // Maps a collection name to its damaged text, until the text is copied to a recovery key.
    const damagedTexts = new Map();

    const loadCollection = async ({ name, schema }) => {
        const text = await storage.getItem(getStorageKey(name));
        storedTexts.set(name, text);
        return text === null ? { name } : { name, ...parseCollection(schema, text) };
    };

    const saveCollection = async (name, data) => {
        if (savedData.get(name) === data) return;

        if (damagedTexts.has(name)) {
            await storage.setItem(
                getStorageKey(`recovery/${name}/${clock.getNow()}`),
                damagedTexts.get(name)
            );
            damagedTexts.delete(name);
        }

        const text = serializeCollection(data);
        if (text !== storedTexts.get(name))
            await storage.setItem(getStorageKey(name), text);
        storedTexts.set(name, text);
        savedData.set(name, data);
    };

    return {
        /** Rejects if a key cannot be read or has a newer format. */
        loadCollections: async () => {
            const results = await Promise.all(COLLECTIONS.map(loadCollection));
            for (const { name, isDamaged } of results) {
                if (isDamaged) damagedTexts.set(name, storedTexts.get(name));
            }
            return {
                collections: Object.fromEntries(
                    results.map(({ name, data }) => [name, data])
                ),
                damagedNames: [...damagedTexts.keys()]
            };
        },

        /** Writes each changed collection. One failed write does not prevent the others. */
        saveCollections: async (state) => {
            const results = await Promise.allSettled(
                COLLECTIONS.map(({ name, selectData }) =>
                    saveCollection(name, selectData(state))
                )
            );
            return { hasFailed: results.some(({ status }) => status === "rejected") };
        }
    };
};
