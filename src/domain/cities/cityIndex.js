import { normalizeSearchText } from "./normalizeSearchText";

// Hermes normalises through a platform call, so a column is normalised as one string.
const normalizeColumn = (texts) => normalizeSearchText(texts.join("\n")).split("\n");

const parseRegion = (text) => {
    const [region] = text.split("|");
    return region;
};

const parseZone = (text) => {
    const [timeZone, country, countryCodes] = text.split("|");
    return {
        timeZone,
        country,
        countryKey: normalizeSearchText(`${country} ${countryCodes}`)
    };
};

/** `table` is the output of scripts/generateCities.js. */
const createCityIndex = (table) => {
    const nameKeys = normalizeColumn(table.names);
    const regionKeys = normalizeColumn(table.regions.values);
    const regions = table.regions.values.map(parseRegion);
    const zones = table.zones.values.map(parseZone);

    return table.names.map((name, index) => {
        const regionIndex = table.regions.indexes[index];
        const { timeZone, country, countryKey } = zones[table.zones.indexes[index]];
        const nameKey = nameKeys[index];
        const aliasKey =
            index in table.aliases ? normalizeSearchText(table.aliases[index]) : "";

        return {
            nameKey,
            aliasKey,
            keywords: ` ${nameKey} ${aliasKey} ${regionKeys[regionIndex]} ${countryKey}`,
            city: {
                name,
                region: regions[regionIndex],
                country,
                lat: table.latHundredths[index] / 100,
                lon: table.lonHundredths[index] / 100,
                timeZone
            }
        };
    });
};

let cityIndex;

/**
 * Returns `{ city, nameKey, aliasKey, keywords }` for each city, largest first. Each word
 * of `keywords` follows a space. The first call loads the table.
 */
export const getCityIndex = () => {
    cityIndex ??= createCityIndex(require("../../../assets/cities/cities.json"));
    return cityIndex;
};
