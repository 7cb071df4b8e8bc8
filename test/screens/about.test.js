import { screen } from "expo-router/testing-library";

import { pressButton, pressControl, renderApp } from "../support/renderApp";

jest.mock("expo-constants", () => ({
    ...jest.requireActual("expo-constants"),
    __esModule: true,
    default: { expoConfig: { scheme: "slowdawn", version: "2.3.4" } }
}));

const openAbout = async () => {
    const app = await renderApp({ route: "/settings" });
    await pressButton("About Slowdawn");
    return app;
};

test("About shows the build's version", async () => {
    await openAbout();

    expect(screen.getByText("Version 2.3.4")).toBeOnTheScreen();
});

test("About states that the app is not a medical product", async () => {
    await openAbout();

    expect(screen.getByText("Slowdawn is not a medical product")).toBeOnTheScreen();
});

test("About names the recipient of the location", async () => {
    await openAbout();

    expect(screen.getByText(/Open-Meteo receives it/)).toBeOnTheScreen();
});

test.each([
    /Birdsong \(edited\)/,
    /MuseScore General/,
    /slt HTS synthetic voice/,
    /Open-Meteo/,
    /GeoNames/,
    /Roboto/,
    /Lucide/
])("About credits %s", async (name) => {
    await openAbout();

    expect(screen.getByRole("link", { name })).toBeOnTheScreen();
});

test("a credit opens its source", async () => {
    const { services } = await openAbout();

    await pressControl("link", /GeoNames/);

    expect(services.browser.openedUrls).toEqual(["https://www.geonames.org/"]);
});

test("a phone without a browser gets a message", async () => {
    const { services } = await openAbout();
    services.browser.isInstalled = false;

    await pressControl("link", /GeoNames/);

    expect(screen.getByText(/browser/)).toBeOnTheScreen();
});
