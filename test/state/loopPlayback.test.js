import { playbackPaused, playbackStopped } from "@/state/reducers/playbackReducer";
import { changeMix, playMix, toggleMixSound } from "@/state/thunks/mixThunks";

import { parseTime } from "../support/fixtures";
import { getPlayingStates, getVolumes, startPlayback } from "../support/playbackDevice";

const STOP_AT_SIX = {
    time: "2027-01-11T23:00",
    sleepSettings: { hasMixStopTime: true, mixStopTimeMinutes: 360 }
};

const startSteadyMix = async () => {
    const playback = await startPlayback("mix");
    await playback.device.advanceTo("2027-01-11T22:00:05");
    return playback;
};

describe("with the screen locked and no timer firing", () => {
    const startLockedTimer = async () => {
        const playback = await startPlayback("timer");
        await playback.device.advanceTo("2027-01-11T22:01");
        playback.device.services.appState.setActive(false);
        return playback;
    };

    test("a 30 min timer at volume 0.6 plays at 0.3 after 15 min", async () => {
        const { audio } = await startLockedTimer();

        audio.emitStatusesAt(parseTime("2027-01-11T22:15"));

        expect(getVolumes(audio)).toEqual([0.3]);
    });

    test("a 30 min timer stops after 30 min", async () => {
        const { audio } = await startLockedTimer();

        audio.emitStatusesAt(parseTime("2027-01-11T22:30"));

        expect(audio.getPlayers()).toEqual([]);
    });

    test("opening the app after the timer's end plays nothing", async () => {
        const { audio, device, getPlayback } = await startLockedTimer();

        await device.resumeAt("2027-01-11T22:40");

        expect(audio.getPlayers()).toEqual([]);
        expect(getPlayback().status).toBe("idle");
    });

    test.each([
        ["05:59:00", [0.8, 0.4]],
        ["05:59:30", [0.4, 0.2]],
        ["06:00:00", []]
    ])("at %s a mix that stops at 06:00 has volumes %j", async (time, expected) => {
        const { audio, device } = await startPlayback("mix", STOP_AT_SIX);
        device.services.appState.setActive(false);

        audio.emitStatusesAt(parseTime(`2027-01-12T${time}`));

        expect(getVolumes(audio)).toEqual(expected);
    });

    test("a mix without a stop time plays all night", async () => {
        const { audio } = await startPlayback("mix");

        audio.emitStatusesAt(parseTime("2027-01-12T09:00"));

        expect(getVolumes(audio)).toEqual([0.8, 0.4]);
    });

    test("Pause on the lock screen pauses every layer", async () => {
        const { audio } = await startSteadyMix();

        await audio.getPlayers()[0].pause();
        audio.emitStatusesAt(parseTime("2027-01-11T22:00:06"));

        expect(getPlayingStates(audio)).toEqual([false, false]);
    });
});

test("Play on the lock screen resumes every layer", async () => {
    const { audio, device } = await startSteadyMix();
    await device.dispatch(playbackPaused());
    await device.advanceTo("2027-01-11T22:00:10");

    await audio.getPlayers()[0].play();
    await device.advanceTo("2027-01-11T22:00:15");

    expect(getPlayingStates(audio)).toEqual([true, true]);
    expect(getVolumes(audio)).toEqual([0.8, 0.4]);
});

test("a mix fades in over 2 s", async () => {
    const { audio, device } = await startPlayback("mix");

    await device.advanceTo("2027-01-11T22:00:01");

    expect(getVolumes(audio)).toEqual([0.4, 0.2]);
});

test("Stop fades the players out before it releases them", async () => {
    const { audio, device } = await startSteadyMix();

    await device.dispatch(playbackStopped());

    await device.advanceTo("2027-01-11T22:00:05.300");
    expect(getVolumes(audio)).toEqual([0.4, 0.2]);
    await device.advanceTo("2027-01-11T22:00:05.600");
    expect(audio.getPlayers()).toEqual([]);
});

test("a playback that is stopped before its source resolves creates no player", async () => {
    const { audio, device } = await startPlayback("track");

    device.store.dispatch(playMix());
    await device.dispatch(playbackStopped());

    expect(audio.getPlayers()).toEqual([]);
});

test("a paused timer still ends on time", async () => {
    const { audio, device } = await startPlayback("timer", {
        time: "2027-01-11T22:00:20"
    });
    await device.dispatch(playbackPaused());

    await device.advanceTo("2027-01-11T22:30:20");

    expect(audio.getPlayers()).toEqual([]);
});

test("removing the first layer moves the lock-screen controls to the next", async () => {
    const { audio, device } = await startSteadyMix();

    await device.dispatch(toggleMixSound("wind"));
    await device.advanceTo("2027-01-11T22:00:06");

    expect(audio.getPlayers()).toMatchObject([
        { volume: 0.4, lockScreenTitle: "Sleep sounds" }
    ]);
});

test("switching to all night removes the stop time of a playing mix", async () => {
    const { audio, device } = await startPlayback("mix", STOP_AT_SIX);

    await device.dispatch(changeMix({ hasMixStopTime: false }));
    audio.emitStatusesAt(parseTime("2027-01-12T06:00"));

    expect(getVolumes(audio)).toEqual([0.8, 0.4]);
});

test("a wake-levelled sound is attenuated by 10 dB", async () => {
    const { audio, device } = await startPlayback("mix", {
        sleepSettings: { mixLayers: [{ soundId: "rain", volume: 1 }] }
    });

    await device.advanceTo("2027-01-11T22:00:05");

    expect(getVolumes(audio)).toEqual([0.316]);
});

test("status events of a steady mix dispatch no action", async () => {
    const { device } = await startSteadyMix();
    const handleDispatch = jest.fn();
    device.store.subscribe(handleDispatch);

    await device.advanceTo("2027-01-11T22:00:55");

    expect(handleDispatch).not.toHaveBeenCalled();
});
