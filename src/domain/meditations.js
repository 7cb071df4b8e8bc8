export const MEDITATION_CATEGORIES = [
    { value: "sleep", label: "Sleep", closingText: "Sleep well." },
    { value: "relax", label: "Relax", closingText: "Stay for as long as you like." },
    {
        value: "morning",
        label: "Morning mindfulness",
        closingText: "Go gently into your day."
    }
];

// scripts/meditations writes each track and its JSON file, `{ durationMin, captions }`.
export const MEDITATIONS = [
    {
        id: "body-scan",
        title: "Body scan for sleep",
        description: "Grow heavy and still, from your toes to your forehead.",
        category: "sleep",
        ...require("../../assets/audio/meditations/body-scan.json"),
        source: require("../../assets/audio/meditations/body-scan.m4a")
    },
    {
        id: "quiet-forest",
        title: "The quiet forest",
        description: "Follow a path at dusk to a bed of moss under an old oak.",
        category: "sleep",
        ...require("../../assets/audio/meditations/quiet-forest.json"),
        source: require("../../assets/audio/meditations/quiet-forest.m4a")
    },
    {
        id: "let-the-day-go",
        title: "Let the day go",
        description: "Look back over today, and set down what can wait.",
        category: "relax",
        ...require("../../assets/audio/meditations/let-the-day-go.json"),
        source: require("../../assets/audio/meditations/let-the-day-go.m4a")
    },
    {
        id: "soften-and-release",
        title: "Soften and release",
        description: "Tighten a few muscles at a time, and feel them let go.",
        category: "relax",
        ...require("../../assets/audio/meditations/soften-and-release.json"),
        source: require("../../assets/audio/meditations/soften-and-release.m4a")
    },
    {
        id: "first-light",
        title: "First light",
        description: "Wake one sense at a time, before you leave the bed.",
        category: "morning",
        ...require("../../assets/audio/meditations/first-light.json"),
        source: require("../../assets/audio/meditations/first-light.m4a")
    },
    {
        id: "clear-start",
        title: "A clear start",
        description: "Count a few breaths, and choose a word for the day.",
        category: "morning",
        ...require("../../assets/audio/meditations/clear-start.json"),
        source: require("../../assets/audio/meditations/clear-start.m4a")
    }
];

export const findMeditation = (meditationId) =>
    MEDITATIONS.find(({ id }) => id === meditationId) ?? null;

export const getClosingText = ({ category }) =>
    MEDITATION_CATEGORIES.find(({ value }) => value === category).closingText;

/** A caption lasts until the next one starts. Returns null before the first. */
export const getCaptionText = ({ captions }, positionSeconds) =>
    captions.findLast(({ startSeconds }) => startSeconds <= positionSeconds)?.text ??
    null;

/** Returns the payload of trackStarted. */
export const createMeditationTrack = ({ id, title, category, durationMin, source }) => ({
    id,
    title,
    source,
    durationSeconds: durationMin * 60,
    route: `/meditation/${id}`,
    endsOnNightClock: category === "sleep"
});
