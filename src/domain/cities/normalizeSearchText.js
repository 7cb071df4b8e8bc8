// NFD does not decompose these letters.
const ASCII_EQUIVALENTS = {
    ß: "ss",
    æ: "ae",
    œ: "oe",
    ø: "o",
    ł: "l",
    đ: "d",
    ð: "d",
    ı: "i"
};

/** Removes case, accents and punctuation from `text`, expands "St", and keeps line breaks. */
export const normalizeSearchText = (text) =>
    text
        .toLowerCase()
        .normalize("NFD")
        .replace(/[\u0300-\u036f'‘’ʻ]/g, "")
        .replace(/[ßæœøłđðı]/g, (letter) => ASCII_EQUIVALENTS[letter])
        .replace(/[-–.,/|()&\t\u00a0]/g, " ")
        .replace(/ {2,}/g, " ")
        .replace(/\bst /g, "saint ");
