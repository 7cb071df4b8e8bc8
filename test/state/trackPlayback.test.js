import {
    playbackPaused,
    playbackResumed,
    playbackStopped,
    trackSeeked,
    trackStarted
} from "@/state/reducers/playbackReducer";

import { TRACK, getPlayingStates, startPlayback } from "../support/playbackDevice";

test("a track plays once with lock-screen controls", async () => {
    const { audio } = await startPlayback("track");

    expect(audio.getPlayers()).toMatchObject([
        { source: 7, isLooping: false, isPlaying: true, lockScreenTitle: "Body scan" }
    ]);
});

test("a meditation stops a playing mix", async () => {
    const { audio, device } = await startPlayback("mix");

    await device.dispatch(trackStarted(TRACK));

    expect(audio.getPlayers()).toMatchObject([{ source: 7 }]);
});

test("the position is dispatched once a second", async () => {
    const { device, getPlayback } = await startPlayback("track");
    const positions = [];
    device.store.subscribe(() => positions.push(getPlayback().positionSeconds));

    await device.advanceTo("2027-01-11T22:00:03");

    expect(positions).toEqual([1, 2, 3]);
});

test("the position is not dispatched in the background", async () => {
    const { device, getPlayback } = await startPlayback("track");
    device.services.appState.setActive(false);

    await device.advanceTo("2027-01-11T22:00:10");

    expect(getPlayback().positionSeconds).toBe(0);
});

test("Pause on the lock screen records the status and the position", async () => {
    const { audio, device, getPlayback } = await startPlayback("track");
    device.services.appState.setActive(false);
    await device.advanceTo("2027-01-11T22:00:10");

    await audio.getPlayers()[0].pause();

    expect(getPlayback()).toMatchObject({ status: "paused", positionSeconds: 10 });
});

test("a resumed track continues from where it was paused", async () => {
    const { audio, device, getPlayback } = await startPlayback("track");
    await device.advanceTo("2027-01-11T22:00:10");
    await device.dispatch(playbackPaused());
    await device.advanceTo("2027-01-11T22:00:30");

    await device.dispatch(playbackResumed());
    await device.advanceTo("2027-01-11T22:00:35");

    expect(getPlayingStates(audio)).toEqual([true]);
    expect(getPlayback().positionSeconds).toBe(15);
});

test.each([
    [90, 90],
    [-15, 0],
    [700, 600]
])("a seek to %d s moves the player to %d s", async (positionSeconds, expected) => {
    const { audio, device } = await startPlayback("track");
    await device.advanceTo("2027-01-11T22:00:10");

    await device.dispatch(trackSeeked(positionSeconds));

    expect(audio.getPlayers()[0].position).toBe(expected);
});

test("a status event during a seek does not move the position back", async () => {
    const { audio, device, getPlayback } = await startPlayback("track");
    audio.getPlayers()[0].seekTo = () => new Promise(() => {});

    await device.dispatch(trackSeeked(90));
    await device.advanceTo("2027-01-11T22:00:01");

    expect(getPlayback().positionSeconds).toBe(90);
});

test.each([
    ["finishPlayback", "finished"],
    ["failPlayback", "failed"]
])("%s releases the player and leaves the status %s", async (methodName, expected) => {
    const { audio, getPlayback } = await startPlayback("track");

    audio.getPlayers()[0][methodName]();

    expect(audio.getPlayers()).toEqual([]);
    expect(getPlayback().status).toBe(expected);
});

test("a track whose player cannot be created fails", async () => {
    const { audio, device, getPlayback } = await startPlayback("mix");
    audio.createPlayer = () => {
        throw new Error("Resource not found");
    };

    await device.dispatch(trackStarted(TRACK));

    expect(getPlayback().status).toBe("failed");
});

test("Stop releases a track's player at once", async () => {
    const { audio, device } = await startPlayback("track");

    await device.dispatch(playbackStopped());

    expect(audio.getPlayers()).toEqual([]);
});
