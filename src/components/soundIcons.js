import Activity from "lucide-react-native/icons/activity";
import AudioLines from "lucide-react-native/icons/audio-lines";
import AudioWaveform from "lucide-react-native/icons/audio-waveform";
import Bell from "lucide-react-native/icons/bell";
import Bird from "lucide-react-native/icons/bird";
import Bug from "lucide-react-native/icons/bug";
import Clock from "lucide-react-native/icons/clock";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import Disc3 from "lucide-react-native/icons/disc-3";
import Droplets from "lucide-react-native/icons/droplets";
import Fan from "lucide-react-native/icons/fan";
import Flame from "lucide-react-native/icons/flame";
import Flower2 from "lucide-react-native/icons/flower-2";
import Guitar from "lucide-react-native/icons/guitar";
import Kayak from "lucide-react-native/icons/kayak";
import MoonStar from "lucide-react-native/icons/moon-star";
import Music from "lucide-react-native/icons/music";
import Piano from "lucide-react-native/icons/piano";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sunrise from "lucide-react-native/icons/sunrise";
import VolumeOff from "lucide-react-native/icons/volume-off";
import WavesArrowDown from "lucide-react-native/icons/waves-arrow-down";
import WavesHorizontal from "lucide-react-native/icons/waves-horizontal";
import Wind from "lucide-react-native/icons/wind";

import { NO_SOUND_ID, findBuiltinSound } from "@/domain/sounds/builtinSounds";

const ICONS_BY_NAME = {
    activity: Activity,
    "audio-lines": AudioLines,
    "audio-waveform": AudioWaveform,
    bell: Bell,
    bird: Bird,
    bug: Bug,
    clock: Clock,
    "cloud-lightning": CloudLightning,
    "cloud-rain": CloudRain,
    "disc-3": Disc3,
    droplets: Droplets,
    fan: Fan,
    flame: Flame,
    "flower-2": Flower2,
    guitar: Guitar,
    kayak: Kayak,
    "moon-star": MoonStar,
    piano: Piano,
    sparkles: Sparkles,
    sunrise: Sunrise,
    "waves-arrow-down": WavesArrowDown,
    "waves-horizontal": WavesHorizontal,
    wind: Wind
};

/** Returns the Lucide component for any `soundId`, including user files and stations. */
export const getSoundIcon = (soundId) => {
    if (soundId === NO_SOUND_ID) return VolumeOff;

    const sound = findBuiltinSound(soundId);
    return sound ? ICONS_BY_NAME[sound.icon] : Music;
};
