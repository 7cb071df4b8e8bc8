import { previewStarted } from "@/state/actions";
import { playbackPaused } from "@/state/reducers/playbackReducer";

import { createAlarmFixture, parseTime } from "../support/fixtures";
import { START_ACTIONS, startPlayback } from "../support/playbackDevice";

// The fixture rings at 07:00, with light from 06:40 and sound from 06:55.
const startBeforeAlarm = (kind, time, alarmFields) =>
    startPlayback(kind, {
        time: `2027-01-12T${time}`,
        alarms: [createAlarmFixture(alarmFields)]
    });

describe.each(Object.keys(START_ACTIONS))("a playback of kind %s", (kind) => {
    test("continues through a silent sunrise", async () => {
        const { device, getPlayback } = await startBeforeAlarm(kind, "06:54");

        await device.advanceTo("2027-01-12T06:54:59");

        expect(getPlayback().status).toBe("playing");
    });

    test("is released when the alarm's sound starts", async () => {
        const { audio, device } = await startBeforeAlarm(kind, "06:54");

        await device.advanceTo("2027-01-12T06:55");

        expect(audio.getPlayers()).toEqual([]);
        expect(device.services.alarmAudio.getPlayers()).toHaveLength(1);
    });

    test("is released while paused when the alarm's sound starts", async () => {
        const { audio, device } = await startBeforeAlarm(kind, "06:54");
        await device.dispatch(playbackPaused());

        await device.advanceTo("2027-01-12T06:55");

        expect(audio.getPlayers()).toEqual([]);
    });

    test("yields to the alarm on playback events alone", async () => {
        const { audio } = await startBeforeAlarm(kind, "06:54");

        audio.emitStatusesAt(parseTime("2027-01-12T06:55"));

        expect(audio.getPlayers()).toEqual([]);
    });

    test("plays until an alarm without sound rings", async () => {
        const { audio, device, getPlayback } = await startBeforeAlarm(kind, "06:59", {
            soundId: "none"
        });

        await device.advanceTo("2027-01-12T06:59:59");
        expect(getPlayback().status).toBe("playing");
        await device.advanceTo("2027-01-12T07:00");
        expect(audio.getPlayers()).toEqual([]);
    });

    test("is released when a preview starts", async () => {
        const { audio, device } = await startPlayback(kind);

        await device.dispatch(previewStarted());

        expect(audio.getPlayers()).toEqual([]);
    });
});
