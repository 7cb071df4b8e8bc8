// The browser tests import this file too, so it imports no application module.

export const createStationFixture = (fields) => ({
    id: "station-1",
    kind: "radio",
    name: "Dawn FM",
    streamUrl: "https://radio.example/live",
    ...fields
});

export const createOwnFileFixture = (fields) => ({
    id: "file-1",
    kind: "userFile",
    name: "Garden recording",
    localUri: "file-1.mp3",
    ...fields
});
