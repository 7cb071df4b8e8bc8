export const PERMISSION_DENIED = "PERMISSION_DENIED";
export const NEWER_STORAGE_FORMAT = "NEWER_STORAGE_FORMAT";

export const FILE_TOO_LARGE = "FILE_TOO_LARGE";
export const DISK_FULL = "DISK_FULL";

// These codes are stored as RingEvent.fallbackReason.
export const SOUND_MISSING = "SOUND_MISSING";
export const SOUND_UNPLAYABLE = "SOUND_UNPLAYABLE";
export const SOUND_START_TIMEOUT = "SOUND_START_TIMEOUT";
export const SOUND_DROPPED = "SOUND_DROPPED";
export const STREAM_OFFLINE = "STREAM_OFFLINE";
export const STREAM_HTTP_ERROR = "STREAM_HTTP_ERROR";
export const STREAM_IS_WEB_PAGE = "STREAM_IS_WEB_PAGE";
export const PLAYLIST_INVALID = "PLAYLIST_INVALID";
export const PLAYLIST_TOO_LARGE = "PLAYLIST_TOO_LARGE";

export const createCodedError = (code, message) =>
    Object.assign(new Error(message), { code });
