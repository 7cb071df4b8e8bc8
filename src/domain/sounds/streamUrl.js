const STREAM_PROTOCOLS = ["http:", "https:"];

/** Returns the normalised http or https URL of `text`, relative to an optional `baseUrl`, or null. */
export const parseStreamUrl = (text, baseUrl) => {
    if (!URL.canParse(text, baseUrl)) return null;

    const { href, protocol } = new URL(text, baseUrl);
    return STREAM_PROTOCOLS.includes(protocol) ? href : null;
};
