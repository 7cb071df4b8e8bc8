import Shirt from "lucide-react-native/icons/shirt";
import Umbrella from "lucide-react-native/icons/umbrella";
import Svg, { Path } from "react-native-svg";

/** Creates a `glyph` for Icon from outlines on Lucide's 24-unit grid. */
const createGlyph = (...outlines) => {
    const Glyph = ({ size, color, strokeWidth }) => (
        <Svg width={size} height={size} viewBox="0 0 24 24">
            <Path
                d={outlines.join(" ")}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
    return Glyph;
};

const TORSO = "M6.5 9v11.5a1 1 0 0 0 1 1h9a1 1 0 0 0 1-1V9";
const SLEEVES =
    "M8.5 3.5 5 4.8Q3.3 5.5 3.1 7.3L2 17.4q0 1.1 1 1.1h3.5 M15.5 3.5 19 4.8q1.7.7 1.9 2.5L22 17.4q0 1.1-1 1.1h-3.5";

export const CLOTHING_ICONS = {
    umbrella: Umbrella,
    tShirt: Shirt,
    lightLayers: createGlyph(
        TORSO,
        SLEEVES,
        "M8.5 3.5a3.5 3.2 0 0 0 7 0",
        "M9.5 12h5 M9.5 15.5h5"
    ),
    jacket: createGlyph(
        TORSO,
        SLEEVES,
        "M9 2.5h6l.5 1L12 8.5l-3.5-5Z",
        "M12 8.5v13",
        "M9.6 14.5l-.7 2.5 M14.4 14.5l.7 2.5"
    ),
    coat: createGlyph(
        "M9 2 6 3.3q-1.4.6-1.6 2.2L3 15.5l4 .5 M15 2l3 1.3q1.4.6 1.6 2.2l1.4 10-4 .5",
        "M7.5 8v4.5L6.2 21q0 1 1 1h9.6q1 0 1-1l-1.3-8.5V8",
        "M9 2h6l-3 6.5Z M12 8.5V22 M7.5 12.5h9"
    ),
    warmCoat: createGlyph(
        "M8.3 6.5C7.7 3.5 9.5 1.5 12 1.5s4.3 2 3.7 5L12 9Z",
        "M8.3 6.5 5.3 7.6Q3.5 8.3 3.2 10L2 18q0 1 1 1h3.5 M15.7 6.5l3 1.1q1.8.7 2.1 2.4l1.2 8q0 1-1 1h-3.5",
        "M6.5 11.5v10a1 1 0 0 0 1 1h9a1 1 0 0 0 1-1v-10",
        "M12 9v13.5 M6.5 14h11 M6.5 18h11"
    ),
    boots: createGlyph(
        "M4 2.5h9a1 1 0 0 1 1 1v2a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1v-2a1 1 0 0 1 1-1Z",
        "M4 6.5v14a1 1 0 0 0 1 1h3.5l1-1 1.5 1h9.5a1 1 0 0 0 1-1V18c0-2.5-1.5-3.6-4-4.2S13 12.5 13 10V6.5",
        "M4 18h17.5 M13 9.5h-2.5 M14 12.5l-2 1.3"
    ),
    hat: createGlyph(
        "M12 2.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4Z",
        "M4.5 16v-2a7.5 7.5 0 0 1 15 0v2",
        "M4 16h16a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1Z",
        "M7.5 16v5 M12 16v5 M16.5 16v5"
    ),
    gloves: createGlyph(
        "M9 18 4.2 12.6a2 2 0 0 1 2.9-2.8L8.5 11V7.5a5.5 5.5 0 0 1 11 0V12c0 2.5-.7 4.3-1.5 6",
        "M9 18h9a1 1 0 0 1 1 1v2a1 1 0 0 1-1 1H9a1 1 0 0 1-1-1v-2a1 1 0 0 1 1-1Z",
        "M14 8v5 M11.8 9.25l4.4 2.5 M16.2 9.25l-4.4 2.5"
    ),
    sunglasses: createGlyph(
        "M2 12h8v2a4 4 0 0 1-8 0Z M14 12h8v2a4 4 0 0 1-8 0Z M10 13h4",
        "M2 12l2.6-5q.8-1.5 2.6-1.5 M22 12l-2.6-5q-.8-1.5-2.6-1.5",
        "M5.3 15.6l1.4-1.4 M17.3 15.6l1.4-1.4"
    ),
    sunscreen: createGlyph(
        "M5 2h14l-2.8 15.2q-.2.8-1 .8H8.8q-.8 0-1-.8Z",
        "M9 18v3a1 1 0 0 0 1 1h4a1 1 0 0 0 1-1v-3",
        "M12 7.5a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3Z",
        "M12 5.2v.2 M12 12.6v.2 M8.7 7.1l.2.1 M15.1 10.8l.2.1 M15.3 7.1l-.2.1 M8.9 10.8l-.2.1"
    )
};
