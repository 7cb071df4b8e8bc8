// The design generator loads this module in Node, so it has no imports.
// Lengths are design units; a card scales them to its own width.

export const CARD_SIZE = { width: 360, height: 270 };

/** Every design keeps a contrast of 4.5:1 with its text colour at each pixel of this area. */
export const TEXT_AREA = { left: 20, top: 18, width: 196, height: 130 };

/** The size in pixels of a design file and of a shared image. */
export const IMAGE_SIZE = { width: 1080, height: 810 };

export const getCardHeight = (width) => (width * CARD_SIZE.height) / CARD_SIZE.width;
