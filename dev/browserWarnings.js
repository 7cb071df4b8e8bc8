/** Library warnings that only a browser logs. */
export const BROWSER_WARNINGS = [
    // react-native-progress wraps an SVG in Animated, which passes it a native-only prop.
    /non-boolean attribute[\s\S]*collapsable/
];
