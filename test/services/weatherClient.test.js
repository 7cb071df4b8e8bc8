import axios from "axios";

import { createForecastPayload } from "../../dev/createForecastPayload";
import { createDevice } from "../support/createDevice";

const COORDINATES = { lat: 53.55, lon: 9.99 };

const createClient = (fields) =>
    Object.assign(createDevice().services.weatherClient, fields);

const createPayload = (hourlyFields) => {
    const payload = createForecastPayload({
        date: "2027-01-11",
        utcOffsetSeconds: 3600,
        sampleName: "rain"
    });
    return { ...payload, hourly: { ...payload.hourly, ...hourlyFields } };
};

const fetchWithResponse = (status, data) =>
    createClient({ response: { status, data } }).fetchForecast(COORDINATES);

test("the request has the provider's URL and parameters", async () => {
    const client = createClient();

    await client.fetchForecast(COORDINATES);

    expect(axios.getUri(client.requests[0])).toBe(
        "https://api.open-meteo.com/v1/forecast?latitude=53.55&longitude=9.99&hourly=temperature_2m,precipitation,snowfall,wind_speed_10m,uv_index&timezone=auto&forecast_days=1"
    );
});

test("the parallel arrays are mapped to rows", async () => {
    const { forecast } = await fetchWithResponse(200, JSON.stringify(createPayload()));

    expect(forecast.hourly[16]).toEqual({
        time: "2027-01-11T16:00",
        tempC: 11.9,
        precipMm: 0.6,
        precipType: "rain",
        windKph: 14,
        uvIndex: 1
    });
});

test("an hour with snowfall has the type snow", async () => {
    const { forecast } = await createClient({ sampleName: "snow" }).fetchForecast(
        COORDINATES
    );

    expect(forecast.hourly[9].precipType).toBe("snow");
});

test("a null value stays null", async () => {
    const { forecast } = await fetchWithResponse(
        200,
        createPayload({ uv_index: Array(24).fill(null) })
    );

    expect(forecast.hourly[12].uvIndex).toBeNull();
});

test.each([
    ["status 400", 400, { error: true, reason: "Invalid latitude" }],
    ["status 429", 429, { error: true, reason: "Limit exceeded" }],
    ["an HTML body", 200, "<html>Sign in to Wi-Fi</html>"],
    ["a missing series", 200, createPayload({ snowfall: undefined })],
    ["a short series", 200, createPayload({ precipitation: [0, 0] })],
    [
        "only null temperatures",
        200,
        createPayload({ temperature_2m: Array(24).fill(null) })
    ],
    ["text in a series", 200, createPayload({ uv_index: Array(24).fill("2") })]
])("a response with %s fails with badResponse", async (_, status, data) => {
    expect(await fetchWithResponse(status, data)).toEqual({ failure: "badResponse" });
});

test("a request fails with noResponse after 8 s", async () => {
    const result = createClient({ delayMs: 8001 }).fetchForecast(COORDINATES);

    await jest.advanceTimersByTimeAsync(8000);

    expect(await result).toEqual({ failure: "noResponse" });
});
