import {
    PLAYLIST_TOO_LARGE,
    STREAM_HTTP_ERROR,
    STREAM_OFFLINE,
    createCodedError
} from "@/domain/errors";

const DEFAULT_RESPONSE = { status: 200, contentType: "audio/mpeg", text: "" };

export const createFakePlaylistClient = ({ network }) => {
    // Maps a URL to the fields that differ from DEFAULT_RESPONSE.
    const responses = new Map();

    const getResponse = (url) => {
        if (!network.isOnline)
            throw createCodedError(STREAM_OFFLINE, `GET ${url} failed`);

        const response = { ...DEFAULT_RESPONSE, ...responses.get(url) };
        if (response.status !== 200)
            throw createCodedError(STREAM_HTTP_ERROR, `status is ${response.status}`);
        return response;
    };

    return {
        responses,

        fetchPlaylist: async (url, maxBytes) => {
            const { text } = getResponse(url);
            if (Buffer.byteLength(text) > maxBytes)
                throw createCodedError(PLAYLIST_TOO_LARGE, `maxBytes is ${maxBytes}`);
            return { text, url };
        },

        fetchContentType: async (url) => getResponse(url).contentType
    };
};
