import { getCalendars, getLocales } from "expo-localization";
import { AppState, BackHandler, Vibration } from "react-native";

import { appState } from "@/services/appState";
import { backButton } from "@/services/backButton";
import { clock } from "@/services/clock";
import { locale } from "@/services/locale";
import { vibration } from "@/services/vibration";

jest.mock("expo-localization", () => ({
    getCalendars: jest.fn(),
    getLocales: jest.fn()
}));

test("clock reads the zone from the OS on each call", () => {
    getCalendars
        .mockReturnValueOnce([{ timeZone: "Europe/Berlin" }])
        .mockReturnValueOnce([{ timeZone: "Asia/Tokyo" }]);

    expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
        "Europe/Berlin",
        "Asia/Tokyo"
    ]);
});

test("locale maps a US device to 12-hour time and imperial units", () => {
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);
    getLocales.mockReturnValue([{ temperatureUnit: "fahrenheit" }]);

    expect(locale.getPreferences()).toEqual({ use24h: false, units: "imperial" });
});

test.each([
    ["active", true],
    ["inactive", true],
    ["background", false]
])("appState %s has isActive %s", (state, expected) => {
    AppState.currentState = state;

    expect(appState.isActive()).toBe(expected);
});

test("vibration repeats its pattern", () => {
    jest.spyOn(Vibration, "vibrate");

    vibration.startPattern();

    expect(Vibration.vibrate).toHaveBeenCalledWith([0, 1000, 1000], true);
});

test("backButton consumes the press", () => {
    jest.spyOn(BackHandler, "addEventListener");

    backButton.addListener(jest.fn());

    expect(BackHandler.addEventListener.mock.lastCall[1]()).toBe(true);
});
