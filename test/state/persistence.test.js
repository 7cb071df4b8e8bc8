import { settingsChanged } from "@/state/reducers/settingsReducer";

import { launchDevice } from "../support/createDevice";
import { createAlarmFixture } from "../support/fixtures";

const relaunchAfter = async (changeStorage) => {
    const device = await launchDevice({
        collections: { alarms: [createAlarmFixture()] }
    });
    device.killProcess();
    changeStorage(device.services.storage);
    await device.launchProcess();
    return device;
};

const launchWithDamagedRecord = () =>
    launchDevice({ collections: { alarms: [{ id: "damaged" }, createAlarmFixture()] } });

test("valid records load beside a damaged one", async () => {
    const { store } = await launchWithDamagedRecord();

    expect(store.getState().schedule.alarms).toMatchObject([
        { id: "alarm-1", enabled: true }
    ]);
});

test("damaged text is copied to a recovery key", async () => {
    const { services } = await launchWithDamagedRecord();

    expect(
        services.storage.items.get(`slowdawn/recovery/alarms/${Date.now()}`)
    ).toContain('{"id":"damaged"}');
});

test("valid settings load beside a damaged field", async () => {
    const { store } = await launchDevice({
        collections: { settings: { use24h: false, autostart: "yes" } }
    });

    expect(store.getState().settings).toMatchObject({ use24h: false, autostart: true });
});

test("a newer format is never overwritten", async () => {
    const device = await relaunchAfter(({ items }) =>
        items.set("slowdawn/settings", '{"version":2}')
    );

    await device.dispatch(settingsChanged({ use24h: false }));

    expect(device.services.storage.items.get("slowdawn/settings")).toBe('{"version":2}');
});

test("unreadable storage cancels no notification", async () => {
    const { services } = await relaunchAfter((storage) => {
        storage.isReadFailing = true;
    });

    expect(services.notificationGateway.getPendingEntries()).toHaveLength(63);
});

test("a damaged alarms key cancels no notification", async () => {
    const { services } = await relaunchAfter(({ items }) =>
        items.set("slowdawn/alarms", "{")
    );

    expect(services.notificationGateway.getPendingEntries()).toHaveLength(63);
});
