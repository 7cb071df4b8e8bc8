import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton, renderApp } from "../support/renderApp";

const locateDevice = async (locationFields) => {
    const app = await renderApp({ route: "/weather" });
    Object.assign(app.services.location, locationFields);
    await pressButton("Use my location");
    return app;
};

const typeQuery = (query) => fireEvent.changeText(screen.getByLabelText("City"), query);

test("Home's chip leads to an explanation, not to the system prompt", async () => {
    const { services } = await renderApp();

    await pressButton("What to wear");

    expect(screen.getByText(/Only your approximate location/)).toBeOnTheScreen();
    expect(services.location.permissionStatus).toBe("undetermined");
});

test("a granted permission shows the local forecast", async () => {
    await locateDevice();

    expect(screen.getByRole("heading", { name: "Your location" })).toBeOnTheScreen();
    expect(screen.getByText("Umbrella")).toBeOnTheScreen();
});

test.each([
    [{ promptAnswer: "denied" }, "Location isn’t allowed"],
    [{ isEnabled: false }, "Your phone’s location is off"],
    [{ position: null }, "Couldn’t find your location"]
])("location with %j offers the search and says %s", async (locationFields, expected) => {
    await locateDevice(locationFields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText("City")).toBeOnTheScreen();
});

test("a denied permission links to the system settings", async () => {
    const { services } = await locateDevice({ promptAnswer: "denied" });

    await pressButton("Settings");

    expect(services.location.openedSettingsCount).toBe(1);
});

test("a query without results suggests a larger city", async () => {
    await locateDevice({ promptAnswer: "denied" });

    typeQuery("xyzzy");

    expect(screen.getByText(/try the nearest larger city/)).toBeOnTheScreen();
});

test("the chosen city is remembered after a restart", async () => {
    const { restartApp } = await locateDevice({ promptAnswer: "denied" });
    typeQuery("malmo");
    await pressButton(/^Malmö/);

    await restartApp();

    expect(screen.getByRole("heading", { name: "Malmö" })).toBeOnTheScreen();
});

test("changing the location requests the new city's forecast", async () => {
    const { services } = await locateDevice();
    await pressButton("Change location");
    await pressButton("Search for a city");
    typeQuery("portland");

    await pressButton("Portland, Maine, United States");

    expect(services.weatherClient.requests.at(-1).params).toMatchObject({
        latitude: 43.66,
        longitude: -70.26
    });
});
