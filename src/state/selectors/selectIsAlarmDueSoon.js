import { getRingAt } from "@/domain/ring/ringEvent";
import { HOUR_MS } from "@/utils/time";

import { selectNow } from "../reducers/clockReducer";
import { selectNextAlarmRing } from "./ringSelectors";

const DUE_SOON_MS = 12 * HOUR_MS;

export const selectIsAlarmDueSoon = (state) => {
    const ring = selectNextAlarmRing(state);
    return ring !== null && getRingAt(ring.ringEvent) - selectNow(state) <= DUE_SOON_MS;
};
