import { screen } from "expo-router/testing-library";

import { fireShareImageEvent, renderCountdowns } from "../support/countdownScreens";
import { pressButton } from "../support/renderApp";

const FAILURE_MESSAGE = "Couldn’t share this countdown. Please try again.";

const shareCountdown = async (title) => {
    await pressButton(`Share ${title}`);
    await fireShareImageEvent("onDisplay");
};

test("nothing is captured before the design is displayed", async () => {
    const { services } = await renderCountdowns([{}]);

    await pressButton("Share Madeira");

    expect(services.sharing.captureView).not.toHaveBeenCalled();
});

test("each share captures the countdown whose button was pressed", async () => {
    const { services } = await renderCountdowns([{}, { title: "Exam" }]);

    await shareCountdown("Exam");
    await shareCountdown("Madeira");

    expect(services.sharing.sharedUris).toEqual([
        expect.stringContaining("Exam"),
        expect.stringContaining("Madeira")
    ]);
});

test("a second press is ignored while the share sheet is open", async () => {
    const { services } = await renderCountdowns([{}]);
    services.sharing.shareImage = jest.fn(() => new Promise(() => {}));
    await shareCountdown("Madeira");

    await shareCountdown("Madeira");

    expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
});

test("closing the share sheet changes nothing", async () => {
    const { device } = await renderCountdowns([{}]);
    const previousState = device.store.getState();

    await shareCountdown("Madeira");

    expect(device.store.getState()).toBe(previousState);
});

test("a design that fails to load shows a message", async () => {
    await renderCountdowns([{}]);
    await pressButton("Share Madeira");

    await fireShareImageEvent("onError");

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test("a failed capture shows a message", async () => {
    const { services } = await renderCountdowns([{}]);
    services.sharing.captureView.mockRejectedValue(
        new Error("Failed to capture view snapshot")
    );

    await shareCountdown("Madeira");

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test("a share sheet that fails to open shows a message", async () => {
    const { services } = await renderCountdowns([{}]);
    services.sharing.isFailing = true;

    await shareCountdown("Madeira");

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test("a share can be retried after a failure", async () => {
    const { services } = await renderCountdowns([{}]);
    services.sharing.isFailing = true;
    await shareCountdown("Madeira");
    services.sharing.isFailing = false;

    await shareCountdown("Madeira");

    expect(services.sharing.sharedUris).toHaveLength(1);
});
