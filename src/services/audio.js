import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

// Omitted fields are reset natively, so the mode is always passed whole.
const AUDIO_MODE = {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix"
};

/** Plays on the media stream. */
export const audio = {
    /** `onStatus` receives `{ position, duration, isPlaying, didFinish }`, times in seconds. */
    createPlayer: ({ source, volume, isLooping, onStatus, onError }) => {
        const player = createAudioPlayer(source);
        let isReleased = false;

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
                isPlaying: status.playing,
                didFinish: status.didJustFinish
            });
        });

        return {
            play: async () => {
                try {
                    await setAudioModeAsync(AUDIO_MODE);
                    if (!isReleased) player.play();
                } catch (error) {
                    onError(error);
                }
            },
            setVolume: (nextVolume) => {
                player.volume = nextVolume;
            },
            release: () => {
                isReleased = true;
                subscription.remove();
                player.pause();
                player.remove();
                player.release();
            }
        };
    }
};
