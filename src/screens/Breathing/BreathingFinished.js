import MoonStar from "lucide-react-native/icons/moon-star";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import HeroLayout from "@/components/HeroLayout";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { getBreathCount } from "@/domain/breathing";
import { useGoBack } from "@/hooks/useGoBack";
import { PALETTES } from "@/theme/palettes";

const BreathingFinished = ({ settings, onRestart }) => {
    const goBack = useGoBack();

    return (
        <Screen background={<SceneryBackground palette={PALETTES.night} horizon={0.7} />}>
            <ScreenHeader title="Breathing" />
            <HeroLayout
                hero={
                    <EmptyState
                        icon={MoonStar}
                        title="Rest here a while"
                        message={`${getBreathCount(settings)} breaths, slowing from ${settings.startPace} to ${settings.targetPace} a minute. Now let your breath find its own way.`}
                    />
                }
            >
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

export default BreathingFinished;
