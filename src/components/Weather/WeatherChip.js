import { useRouter } from "expo-router";
import CloudSun from "lucide-react-native/icons/cloud-sun";

import Button from "../Button";

const WeatherChip = () => {
    const router = useRouter();

    return (
        <Button
            isSmall
            variant="secondary"
            icon={CloudSun}
            label="What to wear"
            onPress={() => router.navigate("/weather")}
        />
    );
};

export default WeatherChip;
