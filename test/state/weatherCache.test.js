import { selectCoordinates, selectForecast } from "@/state/selectors/weatherSelectors";
import {
    refreshWeather,
    setWeatherLocation,
    switchToDeviceLocation
} from "@/state/thunks/weatherThunks";

import { launchWithLocation } from "../support/weatherDevice";

const OSLO = { name: "Oslo", lat: 59.91, lon: 10.75 };

const getStoredCache = ({ services }) => services.storage.getCollection("weatherCache");

const launchWithDeviceLocation = async () => {
    const device = await launchWithLocation();
    await device.dispatch(switchToDeviceLocation());
    return device;
};

test.each([
    [200, { hourly: { time: [] } }],
    [400, { error: true }],
    [429, { error: true }]
])("status %s with the body %j keeps the cache", async (status, data) => {
    const device = await launchWithLocation();
    const expectedCache = getStoredCache(device);
    device.services.weatherClient.response = { status, data };

    await device.resumeAt("2027-01-11T07:00");

    expect(expectedCache.hourly).toHaveLength(24);
    expect(getStoredCache(device)).toEqual(expectedCache);
});

test("a stored cache with a damaged field is discarded", async () => {
    const weatherCache = {
        ...getStoredCache(await launchWithLocation()),
        hourly: "damaged"
    };

    const { store } = await launchWithLocation({
        collections: { weatherCache },
        isActive: false
    });

    expect(selectForecast(store.getState())).toBeNull();
});

test("a late response for the previous location is ignored", async () => {
    const device = await launchWithLocation();
    device.services.weatherClient.delayMs = 5000;
    device.store.dispatch(refreshWeather());
    device.services.weatherClient.delayMs = 0;

    await device.dispatch(setWeatherLocation(OSLO));
    await device.advanceTo("2027-01-11T06:01");

    expect(getStoredCache(device)).toMatchObject({ lat: 59.91, lon: 10.75 });
});

test("a late position does not replace a city that was chosen meanwhile", async () => {
    const device = await launchWithLocation();
    device.services.location.position = new Promise((resolve) =>
        setTimeout(() => resolve({ lat: 48.14, lon: 11.58 }), 5000)
    );
    device.store.dispatch(switchToDeviceLocation());

    await device.dispatch(setWeatherLocation(OSLO));
    await device.advanceTo("2027-01-11T06:01");

    expect(selectCoordinates(device.store.getState())).toEqual({
        lat: 59.91,
        lon: 10.75
    });
});

test("the device's position is rounded to 2 decimals before it is sent", async () => {
    const { services } = await launchWithDeviceLocation();

    expect(services.weatherClient.requests[1].params).toMatchObject({
        latitude: 53.55,
        longitude: 9.99
    });
});

test("a refresh follows the device to a new position", async () => {
    const device = await launchWithDeviceLocation();
    device.services.location.position = { lat: 48.137, lon: 11.576 };

    await device.resumeAt("2027-01-11T12:00");

    expect(getStoredCache(device)).toMatchObject({ lat: 48.14, lon: 11.58 });
});

test("position noise keeps the cache usable offline", async () => {
    const device = await launchWithDeviceLocation();
    device.services.location.position = { lat: 53.57, lon: 10.01 };
    device.services.network.isOnline = false;

    await device.resumeAt("2027-01-11T07:00");

    expect(selectForecast(device.store.getState()).condition).toBe("rain");
});

test("a refresh without the permission shows no prompt", async () => {
    const device = await launchWithDeviceLocation();
    device.services.location.permissionStatus = "undetermined";

    await device.resumeAt("2027-01-11T07:00");

    expect(device.services.location.permissionStatus).toBe("undetermined");
});
