import { useLocalSearchParams } from "expo-router";

import { findMeditation } from "@/domain/meditations";

import NotFoundScreen from "../Error/NotFoundScreen";
import MeditationPlayer from "./MeditationPlayer";

const MeditationPlayerScreen = () => {
    const meditation = findMeditation(useLocalSearchParams().id);
    return meditation ? <MeditationPlayer meditation={meditation} /> : <NotFoundScreen />;
};

export default MeditationPlayerScreen;
