import { Image, NativeModules } from "react-native";

// The real library runs on a mock of its native module.
const nativeSound = Object.fromEntries(
    [
        "addListener",
        "removeListeners",
        "prepare",
        "play",
        "release",
        "setCategory",
        "setLooping",
        "setVolume",
        "getCurrentTime"
    ].map((name) => [name, jest.fn()])
);
NativeModules.RNSound = nativeSound;
const { alarmAudio } = require("@/services/alarmAudio");

const playLoop = () => {
    const onError = jest.fn();
    const player = alarmAudio.playLoop({
        source: { uri: "file:///sounds/Song.mp3" },
        volume: 0,
        onError
    });
    const finishLoading = (error = null) =>
        nativeSound.prepare.mock.lastCall[3](error, null);
    return { player, onError, finishLoading };
};

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(Image, "resolveAssetSource").mockImplementation((source) => source);
});

test("the sound plays on the alarm stream", () => {
    playLoop();

    expect(nativeSound.setCategory).toHaveBeenCalledWith("Alarm", true);
});

test("a loaded sound loops", () => {
    playLoop().finishLoading();

    expect(nativeSound.setLooping).toHaveBeenCalledWith(expect.any(Number), true);
    expect(nativeSound.play).toHaveBeenCalledTimes(1);
});

test("a volume that is set while loading applies after the load", () => {
    const { player, finishLoading } = playLoop();

    player.setVolume(0.1);
    finishLoading();

    expect(nativeSound.setVolume).toHaveBeenCalledWith(expect.any(Number), 0.1, 0.1);
});

test("a player that is released while loading never plays", () => {
    const { player, finishLoading } = playLoop();

    player.release();
    finishLoading();

    expect(nativeSound.play).not.toHaveBeenCalled();
    expect(nativeSound.release).toHaveBeenCalledTimes(1);
});

test("the position is 0 while loading", async () => {
    expect(await playLoop().player.getPosition()).toBe(0);
});

test("a load error is reported", () => {
    const { onError, finishLoading } = playLoop();

    finishLoading({ code: -1 });

    expect(onError).toHaveBeenCalledWith({ code: -1 });
});

test("a successful end of the loop is reported as an error", () => {
    const { onError, finishLoading } = playLoop();
    finishLoading();

    nativeSound.play.mock.lastCall[1](true);

    expect(onError).toHaveBeenCalledTimes(1);
});
