import { audio } from "./audio";

/** The alarmAudio interface on the media stream, for where no alarm stream exists. */
export const mediaAlarmAudio = {
    playLoop: ({ source, volume, onError }) => {
        let lastPosition = 0;
        const onStatus = ({ position }) => {
            lastPosition = position;
        };
        const player = audio.createPlayer({
            source,
            volume,
            isLooping: true,
            onStatus,
            onError
        });

        player.play();
        return {
            setVolume: player.setVolume,
            getPosition: async () => lastPosition,
            release: player.release
        };
    }
};
