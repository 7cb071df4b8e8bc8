import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import PermissionBanner from "@/components/PermissionBanner";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import TestAlarmButton from "@/components/TestAlarmButton";
import { TEST_ALARM_DELAY_SECONDS } from "@/domain/testAlarm";
import { usePermissionPrimer } from "@/hooks/usePermissionPrimer";
import { useServices } from "@/hooks/useServices";
import { spacing } from "@/theme/tokens";

import PermissionList from "./PermissionList";
import RingHistory from "./RingHistory";
import { HELP_TOPICS } from "./helpTopics";

const ReadinessScreen = () => {
    const { platform } = useServices();
    const { runAfterPrimer, primerSheet } = usePermissionPrimer();

    return (
        <Screen overlay={primerSheet}>
            <ScreenHeader title="Ready to wake you" />
            <ScrollContent>
                <PermissionBanner />
                <SectionTitle>Permissions</SectionTitle>
                <PermissionList />

                <SectionTitle>Try it</SectionTitle>
                <Card>
                    <View style={styles.testAlarm}>
                        <AppText>
                            A test rings after {TEST_ALARM_DELAY_SECONDS} seconds, with
                            the light, sound and volume of your next alarm.
                        </AppText>
                        <TestAlarmButton runAfterPrimer={runAfterPrimer} />
                    </View>
                </Card>

                <SectionTitle>What Slowdawn can’t check</SectionTitle>
                <Card>
                    {HELP_TOPICS[platform].map((rowProps) => (
                        <Row key={rowProps.label} {...rowProps} />
                    ))}
                </Card>

                <SectionTitle>Recent alarms</SectionTitle>
                <RingHistory />
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    testAlarm: { gap: spacing.md, paddingVertical: spacing.lg }
});

export default ReadinessScreen;
