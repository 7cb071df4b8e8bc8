import { formatTime } from "@/utils/format";

import { isPaused } from "./ringEvent";

export const describeSnooze = (ringEvent, timeFormat) =>
    `${isPaused(ringEvent) ? "Paused" : "Snoozed"} until ${formatTime(ringEvent.resumeAt, timeFormat)}`;
