import { getFadeOutGain } from "@/domain/sleep/sleepTimer";
import { getSleepGain } from "@/domain/sounds/builtinSounds";

import { createLoopPlayer } from "./createLoopPlayer";

const getChannelVolume = ({ soundId, volume, fadeOut }, now) =>
    volume * getSleepGain(soundId) * getFadeOutGain(fadeOut, now);

/**
 * Keeps one channel for each layer of the playback given to `updatePlayback`. A channel's
 * `player` is null until `resolveSource(soundId)` resolves. `onError(soundId)` reports a
 * layer that cannot be played. The other options are those of createLoopPlayer.
 */
export const createLoopMixer = ({ resolveSource, onError, ...playerOptions }) => {
    const stoppingPlayers = new Set();
    let channels = [];
    let playback = null;
    let lockScreenPlayer = null;

    const updatePlayers = () => {
        const players = channels.map(({ player }) => player).filter(Boolean);
        for (const player of players)
            player.updatePlayback(playback.status === "playing");

        if (players.includes(lockScreenPlayer)) return;
        lockScreenPlayer = players[0];
        lockScreenPlayer?.showLockScreenControls(playback.title);
    };

    const loadPlayer = async (channel) => {
        const reportError = () => {
            if (channels.includes(channel)) onError(channel.soundId);
        };

        try {
            const source = await resolveSource(channel.soundId);
            if (!channels.includes(channel)) return;

            channel.player = createLoopPlayer({
                ...playerOptions,
                source,
                getVolume: (now) => getChannelVolume(channel, now),
                onError: reportError
            });
            updatePlayers();
        } catch {
            reportError();
        }
    };

    const createChannel = (soundId) => {
        const channel = { soundId, player: null };
        loadPlayer(channel);
        return channel;
    };

    const stopPlayer = (player) => {
        stoppingPlayers.add(player);
        player.fadeOut(() => {
            stoppingPlayers.delete(player);
            player.release();
        });
    };

    return {
        updatePlayback: (nextPlayback) => {
            const previousChannels = channels;
            playback = nextPlayback;
            channels = playback.layers.map(({ soundId, volume }) => {
                const channel =
                    previousChannels.find((previous) => previous.soundId === soundId) ??
                    createChannel(soundId);
                return Object.assign(channel, { volume, fadeOut: playback.fadeOut });
            });

            for (const channel of previousChannels)
                if (channel.player && !channels.includes(channel))
                    stopPlayer(channel.player);
            updatePlayers();
        },

        /** Releases every player at once, including those that are fading out. */
        releasePlayers: () => {
            for (const { player } of channels) player?.release();
            for (const player of stoppingPlayers) player.release();
            channels = [];
            stoppingPlayers.clear();
        }
    };
};
