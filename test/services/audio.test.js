import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { audio } from "@/services/audio";
import { mediaAlarmAudio } from "@/services/mediaAlarmAudio";

jest.mock("expo-audio", () => ({
    createAudioPlayer: jest.fn(),
    setAudioModeAsync: jest.fn()
}));

const PLAYING_STATUS = {
    currentTime: 12.5,
    duration: 60,
    playing: true,
    didJustFinish: false,
    error: null
};

const createNativePlayer = () => {
    const listeners = new Set();

    return {
        paused: true,
        play: jest.fn(),
        pause: jest.fn(),
        seekTo: jest.fn(),
        setActiveForLockScreen: jest.fn(),
        remove: jest.fn(),
        release: jest.fn(),
        addListener: (eventName, listener) => {
            if (eventName === "playbackStatusUpdate") listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        emitStatus: (fields) =>
            listeners.forEach((listener) => listener({ ...PLAYING_STATUS, ...fields }))
    };
};

const onStatus = jest.fn();
const onError = jest.fn();
let nativePlayer;

const createPlayer = (options) =>
    audio.createPlayer({
        source: 7,
        volume: 0.4,
        isLooping: true,
        onStatus,
        onError,
        ...options
    });

beforeEach(() => {
    jest.clearAllMocks();
    nativePlayer = createNativePlayer();
    createAudioPlayer.mockReturnValue(nativePlayer);
});

test("volume and looping are set before playback starts", () => {
    createPlayer();

    expect(nativePlayer).toMatchObject({ volume: 0.4, loop: true });
    expect(nativePlayer.play).not.toHaveBeenCalled();
});

test("a player never deactivates the iOS audio session", () => {
    createPlayer();

    expect(createAudioPlayer).toHaveBeenCalledWith(7, { keepAudioSessionActive: true });
});

test("play sets the complete background audio mode", async () => {
    await createPlayer().play();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "doNotMix"
    });
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test.each(["pause", "release"])("%s cancels a pending play", async (methodName) => {
    const player = createPlayer();
    const pendingPlay = player.play();

    player[methodName]();
    await pendingPlay;

    expect(nativePlayer.play).not.toHaveBeenCalled();
});

test("a session that cannot be activated is reported to onError", async () => {
    const error = new Error("Session activation failed");
    nativePlayer.play.mockImplementation(() => {
        throw error;
    });

    await createPlayer().play();

    expect(onError).toHaveBeenCalledWith(error);
});

test("a status with an error goes to onError only", () => {
    createPlayer();

    nativePlayer.emitStatus({ error: "Source error" });

    expect(onError).toHaveBeenCalledWith(new Error("Source error"));
    expect(onStatus).not.toHaveBeenCalled();
});

test("the end of a track is reported as didFinish", () => {
    createPlayer();

    nativePlayer.emitStatus({ currentTime: 60, playing: false, didJustFinish: true });

    expect(onStatus).toHaveBeenCalledWith({
        position: 60,
        duration: 60,
        isPlaying: false,
        didFinish: true
    });
});

test("a buffering iOS player is not reported as paused", () => {
    createPlayer();
    nativePlayer.paused = false;

    nativePlayer.emitStatus({ playing: false });

    expect(onStatus.mock.lastCall[0].isPlaying).toBe(true);
});

test("a seek has no tolerance", () => {
    createPlayer().seekTo(90);

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(90, 0, 0);
});

test.each([
    [true, { isLiveStream: true, showSeekBackward: false, showSeekForward: false }],
    [false, { isLiveStream: false, showSeekBackward: true, showSeekForward: true }]
])("with isLooping %s the lock screen gets %j", (isLooping, expected) => {
    createPlayer({ isLooping }).showLockScreenControls("Rain");

    expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
        true,
        { title: "Rain", artist: "Slowdawn" },
        expected
    );
});

test("release frees the native player and ends its events", () => {
    createPlayer().release();

    nativePlayer.emitStatus();

    expect(nativePlayer.remove).toHaveBeenCalledTimes(1);
    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
    expect(onStatus).not.toHaveBeenCalled();
});

test("mediaAlarmAudio plays a loop and reports its latest position", async () => {
    const loop = mediaAlarmAudio.playLoop({ source: 7, volume: 0.8, onError });

    nativePlayer.emitStatus();

    expect(await loop.getPosition()).toBe(12.5);
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});
