import Constants from "expo-constants";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Radio from "lucide-react-native/icons/radio";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Row from "@/components/Row";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import { SOUND_CREDITS } from "@/domain/sounds/soundCredits";
import { PALETTES } from "@/theme/palettes";
import { colors, radii, spacing } from "@/theme/tokens";

import CreditList from "./CreditList";
import { OTHER_CREDITS } from "./credits";

// The near ridge of PALETTES.dusk equals the background, which would hide the lower edge.
const HERO_PALETTE = { ...PALETTES.dusk, ridges: ["#8a4560", "#271d33"] };

const AboutScreen = () => (
    <Screen>
        <ScreenHeader title="About" />
        <ScrollContent>
            <View style={styles.hero}>
                <SceneryBackground
                    palette={HERO_PALETTE}
                    horizon={0.7}
                    sunX={0.78}
                    sunDiameter={44}
                />
                <AppText variant="headline">Slowdawn</AppText>
                <AppText variant="caption">
                    Version {Constants.expoConfig.version}
                </AppText>
            </View>
            <Card>
                <Row
                    icon={HeartPulse}
                    iconColor={colors.accent}
                    label="Slowdawn is not a medical product"
                    description="It doesn’t diagnose or treat any condition. If you often sleep badly, talk to a doctor."
                />
            </Card>

            <SectionTitle>What leaves your phone</SectionTitle>
            <Card>
                <Row
                    icon={CloudSun}
                    label="Your rough location, for the weather"
                    description="Once you choose a place, Open-Meteo receives it, rounded to about 1 km."
                />
                <Row
                    icon={Radio}
                    label="A request to your radio station"
                    description="Only while you play or test a station that you added."
                />
                <Row
                    icon={ShieldCheck}
                    label="Nothing else, unless you share it"
                    description="No account, ads or tracking. Your phone’s own backup may include your alarms and settings."
                />
            </Card>

            <SectionTitle>Voice, data and design</SectionTitle>
            <CreditList credits={OTHER_CREDITS} />
            <SectionTitle>Recordings, edited for Slowdawn</SectionTitle>
            <CreditList credits={SOUND_CREDITS} />
        </ScrollContent>
    </Screen>
);

const styles = StyleSheet.create({
    hero: {
        padding: spacing.screen,
        paddingBottom: 96,
        borderRadius: radii.card,
        overflow: "hidden"
    }
});

export default AboutScreen;
