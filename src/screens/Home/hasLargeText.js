// Above this scale the feature labels no longer fit five to a row.
const MAX_REGULAR_FONT_SCALE = 1.2;

export const hasLargeText = (fontScale) => fontScale > MAX_REGULAR_FONT_SCALE;
