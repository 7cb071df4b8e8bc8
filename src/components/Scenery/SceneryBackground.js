import Moon from "./Moon";
import Ridges from "./Ridges";
import SceneryFrame from "./SceneryFrame";
import Sky from "./Sky";
import Sun from "./Sun";

/** Fills its parent. `horizon`, `sunX` and the optional `moon: { x, y }` are fractions of the parent's size. */
const SceneryBackground = ({
    palette,
    horizon = 0.58,
    sunX = 0.5,
    sunDiameter = 96,
    moon
}) => (
    <SceneryFrame palette={palette}>
        <Sky palette={palette} horizon={horizon} />
        {palette.sun && (
            <Sun sun={palette.sun} horizon={horizon} x={sunX} diameter={sunDiameter} />
        )}
        {moon && <Moon {...moon} />}
        <Ridges palette={palette} horizon={horizon} />
    </SceneryFrame>
);

export default SceneryBackground;
