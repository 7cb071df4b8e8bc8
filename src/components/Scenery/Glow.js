import { useId } from "react";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

const GLOW_STOPS = [0, 0.1, 0.2, 0.35, 0.5, 0.75, 1];

/** A radial glow behind `children`, which are SVG shapes in a -100..100 coordinate system. */
const Glow = ({ color, size, opacity, children }) => {
    const gradientId = useId();

    return (
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
            <Defs>
                <RadialGradient id={gradientId}>
                    {GLOW_STOPS.map((offset) => (
                        <Stop
                            key={offset}
                            offset={offset}
                            stopColor={color}
                            stopOpacity={opacity * (1 - offset) ** 3}
                        />
                    ))}
                </RadialGradient>
            </Defs>
            <Circle r={100} fill={`url(#${gradientId})`} />
            {children}
        </Svg>
    );
};

export default Glow;
