export const colors = {
    background: "#10141b",
    surface: "#1a202b",
    // Translucent fills for use on scenery.
    glass: "rgba(16, 20, 27, 0.72)",
    control: "rgba(255, 255, 255, 0.1)",
    track: "#3a4252",
    divider: "rgba(255, 255, 255, 0.07)",
    scrim: "rgba(4, 6, 10, 0.7)",
    text: "#f4f1ea",
    textSecondary: "#a3abbb",
    accent: "#ffb86b",
    onAccent: "#2a1600",
    info: "#9db4ff",
    success: "#7fd6a4",
    errorText: "#ff9d94",
    errorBanner: "#b3261e",
    black: "#000000",
    white: "#ffffff"
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 32 };

export const radii = { field: 14, card: 22, round: 999 };

export const sizes = {
    touchTarget: 48,
    row: 56,
    button: 64,
    icon: 20,
    contentWidth: 600,
    panelWidth: 420
};

export const durations = { control: 200, dimming: 1000, scenery: 3000 };

export const fonts = {
    extraLight: "Roboto_200ExtraLight",
    light: "Roboto_300Light",
    regular: "Roboto_400Regular",
    medium: "Roboto_500Medium"
};

export const typography = {
    display: {
        fontFamily: fonts.extraLight,
        fontSize: 112,
        fontVariant: ["tabular-nums"]
    },
    numeral: {
        fontFamily: fonts.light,
        fontSize: 48,
        letterSpacing: -1,
        fontVariant: ["tabular-nums"]
    },
    headline: { fontFamily: fonts.light, fontSize: 30 },
    title: { fontFamily: fonts.regular, fontSize: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    button: { fontFamily: fonts.medium, fontSize: 17 },
    label: { fontFamily: fonts.medium, fontSize: 14 },
    caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 }
};
