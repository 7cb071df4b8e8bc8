import catalog from "../../../assets/countdowns/catalog.json";
import images from "../../../assets/countdowns/images";

/** Each design is `{ id, name, family, textColor, source }`. */
export const DESIGNS = catalog.map((entry) => ({ ...entry, source: images[entry.id] }));

export const DESIGN_FAMILIES = [...new Set(DESIGNS.map(({ family }) => family))];

export const findDesign = (designId) => DESIGNS.find(({ id }) => id === designId);
