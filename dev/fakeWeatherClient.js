import { AxiosError } from "axios";

import { getLocalDate, getUtcOffsetMin } from "@/domain/calendar";
import { createWeatherClient } from "@/services/weatherClient";

import { createForecastPayload } from "./createForecastPayload";

const waitForTimeout = (timeoutMs) =>
    new Promise((resolve) => setTimeout(resolve, timeoutMs));

/** The real client on an axios adapter that answers locally. */
export const createFakeWeatherClient = ({ clock, network }) => {
    const createTodayPayload = () =>
        createForecastPayload({
            date: getLocalDate(clock.getNow(), clock.getTimeZone()),
            utcOffsetSeconds: getUtcOffsetMin(clock.getNow(), clock.getTimeZone()) * 60,
            sampleName: client.sampleName
        });

    const handleRequest = async (config) => {
        const { delayMs } = client;
        const response = client.response ?? { status: 200, data: createTodayPayload() };
        client.requests.push(config);

        if (!network.isOnline)
            throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
        if (delayMs > 0) await waitForTimeout(Math.min(delayMs, config.timeout));
        if (delayMs > config.timeout) {
            throw new AxiosError(
                `timeout of ${config.timeout}ms exceeded`,
                AxiosError.ECONNABORTED,
                config
            );
        }
        if (!config.validateStatus(response.status)) {
            const message = `Request failed with status code ${response.status}`;
            throw new AxiosError(
                message,
                AxiosError.ERR_BAD_REQUEST,
                config,
                null,
                response
            );
        }
        return response;
    };

    const client = {
        ...createWeatherClient(handleRequest),
        sampleName: "rain",
        // An optional `{ status, data }` that replaces the sample.
        response: null,
        delayMs: 0,
        requests: []
    };
    return client;
};
