import { Image } from "react-native";
import Sound from "react-native-sound";

const LOOP_FOREVER = -1;

/** Plays on the alarm stream, which media mute and earbuds do not silence. */
export const alarmAudio = {
    /** `source` is a bundled asset or `{ uri }`. */
    playLoop: ({ source, volume, onError }) => {
        let currentVolume = volume;
        let isReleased = false;

        // The library reports a playback error as success, so any end of a loop is a failure.
        const handleEnd = () => {
            if (!isReleased) onError(new Error("Looping playback ended"));
        };

        // setVolume, setNumberOfLoops and release have no effect before this callback.
        const handleLoad = (error) => {
            if (isReleased) sound.release();
            else if (error) onError(error);
            else
                sound
                    .setVolume(currentVolume)
                    .setNumberOfLoops(LOOP_FOREVER)
                    .play(handleEnd);
        };

        Sound.setCategory("Alarm", true);
        const sound = new Sound(Image.resolveAssetSource(source).uri, "", handleLoad);

        return {
            setVolume: (nextVolume) => {
                currentVolume = nextVolume;
                sound.setVolume(nextVolume);
            },
            getPosition: async () =>
                sound.isLoaded()
                    ? new Promise((resolve) => sound.getCurrentTime(resolve))
                    : 0,
            release: () => {
                isReleased = true;
                sound.release();
            }
        };
    }
};
