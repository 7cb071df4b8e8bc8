import { fetch } from "expo/fetch";

import {
    PLAYLIST_TOO_LARGE,
    SOUND_START_TIMEOUT,
    STREAM_HTTP_ERROR,
    STREAM_OFFLINE,
    createCodedError
} from "@/domain/errors";
import { SECOND_MS } from "@/utils/time";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Resolves to `readResponse(response)` and then closes the connection. A response can be
 * an endless stream, which XMLHttpRequest, and so axios, would buffer without limit.
 */
const sendRequest = async (url, readResponse) => {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

    const throwNetworkError = (error) => {
        const code = controller.signal.aborted ? SOUND_START_TIMEOUT : STREAM_OFFLINE;
        throw createCodedError(code, `GET ${url} failed: ${error.message}`);
    };

    try {
        const response = await fetch(url, {
            credentials: "omit",
            signal: controller.signal
        }).catch(throwNetworkError);

        if (!response.ok) {
            throw createCodedError(
                STREAM_HTTP_ERROR,
                `GET ${url} returned status ${response.status}`
            );
        }
        return await readResponse(response).catch(throwNetworkError);
    } finally {
        clearTimeout(timeoutId);
        controller.abort();
    }
};

/** Resolves to null as soon as `body` exceeds `maxBytes`. */
const readText = async (body, maxBytes) => {
    const reader = body.getReader();
    const decoder = new TextDecoder();
    let text = "";
    let byteCount = 0;

    while (byteCount <= maxBytes) {
        const { done, value: chunk } = await reader.read();
        if (done) return text;

        byteCount += chunk.byteLength;
        text += decoder.decode(chunk, { stream: true });
    }
    return null;
};

/** Both functions reject with STREAM_OFFLINE, STREAM_HTTP_ERROR or SOUND_START_TIMEOUT. */
export const playlistClient = {
    /** Resolves to `{ text, url }`, where `url` is the address after redirects. */
    fetchPlaylist: async (url, maxBytes) => {
        const playlist = await sendRequest(url, async (response) => ({
            text: await readText(response.body, maxBytes),
            url: response.url
        }));

        if (playlist.text === null) {
            throw createCodedError(
                PLAYLIST_TOO_LARGE,
                `The body of ${url} exceeds maxBytes ${maxBytes}`
            );
        }
        return playlist;
    },

    fetchContentType: (url) =>
        sendRequest(url, async ({ headers }) => headers.get("content-type") ?? "")
};
