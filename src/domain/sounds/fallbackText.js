import {
    PLAYLIST_INVALID,
    PLAYLIST_TOO_LARGE,
    SOUND_DROPPED,
    SOUND_MISSING,
    SOUND_START_TIMEOUT,
    SOUND_UNPLAYABLE,
    STREAM_HTTP_ERROR,
    STREAM_IS_WEB_PAGE,
    STREAM_OFFLINE
} from "../errors";
import { FALLBACK_SOUND_ID, findBuiltinSound } from "./builtinSounds";
import { MAX_PLAYLIST_KB } from "./soundLimits";

export const FALLBACK_SOUND_NAME = findBuiltinSound(FALLBACK_SOUND_ID).name;

const REASON_TEXTS = {
    [SOUND_MISSING]: "The sound is no longer on this phone.",
    [SOUND_UNPLAYABLE]: "The sound couldn’t be played.",
    [SOUND_START_TIMEOUT]: "The sound didn’t start in time.",
    [SOUND_DROPPED]: "The sound cut out.",
    [STREAM_OFFLINE]: "No connection to the station.",
    [STREAM_HTTP_ERROR]: "The station isn’t available.",
    [STREAM_IS_WEB_PAGE]: "The address is a web page, not a stream.",
    [PLAYLIST_INVALID]: "The station’s playlist has no stream.",
    [PLAYLIST_TOO_LARGE]: `The station’s playlist is over ${MAX_PLAYLIST_KB} KB.`
};

/** Returns one full sentence for `code`. An unknown code reads as SOUND_UNPLAYABLE. */
export const describeFallbackReason = (code) =>
    REASON_TEXTS[code] ?? REASON_TEXTS[SOUND_UNPLAYABLE];
