export const PERMISSION_DENIED = "PERMISSION_DENIED";
export const NEWER_STORAGE_FORMAT = "NEWER_STORAGE_FORMAT";

// These codes are stored as RingEvent.fallbackReason.
export const SOUND_MISSING = "SOUND_MISSING";
export const SOUND_UNPLAYABLE = "SOUND_UNPLAYABLE";
export const SOUND_START_TIMEOUT = "SOUND_START_TIMEOUT";
export const SOUND_DROPPED = "SOUND_DROPPED";

export const createCodedError = (code, message) =>
    Object.assign(new Error(message), { code });
