import { useEffect } from "react";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming
} from "react-native-reanimated";

import { durations } from "@/theme/tokens";

/** Fades in on mount while it moves up by `offsetY`. */
const FadeInView = ({
    duration = durations.control,
    offsetY = 0,
    style,
    ...viewProps
}) => {
    const progress = useSharedValue(0);
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ translateY: offsetY * (1 - progress.get()) }]
    }));

    useEffect(() => {
        progress.set(withTiming(1, { duration }));
    }, [duration, progress]);

    return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
};

export default FadeInView;
