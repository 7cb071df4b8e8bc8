import { useRouter } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import EmptyState from "@/components/EmptyState";
import IconButton from "@/components/IconButton";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import ScrollContent from "@/components/ScrollContent";
import { selectSortedCountdowns } from "@/state/reducers/countdownsReducer";
import { checkCountdownLimit } from "@/state/thunks/countdownThunks";
import { PALETTES } from "@/theme/palettes";

import CountdownGrid from "./CountdownGrid";
import ShareCapture from "./ShareCapture";

const CountdownsScreen = () => {
    const dispatch = useDispatch();
    const router = useRouter();
    const countdowns = useSelector(selectSortedCountdowns);
    const [sharedCountdown, setSharedCountdown] = useState(null);

    const handleAdd = () => {
        if (dispatch(checkCountdownLimit())) router.navigate("/countdowns/new");
    };

    // Android rejects a second share while the first one is open.
    const handleShare = (countdown) =>
        setSharedCountdown((current) => current ?? countdown);

    if (countdowns.length === 0) {
        return (
            <Screen
                background={<SceneryBackground palette={PALETTES.night} horizon={0.72} />}
            >
                <ScreenHeader title="Countdowns" />
                <ScrollContent>
                    <EmptyState
                        icon={Hourglass}
                        title="No countdowns yet"
                        message="Count the days to a trip, a birthday or anything else you look forward to."
                        action={{
                            label: "Add countdown",
                            icon: Plus,
                            onPress: handleAdd
                        }}
                    />
                </ScrollContent>
            </Screen>
        );
    }

    const shareCapture = sharedCountdown && (
        <ShareCapture
            countdown={sharedCountdown}
            onFinish={() => setSharedCountdown(null)}
        />
    );

    return (
        <Screen background={shareCapture}>
            <ScreenHeader title="Countdowns">
                <IconButton
                    label="Add countdown"
                    icon={Plus}
                    variant="primary"
                    onPress={handleAdd}
                />
            </ScreenHeader>
            <CountdownGrid countdowns={countdowns} onShare={handleShare} />
        </Screen>
    );
};

export default CountdownsScreen;
