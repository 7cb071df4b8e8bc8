/** A jet-lag plan for "alarm-1" to a destination 3 h ahead. */
export const createPlanFixture = (fields) => ({
    id: "plan-1",
    alarmId: "alarm-1",
    kind: "jetLag",
    placeName: "Dubai",
    targetZone: "Asia/Dubai",
    startDate: "2027-01-12",
    departureDate: "2027-01-15",
    stepMin: 60,
    targetOffsetMin: 180,
    ...fields
});
