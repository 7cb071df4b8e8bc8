import { findStreamUrl, isPlaylistUrl } from "@/domain/sounds/playlist";

const STREAM_URL = "http://radio.example:8000/live?sid=1&type=mp3";
const PLAYLIST_URL = "http://radio.example:8000/listen.m3u";

const PLAYLISTS = {
    "a bare M3U": [STREAM_URL],
    "an extended M3U": ["#EXTM3U", "#EXTINF:-1,Rádio Aurora ☀", STREAM_URL, ""],
    "an M3U with a logo": [
        '#EXTINF:-1 tvg-logo="http://radio.example/a.png",A',
        STREAM_URL
    ],
    "an M3U with blank and indented lines": ["", "#EXTM3U", " ", `\t${STREAM_URL}  `],
    "an M3U with an uncommented title": ["Aurora", STREAM_URL],
    "an M3U with another protocol first": ["mms://radio.example/live", STREAM_URL],
    "an M3U with a relative entry": ["#EXTM3U", "live?sid=1&type=mp3"],
    "an M3U with an upper-case scheme": [STREAM_URL.replace("http", "HTTP")],
    "a PLS": ["[playlist]", "NumberOfEntries=1", `File1=${STREAM_URL}`, "Length1=-1"],
    "a lower-case PLS with spaces": ["[Playlist]", `file1 = ${STREAM_URL}`],
    "a PLS without a header": [`File1=${STREAM_URL}`],
    "a PLS with quoted values": ["[playlist]", `File1="${STREAM_URL}"`],
    "a PLS out of order": [
        "[playlist]",
        "File10=http://mirror.example/",
        `File2=${STREAM_URL}`
    ],
    "a PLS with a URL as its title": [
        "[playlist]",
        "Title1=http://radio.example/",
        `File1=${STREAM_URL}`
    ]
};

describe.each([
    ["LF", "", "\n"],
    ["CR", "", "\r"],
    ["a BOM and CRLF", "\uFEFF", "\r\n"]
])("with %s", (encodingTitle, prefix, lineEnding) => {
    test.each(Object.entries(PLAYLISTS))("%s gives the stream URL", (title, lines) => {
        const text = prefix + lines.join(lineEnding);

        expect(findStreamUrl({ text, url: PLAYLIST_URL })).toBe(STREAM_URL);
    });
});

test.each([
    "#EXTM3U\n",
    "[playlist]\nNumberOfEntries=0",
    '<html>\n<a href="http://radio.example/">Not found</a>\n</html>',
    "file:///music/song.mp3",
    "C:\\Music\\song.mp3"
])("%j has no stream URL", (text) => {
    expect(findStreamUrl({ text, url: PLAYLIST_URL })).toBeNull();
});

test.each([
    ["https://radio.example/listen.pls?sid=1", true],
    ["https://radio.example/LISTEN.M3U", true],
    ["https://radio.example/generator?station=7&t=.m3u", true],
    ["https://radio.example/live.m3u8", false],
    ["https://stream.pls.example/live", false]
])("isPlaylistUrl(%s) is %s", (url, expected) => {
    expect(isPlaylistUrl(url)).toBe(expected);
});
