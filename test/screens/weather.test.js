import { fireEvent, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { Rect } from "react-native-svg";

import { pressButton, pressControl, renderApp, runAction } from "../support/renderApp";
import { HAMBURG_SETTINGS } from "../support/weatherFixtures";

const renderWeather = ({ clientFields, settings, route = "/weather" } = {}) =>
    renderApp({
        route,
        time: "2027-01-11T08:40",
        collections: { settings: { ...HAMBURG_SETTINGS, ...settings } },
        configureDevice: ({ services }) =>
            Object.assign(services.weatherClient, clientFields)
    });

const resumeOfflineAt = async (time) => {
    const app = await renderWeather();
    app.services.network.isOnline = false;
    await app.resumeAt(time);
    return app;
};

test("a fresh forecast shows the day's figures", async () => {
    await renderWeather();

    expect(screen.getByText("9°")).toBeOnTheScreen();
    expect(screen.getByText("Rain from 14:00 · 7° to 12°")).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Top wind, 14 km/h" })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "UV index, 2" })).toBeOnTheScreen();
});

test.each([
    ["snow", "Boots, Snow today"],
    ["frost", "Coat, Up to 3°"],
    ["dry", "Light layers, Up to 19°"],
    ["sunny", "Sunscreen, UV index 8"]
])("a %s day shows %s", async (sampleName, name) => {
    await renderWeather({ clientFields: { sampleName } });

    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
});

test("imperial units change the reasons and not the advice", async () => {
    await renderWeather({ settings: { units: "imperial" } });

    expect(screen.getByRole("img", { name: "Jacket, Up to 54°" })).toBeOnTheScreen();
});

test("the chart has a bar for each hour of rain", async () => {
    await renderWeather();
    const chart = screen.getByRole("img", { name: /^Hourly forecast: 7° at 02:00/ });

    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 318 } } });

    expect(chart.findAllByType(Rect)).toHaveLength(5);
});

test("a pending first request shows the loading state", async () => {
    await renderWeather({ clientFields: { delayMs: 3000 } });

    expect(screen.getByText("Getting today’s forecast…")).toBeOnTheScreen();
});

test("pull to refresh replaces a fresh forecast", async () => {
    const { services } = await renderWeather();
    services.weatherClient.sampleName = "sunny";

    await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

    expect(screen.getByText("T-shirt")).toBeOnTheScreen();
});

test("offline, the cache shows with its update time", async () => {
    await resumeOfflineAt("2027-01-11T20:40");

    expect(screen.getByText("No connection")).toBeOnTheScreen();
    expect(screen.getByText("Updated 08:40")).toBeOnTheScreen();
    expect(screen.getByText("Umbrella")).toBeOnTheScreen();
});

test("offline, a cache older than 12 h is hidden", async () => {
    await resumeOfflineAt("2027-01-11T20:41");

    expect(screen.getByText("Weather unavailable")).toBeOnTheScreen();
    expect(screen.queryByText("Umbrella")).toBeNull();
});

test("Retry loads the forecast once the network is back", async () => {
    const { services } = await resumeOfflineAt("2027-01-11T20:41");
    services.network.isOnline = true;

    await pressButton("Retry");

    expect(screen.getByText("Updated 20:41")).toBeOnTheScreen();
});

test("the attribution link opens the provider's site", async () => {
    const { services } = await renderWeather();

    await pressControl("link", "Weather data by Open-Meteo.com");

    expect(services.browser.openedUrls).toEqual(["https://open-meteo.com/"]);
});

test("the attribution link reports a missing browser", async () => {
    const { services } = await renderWeather();
    services.browser.isInstalled = false;

    await pressControl("link", "Weather data by Open-Meteo.com");

    expect(screen.getByText(/^Couldn’t open/)).toBeOnTheScreen();
});

test("Home's chip names the temperature and clothing, and opens Weather", async () => {
    await renderWeather({ route: "/" });

    await pressButton("9° now, Umbrella, Jacket");

    expect(screen.getByRole("heading", { name: "Hamburg" })).toBeOnTheScreen();
});
