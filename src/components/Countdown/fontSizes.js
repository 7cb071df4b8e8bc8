import { TEXT_AREA } from "@/domain/countdowns/cardLayout";

// Sizes are estimated instead of measured, so that a card is final in its first frame.

const MAX_VALUE_FONT_SIZE = 56;
const UNIT_SCALE = 0.4;

// Each option is at most 48 units high.
const TITLE_OPTIONS = [
    { fontSize: 19, lineCount: 2 },
    { fontSize: 16, lineCount: 2 },
    { fontSize: 13, lineCount: 3 },
    { fontSize: 10, lineCount: 4 }
];

const FIRST_SYMBOL_CODE_POINT = 0x2190;

/** Returns a width in em. Symbols, emoji and CJK characters are the widest. */
const estimateCharacterWidth = (character) => {
    if (character.codePointAt(0) >= FIRST_SYMBOL_CODE_POINT) return 1.25;
    if (/[mwMW@]/.test(character)) return 0.9;
    if (/[ ,.'fijlrt]/.test(character)) return 0.35;
    return /[a-z0-9]/.test(character) ? 0.57 : 0.7;
};

const estimateTextWidth = (text) =>
    [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);

/** Wraps at spaces, and inside a word only when it is wider than a line. */
const estimateLineCount = (text, fontSize) => {
    let filledLines = 0;
    for (const word of text.split(" ")) {
        const wordLines = (estimateTextWidth(`${word} `) * fontSize) / TEXT_AREA.width;
        const lineEnd = Math.ceil(filledLines);
        filledLines =
            (filledLines + wordLines > lineEnd ? lineEnd : filledLines) + wordLines;
    }
    return Math.ceil(filledLines);
};

/** Returns the largest `{ fontSize, lineCount }` at which `title` fits TEXT_AREA. */
export const getTitleMetrics = (title) => {
    const canFit = ({ fontSize, lineCount }) =>
        estimateLineCount(title, fontSize) <= lineCount;
    return TITLE_OPTIONS.find(canFit) ?? TITLE_OPTIONS.at(-1);
};

/** Returns the sizes at which `value` and `unit` fit one line of TEXT_AREA. */
export const getRemainingFontSizes = ({ value, unit = "" }) => {
    const lineWidth =
        estimateTextWidth(value) + estimateTextWidth(` ${unit}`) * UNIT_SCALE;
    const valueFontSize = Math.min(TEXT_AREA.width / lineWidth, MAX_VALUE_FONT_SIZE);
    return { valueFontSize, unitFontSize: valueFontSize * UNIT_SCALE };
};
