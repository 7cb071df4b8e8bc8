import { useSelector } from "react-redux";

import { selectNapRing } from "@/state/selectors/ringSelectors";

import NapReady from "./NapReady";
import NapRunning from "./NapRunning";

const NapScreen = () => {
    const napRing = useSelector(selectNapRing);
    return napRing ? <NapRunning napRing={napRing} /> : <NapReady />;
};

export default NapScreen;
