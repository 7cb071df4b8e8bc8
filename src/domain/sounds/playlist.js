import { parseStreamUrl } from "./streamUrl";

// Playlist generators often have the extension in the query. Players handle .m3u8 (HLS).
const PLAYLIST_EXTENSION = /\.(m3u|pls)($|[?#&;])/i;
const PLS_ENTRY = /^file(\d*)\s*=\s*"?([^"]+)"?$/i;
const ABSOLUTE_URL = /^https?:\/\//i;
// Narrower than the URL grammar, so that an error page's markup is not read as a path.
const RELATIVE_URL = /^[\w.~%/-]+(\?\S*)?$/;

export const isPlaylistUrl = (url) => PLAYLIST_EXTENSION.test(url);

const getPlsEntries = (lines) =>
    lines
        .map((line) => line.match(PLS_ENTRY))
        .filter(Boolean)
        .sort(([, firstIndex], [, secondIndex]) => firstIndex - secondIndex)
        .map(([, , entry]) => entry);

/**
 * Returns the first http or https entry of the M3U or PLS `text` served from `url`, or
 * null. An HLS playlist lists segments of one stream, so its result is `url` itself.
 */
export const findStreamUrl = ({ text, url }) => {
    const lines = text.split(/[\r\n]+/).map((line) => line.trim());
    if (lines.some((line) => line.startsWith("#EXT-X-"))) return url;

    const plsEntries = getPlsEntries(lines);
    const entries = plsEntries.length > 0 ? plsEntries : lines;
    const candidates = [
        ...entries.filter((entry) => ABSOLUTE_URL.test(entry)),
        ...entries.filter((entry) => RELATIVE_URL.test(entry))
    ];
    return candidates.map((entry) => parseStreamUrl(entry, url)).find(Boolean) ?? null;
};
