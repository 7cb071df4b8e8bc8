/** `hour` is the local hour, 0..23. */
export const getDayPeriod = (hour) => {
    if (hour < 12) return "morning";
    return hour < 18 ? "afternoon" : "evening";
};
