import { useLayout } from "@/hooks/useLayout";

/** Returns the scenery's geometry, which is shared so that the sun does not jump on Start. */
export const useSunsetLayout = () => {
    const { width, height, isLandscape, isCompact } = useLayout();

    if (isLandscape) return { horizon: 0.68, sunX: 0.28, sunDiameter: height * 0.17 };
    return { horizon: isCompact ? 0.45 : 0.5, sunDiameter: width * 0.25 };
};
