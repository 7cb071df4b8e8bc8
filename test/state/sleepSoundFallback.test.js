import { flushPromises } from "../support/createDevice";
import { parseTime } from "../support/fixtures";
import { getPlayingStates, startPlayback } from "../support/playbackDevice";

const STATION = {
    id: "station-1",
    kind: "radio",
    name: "Night FM",
    streamUrl: "https://radio.example/live"
};
const FALLBACK_LAYERS = [{ soundId: "waves", volume: 0.6 }];

const startStationTimer = () =>
    startPlayback("timer", {
        sounds: [STATION],
        sleepSettings: { timerSoundId: STATION.id }
    });

test("a station that plays is kept", async () => {
    const { audio, device } = await startStationTimer();

    await device.advanceTo("2027-01-11T22:00:20");

    expect(audio.getPlayers()).toMatchObject([{ source: { uri: STATION.streamUrl } }]);
});

test("a deleted sound is replaced, with a message", async () => {
    const { audio, device } = await startPlayback("timer", {
        sleepSettings: { timerSoundId: "deleted-sound" }
    });

    expect(getPlayingStates(audio)).toEqual([true]);
    expect(device.store.getState().toast.message).toBe(
        "Your sound isn’t available. Playing Ocean waves instead."
    );
});

test("a station that does not start within 10 s is replaced", async () => {
    const { audio, device, getPlayback } = await startStationTimer();
    audio.isStalled = true;

    await device.advanceTo("2027-01-11T22:00:10");

    expect(getPlayback().layers).toEqual(FALLBACK_LAYERS);
});

test("a station that drops is replaced and its player released", async () => {
    const { audio, device, getPlayback } = await startStationTimer();
    await device.advanceTo("2027-01-11T22:00:20");

    device.services.network.isOnline = false;
    await device.advanceTo("2027-01-11T22:00:25");

    expect(getPlayback().layers).toEqual(FALLBACK_LAYERS);
    expect(audio.getPlayers()).toMatchObject([
        { isPlaying: true, lockScreenTitle: "Sleep timer" }
    ]);
});

test("the replacement keeps the timer's stop time", async () => {
    const { audio } = await startStationTimer();
    audio.emitStatusesAt(parseTime("2027-01-11T22:20"));
    audio.getPlayers()[0].failPlayback();
    await flushPromises();

    audio.emitStatusesAt(parseTime("2027-01-11T22:30"));

    expect(audio.getPlayers()).toEqual([]);
});
