import {
    getClothingIds,
    getCondition,
    summarizeDaytime
} from "@/domain/weather/clothing";

import {
    SNOW_FIELDS,
    createRainFields,
    createRowsFixture
} from "../support/weatherFixtures";

const getClothingForRows = (fieldsByHour, sharedFields) =>
    getClothingIds(summarizeDaytime(createRowsFixture(fieldsByHour, sharedFields)));

test.each([
    [4.9, ["coat", "hat", "gloves"]],
    [5, ["jacket"]],
    [15, ["jacket"]],
    [15.1, ["lightLayers"]],
    [25, ["lightLayers"]],
    [25.1, ["tShirt"]]
])("a maximum of %s °C recommends %j", (tempC, expected) => {
    expect(getClothingForRows({ 14: { tempC } }, { tempC: 0 })).toEqual(expected);
});

test.each([
    [0.2, ["jacket"]],
    [0.3, ["umbrella", "jacket"]]
])("%s mm of rain recommends %j", (precipMm, expected) => {
    expect(getClothingForRows({ 9: createRainFields(precipMm) })).toEqual(expected);
});

test.each([
    [5.95, ["jacket"]],
    [6, ["jacket", "sunglasses", "sunscreen"]]
])("UV index %s recommends %j", (uvIndex, expected) => {
    expect(getClothingForRows({ 12: { uvIndex } })).toEqual(expected);
});

test.each([
    [6, ["jacket"]],
    [7, ["umbrella", "jacket"]],
    [21, ["umbrella", "jacket"]],
    [22, ["jacket"]]
])("rain in the row of hour %s recommends %j", (hour, expected) => {
    expect(getClothingForRows({ [hour]: createRainFields(3) })).toEqual(expected);
});

test("rain is summed over the rows", () => {
    const rainFields = createRainFields(0.1);

    expect(
        getClothingForRows({ 8: rainFields, 12: rainFields, 16: rainFields })
    ).toContain("umbrella");
});

test.each([
    [-2, ["warmCoat", "boots", "hat", "gloves"]],
    [6, ["warmCoat", "boots"]]
])("snow at %s °C recommends only %j", (tempC, expected) => {
    expect(getClothingForRows({ 9: SNOW_FIELDS }, { tempC })).toEqual(expected);
});

test("a null temperature does not count as 0 °C", () => {
    const rows = createRowsFixture({ 12: { tempC: null } }, { tempC: -4 });

    expect(summarizeDaytime(rows).maxTempC).toBe(-4);
});

test.each([
    ["snow", { 8: createRainFields(3), 9: SNOW_FIELDS }],
    ["rain", { 8: createRainFields(3), 12: { uvIndex: 7 } }],
    ["sunny", { 12: { uvIndex: 7 } }],
    ["dry", {}]
])("the condition is %s for the rows %j", (expected, fieldsByHour) => {
    expect(getCondition(summarizeDaytime(createRowsFixture(fieldsByHour)))).toBe(
        expected
    );
});
