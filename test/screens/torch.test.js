import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton, renderApp, runAction } from "../support/renderApp";

const openTorch = async () => {
    const app = await renderApp();
    await pressButton("Torch");
    return app;
};

const moveSlider = (percent) =>
    runAction(() =>
        fireEvent(screen.getByLabelText("Brightness"), "valueChange", percent)
    );

test("the torch starts at 10%", async () => {
    const { services } = await openTorch();

    expect(services.brightness.level).toBe(0.1);
});

test("the slider sets the brightness", async () => {
    const { services } = await openTorch();

    await moveSlider(60);

    expect(services.brightness.level).toBe(0.6);
});

test("the torch starts at 10% again after it was brighter", async () => {
    const { services } = await openTorch();
    await moveSlider(60);
    await pressButton("Close");

    await pressButton("Torch");

    expect(services.brightness.level).toBe(0.1);
});

test("the torch keeps the screen on", async () => {
    const { services } = await openTorch();

    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});

test("Close returns the screen to the system", async () => {
    const { services } = await openTorch();

    await pressButton("Close");

    expect(services.brightness.level).toBeNull();
    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});
