import { getCityIndex } from "./cityIndex";
import { normalizeSearchText } from "./normalizeSearchText";

const MAX_RESULT_COUNT = 20;

const filterByPrefix = (entries, prefix) => {
    const wordStart = ` ${prefix}`;
    return entries.filter(({ keywords }) => keywords.includes(wordStart));
};

/**
 * Returns the cities in whose name, region or country each word of `query` starts a word.
 * Exact names come first, then names that start with `query`; larger cities win a tie.
 */
export const searchCities = (query) => {
    const queryKey = normalizeSearchText(query).trim();
    if (queryKey === "") return [];

    const matches = queryKey.split(/\s+/).reduce(filterByPrefix, getCityIndex());
    const rankedMatches = [
        matches.filter(
            ({ nameKey, aliasKey }) => nameKey === queryKey || aliasKey === queryKey
        ),
        matches.filter(({ nameKey }) => nameKey.startsWith(queryKey)),
        matches
    ].flatMap((entries) => entries.slice(0, MAX_RESULT_COUNT));

    return [...new Set(rankedMatches)].slice(0, MAX_RESULT_COUNT).map(({ city }) => city);
};

/** Returns the text that tells namesakes apart: "Oregon, United States". */
export const describeCityArea = ({ name, region, country }) =>
    region && region !== name ? `${region}, ${country}` : country;
