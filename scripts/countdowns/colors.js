module.exports = {
    BLUE: "#4f9be8",
    BROWN: "#a8683f",
    CORAL: "#ff7a5c",
    CREAM: "#fff4de",
    GOLD: "#ffc94d",
    GREEN: "#2f9266",
    NAVY: "#232a52",
    PINK: "#ff94b4",
    RED: "#e23f4c",
    SAND: "#f5d29a",
    SNOW: "#eef4ff",
    TEAL: "#2fbfb0",
    VIOLET: "#9577e6",
    WHITE: "#ffffff"
};
