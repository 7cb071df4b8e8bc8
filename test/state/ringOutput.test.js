import { parseTime } from "../support/fixtures";
import {
    answerRings,
    getNextFireAts,
    getRingStates,
    launchWithAlarms
} from "../support/ringDevice";

const launchAndResumeAt = async (time, alarmFields) => {
    const device = await launchWithAlarms({ alarmFields });
    await device.resumeAt(`2027-01-11T${time}`);
    return device;
};

const getVolumes = ({ services }) =>
    services.alarmAudio.getPlayers().map(({ volume }) => volume);

test("overlapping rings play one sound", async () => {
    const device = await launchAndResumeAt("07:06", [{}, {}, { timeMinutes: 425 }]);

    expect(getVolumes(device)).toEqual([0.8]);
});

test("Dismiss ends every ringing RingEvent", async () => {
    const device = await launchAndResumeAt("07:06", [{}, {}, { timeMinutes: 425 }]);

    await answerRings(device, "dismiss");

    expect(getRingStates(device).slice(0, 3)).toEqual([
        "dismissed",
        "dismissed",
        "dismissed"
    ]);
});

test.each(["06:55", "07:00"])(
    "a Dismiss at %s leaves a later alarm's sunrise running",
    async (time) => {
        const device = await launchAndResumeAt(time, [{}, { timeMinutes: 430 }]);

        await answerRings(device, "dismiss");

        expect(getRingStates(device)).toEqual(["dismissed", "scheduled", "ramping"]);
    }
);

test("each overlapping ring keeps its own snooze length", async () => {
    const device = await launchAndResumeAt("07:00", [
        { snoozeMin: 3 },
        { snoozeMin: 12 }
    ]);

    await answerRings(device, "snooze");

    expect(getNextFireAts(device)).toEqual([
        parseTime("2027-01-11T07:03"),
        parseTime("2027-01-11T07:12")
    ]);
});

test("any quiet ring caps the volume", async () => {
    const device = await launchAndResumeAt("07:00", [{}, { quietMode: true }]);

    expect(getVolumes(device)).toEqual([0.15]);
});

test("after a snooze the light is full and the sound fades in over 15 s", async () => {
    const device = await launchAndResumeAt("07:00");
    await answerRings(device, "snooze");

    await device.advanceTo("2027-01-11T07:09:07.500");

    expect(device.services.brightness.level).toBe(1);
    expect(getVolumes(device)).toEqual([0.4]);
});

test("sunriseLeadMin 0 leaves the brightness alone", async () => {
    const { services } = await launchAndResumeAt("07:00", [{ sunriseLeadMin: 0 }]);

    expect(services.brightness.level).toBeNull();
});

test("quiet mode switches sunrise and vibration on", async () => {
    const { services } = await launchAndResumeAt("07:00", [
        { sunriseLeadMin: 0, vibrate: false, quietMode: true }
    ]);

    expect(services.brightness.level).toBe(1);
    expect(services.vibration.isVibrating).toBe(true);
});

test("a brightness error does not stop the sound", async () => {
    const device = await launchWithAlarms();
    jest.spyOn(device.services.brightness, "setLevel").mockRejectedValue(
        new Error("No activity")
    );

    await device.resumeAt("2027-01-11T07:00");

    expect(getVolumes(device)).toEqual([0.8]);
});

test("the vibration restarts after the screen turns off", async () => {
    const { services } = await launchAndResumeAt("07:00");
    services.vibration.stopPattern();

    services.appState.setActive(false);

    expect(services.vibration.isVibrating).toBe(true);
});
