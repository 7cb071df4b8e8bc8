import moment from "moment-timezone";

import { getCityIndex } from "@/domain/cities/cityIndex";
import { describeCityArea, searchCities } from "@/domain/cities/searchCities";

test("a city has its region, country, coordinates and zone", () => {
    expect(searchCities("Munich")[0]).toEqual({
        name: "Munich",
        region: "Bavaria",
        country: "Germany",
        lat: 48.14,
        lon: 11.58,
        timeZone: "Europe/Berlin"
    });
});

test.each([
    ["sao paulo", "São Paulo"],
    ["ZURICH", "Zürich"],
    ["  new   york ", "New York City"],
    ["lodz", "Łódź"],
    ["İSTANBUL", "Istanbul"],
    ["xi'an", "Xi’an"],
    ["saint louis", "St. Louis"],
    ["St. Petersburg", "Saint Petersburg"],
    ["port au prince", "Port-au-Prince"],
    ["München", "Munich"],
    ["Cologne", "Köln"],
    ["Japan", "Tokyo"]
])("the query %j finds %s first", (query, expected) => {
    expect(searchCities(query)[0].name).toBe(expected);
});

test.each([
    ["Portland", "Oregon, United States"],
    ["Portland, Maine", "Maine, United States"],
    ["Springfield MO", "Missouri, United States"],
    ["london canada", "Ontario, Canada"],
    ["Hamburg", "Germany"]
])("the first result for %j is in %s", (query, expected) => {
    expect(describeCityArea(searchCities(query)[0])).toBe(expected);
});

test("an exact name ranks above a larger partial match", () => {
    expect(searchCities("york")[0].name).toBe("York");
});

test.each(["", " , ", "xyzzy", "[a-z]*", "🌧️"])(
    "the query %j has no results",
    (query) => {
        expect(searchCities(query)).toEqual([]);
    }
);

test("a search returns at most 20 cities", () => {
    expect(searchCities("s")).toHaveLength(20);
});

test("every city's zone exists in moment-timezone", () => {
    expect(getCityIndex().filter(({ city }) => !moment.tz.zone(city.timeZone))).toEqual(
        []
    );
});

test("each of the 10,000 cities has a distinct label", () => {
    const labels = getCityIndex().map(
        ({ city }) => `${city.name}, ${describeCityArea(city)}`
    );

    expect(new Set(labels).size).toBe(10_000);
});
