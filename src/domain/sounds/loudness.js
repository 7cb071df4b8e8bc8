export const WAKE_LOUDNESS_LUFS = -16;
export const SLEEP_LOUDNESS_LUFS = -26;

/** A sound with both purposes has the wake loudness, since a player cannot amplify. */
export const getTargetLoudness = ({ purposes }) =>
    purposes.includes("wake") ? WAKE_LOUDNESS_LUFS : SLEEP_LOUDNESS_LUFS;

export const convertDbToGain = (decibels) => 10 ** (decibels / 20);
