import { formatTimeOfDay } from "@/utils/format";

import { getRowHour } from "./hourlyRows";

const PRECIP_NAMES = { rain: "Rain", snow: "Snow" };

const hasPrecipitation = ({ precipType }) => precipType !== "none";

// A row holds the precipitation of the hour before its time.
const getStartHour = (row) => getRowHour(row) - 1;

/** Describes the current or next period of rain or snow: "Rain from 14:00". */
export const describeOutlook = ({ rows, currentHour }, timeFormat) => {
    // No row covers the last hour of the day, so the hour before it is used.
    const firstHour = Math.min(currentHour, getStartHour(rows.at(-1)));
    const remainingRows = rows.filter((row) => getStartHour(row) >= firstHour);
    const wetRow = remainingRows.find(hasPrecipitation);
    if (!wetRow) return rows.some(hasPrecipitation) ? "Dry from now on" : "Dry all day";

    const name = PRECIP_NAMES[wetRow.precipType];
    const formatStart = (row) => formatTimeOfDay(getStartHour(row) * 60, timeFormat);
    if (wetRow !== remainingRows[0]) return `${name} from ${formatStart(wetRow)}`;

    const dryRow = remainingRows.find((row) => !hasPrecipitation(row));
    return dryRow ? `${name} until ${formatStart(dryRow)}` : `${name} into the night`;
};
