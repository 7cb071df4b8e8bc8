import { COLLECTIONS } from "@/state/persistence/collections";

import storedItems from "../fixtures/storageFormat1.json";
import { createDevice } from "../support/createDevice";

// The fixture is what a released version wrote. Never edit it; add a migration instead.
test("storage format 1 loads whole", async () => {
    const device = createDevice({ time: "2027-01-11T14:00" });
    for (const [key, item] of Object.entries(storedItems))
        device.services.storage.items.set(key, JSON.stringify(item));

    await device.launchProcess({ isActive: false });

    const loadedItems = COLLECTIONS.map(({ name, selectData }) => [
        `slowdawn/${name}`,
        { version: 1, data: selectData(device.store.getState()) }
    ]);
    expect(Object.fromEntries(loadedItems)).toEqual(storedItems);
});
