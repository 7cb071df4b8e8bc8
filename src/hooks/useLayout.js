import { useWindowDimensions } from "react-native";

/** `isCompact` marks a short screen: a small phone, or any phone in landscape. */
export const useLayout = () => {
    const { width, height, fontScale } = useWindowDimensions();
    return {
        width,
        height,
        fontScale,
        isLandscape: width > height,
        isCompact: height < 640
    };
};
