import { screen } from "expo-router/testing-library";

import { renderNewAlarmEditor } from "../support/alarmScreens";
import { moveSlider } from "../support/formControls";
import { getSkyHue, pressButton } from "../support/renderApp";

test("check 2: a 15 min sunrise runs from red at 06:45 to yellow at 07:00", async () => {
    const { advanceTo, resumeAt, services } = await renderNewAlarmEditor();
    await moveSlider("Maximum volume", 70);
    await pressButton(/^Sunrise/);
    await moveSlider("Sunrise length", 15);
    await pressButton("Close");
    await pressButton("Save");

    await resumeAt("2027-01-12T06:44:59");
    expect(screen.queryByTestId("ring-scene")).toBeNull();

    await advanceTo("2027-01-12T06:45");
    expect(getSkyHue()).toBe(0);
    expect(services.brightness.level).toBe(0.01);

    await resumeAt("2027-01-12T06:59:55");
    await advanceTo("2027-01-12T07:00");
    expect(getSkyHue()).toBe(50);
    expect(services.brightness.level).toBe(1);
    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.7 }]);
});
