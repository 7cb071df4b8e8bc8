import { formatTime } from "@/utils/format";

import {
    formatPrecipitation,
    formatTemperature,
    formatUvIndex
} from "./formatMeasurements";

const describeRain = ({ rainMm }, units) =>
    `${formatPrecipitation(rainMm, units)} of rain`;
const describeSnow = () => "Snow today";
const describeHigh = ({ maxTempC }, units) =>
    `Up to ${formatTemperature(maxTempC, units)}`;
const describeUv = ({ maxUvIndex }) => `UV index ${formatUvIndex(maxUvIndex)}`;

const CLOTHING_TEXTS = {
    umbrella: { name: "Umbrella", describeReason: describeRain },
    warmCoat: { name: "Warm coat", describeReason: describeSnow },
    boots: { name: "Boots", describeReason: describeSnow },
    coat: { name: "Coat", describeReason: describeHigh },
    hat: { name: "Hat", describeReason: describeHigh },
    gloves: { name: "Gloves", describeReason: describeHigh },
    jacket: { name: "Jacket", describeReason: describeHigh },
    lightLayers: { name: "Light layers", describeReason: describeHigh },
    tShirt: { name: "T-shirt", describeReason: describeHigh },
    sunglasses: { name: "Sunglasses", describeReason: describeUv },
    sunscreen: { name: "Sunscreen", describeReason: describeUv }
};

/** Returns `{ id, name, reason }` for each item that the forecast recommends. */
export const describeClothing = ({ clothingIds, daytime }, units) =>
    clothingIds.map((id) => {
        const { name, describeReason } = CLOTHING_TEXTS[id];
        return { id, name, reason: describeReason(daytime, units) };
    });

export const describeTemperatureRange = ({ wholeDay: { minTempC, maxTempC } }, units) =>
    `${formatTemperature(minTempC, units)} to ${formatTemperature(maxTempC, units)}`;

export const describeUpdateTime = ({ fetchedAt }, timeFormat) =>
    `Updated ${formatTime(fetchedAt, timeFormat)}`;
