import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

// Omitted fields are reset natively, so the mode is always passed whole.
const AUDIO_MODE = {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix"
};

// By default iOS deactivates the session 100 ms after a pause unless another player is
// audible by then, which would silence an alarm that is still loading.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

// The iOS default is unlimited, which would put a track out of step with its captions.
const SEEK_TOLERANCE_MS = 0;

/** Plays on the media stream. */
export const audio = {
    /** `onStatus` receives `{ position, duration, isPlaying, didFinish }`, times in seconds. */
    createPlayer: ({ source, volume, isLooping, onStatus, onError }) => {
        const player = createAudioPlayer(source, PLAYER_OPTIONS);
        let isPlayRequested = false;

        player.volume = volume;
        player.loop = isLooping;

        const subscription = player.addListener("playbackStatusUpdate", (status) => {
            if (status.error) {
                onError(new Error(status.error));
                return;
            }
            onStatus({
                position: status.currentTime,
                duration: status.duration,
                // A buffering iOS player is neither playing nor paused.
                isPlaying: status.playing || !player.paused,
                didFinish: status.didJustFinish
            });
        });

        const pause = () => {
            isPlayRequested = false;
            player.pause();
        };

        return {
            play: async () => {
                isPlayRequested = true;
                try {
                    await setAudioModeAsync(AUDIO_MODE);
                    if (isPlayRequested) player.play();
                } catch (error) {
                    if (isPlayRequested) onError(error);
                }
            },
            pause,
            seekTo: (position) =>
                player.seekTo(position, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS),
            setVolume: (nextVolume) => {
                player.volume = nextVolume;
            },
            /** Android stops background playback after about 3 min unless one player calls this. */
            showLockScreenControls: (title) =>
                player.setActiveForLockScreen(
                    true,
                    { title, artist: "Slowdawn" },
                    {
                        isLiveStream: isLooping,
                        showSeekBackward: !isLooping,
                        showSeekForward: !isLooping
                    }
                ),
            release: () => {
                subscription.remove();
                pause();
                player.remove();
                player.release();
            }
        };
    }
};
