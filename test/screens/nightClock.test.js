import { fireEvent, screen } from "expo-router/testing-library";
import { StyleSheet } from "react-native";

import HiddenSystemBars from "@/components/HiddenSystemBars";
import { MINUTE_MS } from "@/utils/time";

import { createAlarmFixture, createRepeatFixture } from "../support/fixtures";
import {
    dimClock,
    queryDimmedClock,
    renderAppAtNight,
    wakeClock
} from "../support/nightClock";
import { runAction } from "../support/renderApp";

const renderDimmedClock = async (options) => {
    const app = await renderAppAtNight(options);
    await dimClock();
    return app;
};

test("a tap on the scenery dims to true black at 1% brightness", async () => {
    const { services } = await renderAppAtNight();

    await runAction(() => fireEvent.press(screen.getByTestId("home-backdrop")));

    expect(queryDimmedClock()).toHaveStyle({ backgroundColor: "#000000" });
    expect(services.brightness.level).toBe(0.01);
});

test("a second tap restores the controls and the brightness", async () => {
    const { services } = await renderDimmedClock();

    await wakeClock();

    expect(screen.getByRole("button", { name: "Alarms" })).toBeOnTheScreen();
    expect(services.brightness.level).toBeNull();
});

test("the dimmed clock is the only control", async () => {
    await renderDimmedClock();

    expect(screen.getAllByRole("button")).toHaveLength(1);
});

test("the dimmed clock hides the system bars", async () => {
    await renderDimmedClock();

    expect(screen.UNSAFE_queryAllByType(HiddenSystemBars)).toHaveLength(1);
});

test("the dimmed clock shows the next wake time", async () => {
    await renderDimmedClock();

    expect(screen.getByText("07:00")).toBeOnTheScreen();
});

test("a wake time more than a day away includes its date", async () => {
    const repeat = createRepeatFixture({ weekdays: [5] });

    await renderDimmedClock({ alarms: [createAlarmFixture({ repeat })] });

    expect(screen.getByText("Fri 15 Jan, 07:00")).toBeOnTheScreen();
});

test("the clock face moves 4 points on both axes each minute", async () => {
    const { advanceTo } = await renderDimmedClock();
    const getOffset = () =>
        StyleSheet.flatten(screen.getByTestId("dimmed-clock-face").props.style);

    for (let minuteCount = 0; minuteCount < 20; minuteCount++) {
        const previousOffset = getOffset();
        await advanceTo(Date.now() + MINUTE_MS);

        expect(Math.abs(getOffset().left - previousOffset.left)).toBe(4);
        expect(Math.abs(getOffset().top - previousOffset.top)).toBe(4);
    }
});
