// An approximate position varies by a few kilometres while the device is stationary.
const MIN_MOVEMENT_DEGREES = 0.05;

const roundDegrees = (degrees) => Math.round(degrees * 100) / 100;

/** Returns the Settings fields of a location. Two decimals (about 1 km) are all that is stored or sent. */
export const toLocationSettings = ({ lat, lon, name = null }) => ({
    lastLat: roundDegrees(lat),
    lastLon: roundDegrees(lon),
    placeName: name
});

export const hasMoved = (previous, current) =>
    Math.hypot(current.lat - previous.lat, current.lon - previous.lon) >
    MIN_MOVEMENT_DEGREES;
