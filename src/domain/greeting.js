/** `hour` is the local hour, 0..23. */
export const getGreeting = (hour) => {
    if (hour < 12) return "Good morning";
    return hour < 18 ? "Good afternoon" : "Good evening";
};
