import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import HeroLayout from "@/components/HeroLayout";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { getBreathCount } from "@/domain/breathing";
import { useGoBack } from "@/hooks/useGoBack";
import { colors, spacing } from "@/theme/tokens";

import DarkScenery from "./DarkScenery";

const BreathingFinished = ({ settings, onRestart }) => {
    const goBack = useGoBack();

    const summary = (
        <View style={styles.summary}>
            <AppText
                role="heading"
                variant="headline"
                align="center"
                color={colors.accent}
            >
                Rest here a while
            </AppText>
            <AppText align="center">Let your breath find its own pace.</AppText>
            <AppText variant="caption" align="center" color={colors.textSecondary}>
                {getBreathCount(settings)} breaths, from {settings.startPace} down to{" "}
                {settings.targetPace} a minute
            </AppText>
        </View>
    );

    return (
        <Screen background={<DarkScenery moon={{ x: 0.72, y: 0.23 }} />}>
            <ScreenHeader title="Breathing" />
            <HeroLayout hero={summary}>
                <Button variant="secondary" label="Done" onPress={goBack} />
                <Button
                    isSmall
                    variant="plain"
                    label="Breathe again"
                    onPress={onRestart}
                />
            </HeroLayout>
        </Screen>
    );
};

const styles = StyleSheet.create({
    summary: { flexGrow: 1, justifyContent: "center", gap: spacing.md }
});

export default BreathingFinished;
