/** The colours of the dimmed clock, by display name. */
export const CLOCK_COLORS = {
    White: "#f4f1ea",
    Amber: "#ffb86b",
    Orange: "#ff6b3d",
    Red: "#ff5a5a",
    Green: "#7fd6a4",
    Blue: "#9db4ff"
};
