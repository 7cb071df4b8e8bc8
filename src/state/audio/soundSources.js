import {
    PLAYLIST_INVALID,
    SOUND_MISSING,
    SOUND_START_TIMEOUT,
    SOUND_UNPLAYABLE,
    STREAM_IS_WEB_PAGE,
    createCodedError
} from "@/domain/errors";
import { findStreamUrl, isPlaylistUrl } from "@/domain/sounds/playlist";
import { MAX_PLAYLIST_BYTES } from "@/domain/sounds/soundLimits";

const MAX_PLAYLIST_DEPTH = 3;

// A player reports these whatever the cause.
const UNSPECIFIC_ERROR_CODES = [SOUND_UNPLAYABLE, SOUND_START_TIMEOUT];

/** Follows .m3u and .pls playlists, which may list further playlists, to the stream's URL. */
const resolveStreamUrl = async (url, playlistClient, depth = 1) => {
    if (!isPlaylistUrl(url)) return url;
    if (depth > MAX_PLAYLIST_DEPTH)
        throw createCodedError(PLAYLIST_INVALID, `Playlist ${url} is at depth ${depth}`);

    const playlist = await playlistClient.fetchPlaylist(url, MAX_PLAYLIST_BYTES);
    const entryUrl = findStreamUrl(playlist);
    if (entryUrl === null)
        throw createCodedError(PLAYLIST_INVALID, `Playlist ${url} has no http(s) entry`);

    return entryUrl === playlist.url
        ? entryUrl
        : resolveStreamUrl(entryUrl, playlistClient, depth + 1);
};

/** Resolves to the player source of a built-in sound, own file or station. */
export const getSoundSource = async (sound, { files, playlistClient }) => {
    if (sound.kind === "radio")
        return { uri: await resolveStreamUrl(sound.streamUrl, playlistClient) };
    if (sound.kind !== "userFile") return sound.source;

    const uri = files.findSoundFileUri(sound.localUri);
    if (uri === null)
        throw createCodedError(
            SOUND_MISSING,
            `localUri ${sound.localUri} does not exist`
        );
    return { uri };
};

/**
 * Resolves to a more specific code than `errorCode` if a request to the station reveals
 * one. The request follows the failure, so that it never delays a working stream.
 */
export const diagnoseSoundFailure = async (sound, errorCode, { playlistClient }) => {
    if (sound.kind !== "radio" || !UNSPECIFIC_ERROR_CODES.includes(errorCode))
        return errorCode;

    try {
        const url = await resolveStreamUrl(sound.streamUrl, playlistClient);
        const contentType = await playlistClient.fetchContentType(url);
        return contentType.startsWith("text/html") ? STREAM_IS_WEB_PAGE : errorCode;
    } catch (error) {
        return error.code;
    }
};
