import { useState } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import Screen from "@/components/Screen";
import Sheet from "@/components/Sheet";
import { useLayout } from "@/hooks/useLayout";
import { nightClockDimmed } from "@/state/reducers/nightClockReducer";

import ActivityChips from "./ActivityChips";
import HomeClock from "./HomeClock";
import HomeScenery from "./HomeScenery";
import LandscapeLayout from "./LandscapeLayout";
import PortraitLayout from "./PortraitLayout";
import { useNotices } from "./useNotices";

const MIN_HEIGHT_FOR_TWO_NOTICES = 800;

const AwakeHome = ({ hasLockWarning }) => {
    const dispatch = useDispatch();
    const { height, isLandscape } = useLayout();
    const notices = useNotices({ hasLockWarning });
    const visibleNotices = notices.slice(0, height < MIN_HEIGHT_FOR_TWO_NOTICES ? 1 : 2);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (isSheetOpen && notices.length === 0) setIsSheetOpen(false);

    const dimClock = () => dispatch(nightClockDimmed());

    const noticesSheet = isSheetOpen && (
        <Sheet title="Notices" onClose={() => setIsSheetOpen(false)}>
            {notices}
        </Sheet>
    );

    const chips = (
        <ActivityChips
            hiddenNoticeCount={notices.length - visibleNotices.length}
            onNoticesPress={() => setIsSheetOpen(true)}
        />
    );

    const Layout = isLandscape ? LandscapeLayout : PortraitLayout;

    return (
        <Screen
            background={<HomeScenery hasMoon={notices.length === 0} />}
            overlay={noticesSheet}
        >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
                <Pressable
                    testID="home-backdrop"
                    accessible={false}
                    focusable={false}
                    onPress={dimClock}
                    style={styles.grow}
                >
                    <Layout
                        clock={<HomeClock onPress={dimClock} />}
                        notices={visibleNotices}
                        chips={chips}
                    />
                </Pressable>
            </ScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

export default AwakeHome;
