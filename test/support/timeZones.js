// Includes half-hour and 45-minute offsets, a 30-minute transition, transitions at
// midnight, and both sides of the date line. rrule-temporal reads Node's zone data, so
// each zone must have the same rules there as in moment-timezone.
export const TIME_ZONES = [
    "Europe/Berlin",
    "Europe/London",
    "America/Los_Angeles",
    "America/St_Johns",
    "America/Santiago",
    "Atlantic/Azores",
    "Asia/Beirut",
    "Asia/Kolkata",
    "Australia/Lord_Howe",
    "Pacific/Chatham",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago"
];
