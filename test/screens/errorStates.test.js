import { screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const renderWithAlarmsText = (text) =>
    renderApp({
        configureDevice: ({ services }) =>
            services.storage.items.set("slowdawn/alarms", text)
    });

test("a failed write is shown and Retry saves it", async () => {
    const { services } = await renderApp({ route: "/nap" });
    services.storage.isWriteFailing = true;
    await pressButton("Start");
    expect(screen.getByText("Changes aren’t saved")).toBeOnTheScreen();

    services.storage.isWriteFailing = false;
    await pressButton("Retry");

    expect(services.storage.getCollection("alarms")).toMatchObject([{ kind: "nap" }]);
});

test("damage is reported until it is acknowledged", async () => {
    const { restartApp } = await renderWithAlarmsText("{");
    await restartApp();

    await pressButton("OK");
    await restartApp();

    expect(screen.queryByText("Some saved data was damaged")).toBeNull();
});

test("a newer storage format asks for an update", async () => {
    await renderWithAlarmsText('{"version":2}');

    expect(screen.getByText("Update Slowdawn")).toBeOnTheScreen();
});

test("a ring shows above the error boundary", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const { resumeAt } = await renderApp({
        collections: { alarms: [createAlarmFixture()] },
        configureDevice: ({ services }) => {
            services.battery.addListener = () => {
                throw new Error("Home cannot mount");
            };
        }
    });
    consoleError.mockRestore();
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    await resumeAt("2027-01-12T07:00");

    expect(screen.getByRole("button", { name: "Snooze" })).toBeOnTheScreen();
});

test("an unknown route leads back to Home", async () => {
    await renderApp({ route: "/unknown" });

    await pressButton("Go to the clock");

    expect(screen).toHavePathname("/");
});
