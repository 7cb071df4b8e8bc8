import { fireEvent, screen } from "expo-router/testing-library";

import { fireShareImageEvent, mockViewCapture } from "../support/countdownScreens";
import { pressCalendarDate } from "../support/formControls";
import { pressButton, renderApp } from "../support/renderApp";

test("check 12: sharing a countdown 10 days ahead shares an image of 10 days", async () => {
    const { services } = await renderApp({
        time: "2027-01-11T14:00",
        configureDevice: mockViewCapture
    });
    await pressButton("Countdowns");
    await pressButton("Add countdown");
    fireEvent.changeText(screen.getByLabelText("Title"), "Madeira");
    await pressButton(/^Date/);
    await pressCalendarDate("2027-01-21");
    await pressButton("Save");

    await pressButton("Share Madeira");
    await fireShareImageEvent("onDisplay");

    expect(services.sharing.sharedUris).toEqual([expect.stringContaining("10 days")]);
});
