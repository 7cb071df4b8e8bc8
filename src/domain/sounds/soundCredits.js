import credits from "../../../assets/audio/licences/credits.json";

/** The third-party works in the built-in sounds: `{ work, author, licence, url }`. */
export const SOUND_CREDITS = credits;

export const describeSoundCredit = ({ id, category }) => {
    if (category === "music") return "Composed for Slowdawn";

    const authors = credits
        .filter(({ soundIds }) => soundIds.includes(id))
        .map(({ author }) => author);
    return authors.length > 0
        ? `Recorded by ${authors.join(" and ")}`
        : "Made for Slowdawn";
};
