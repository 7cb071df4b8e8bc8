import { fireEvent, screen } from "expo-router/testing-library";

import { renderNewAlarmEditor } from "../support/alarmScreens";
import { turnTimeWheel } from "../support/formControls";
import { pressButton, pressControl, runAction } from "../support/renderApp";

test.each([
    ["AM", 30],
    ["PM", 750]
])("the wheel stores 12:30 %s as %d", async (period, expectedMinutes) => {
    const { getStoredAlarms } = await renderNewAlarmEditor({
        configureDevice: (device) => {
            device.locale.use24h = false;
        }
    });

    await turnTimeWheel(30);
    await pressControl("radio", period);
    await pressButton("Save");

    expect(getStoredAlarms()).toMatchObject([{ timeMinutes: expectedMinutes }]);
    expect(
        screen.getByRole("switch", { name: `Alarm at 12:30 ${period}` })
    ).toBeOnTheScreen();
});

test("the wheel wraps from 00 to 59 for a screen reader", async () => {
    await renderNewAlarmEditor();
    const minuteWheel = screen.getByRole("adjustable", { name: "Minute" });

    await runAction(() =>
        fireEvent(minuteWheel, "accessibilityAction", {
            nativeEvent: { actionName: "decrement" }
        })
    );

    expect(minuteWheel).toHaveAccessibilityValue({ text: "59" });
});

test("Save stores the visible values while both wheels are still scrolling", async () => {
    const { getStoredAlarms } = await renderNewAlarmEditor();
    const [hourWheel, minuteWheel] = screen.getAllByTestId(/^wheel-/, {
        includeHiddenElements: true
    });

    await runAction(() => {
        fireEvent(hourWheel, "valueChanging", { index: 5 });
        fireEvent(minuteWheel, "valueChanging", { index: 15 });
    });
    await pressButton("Save");

    expect(getStoredAlarms()).toMatchObject([{ timeMinutes: 315 }]);
});
