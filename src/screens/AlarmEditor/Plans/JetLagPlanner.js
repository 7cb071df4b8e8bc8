import MapPin from "lucide-react-native/icons/map-pin";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import { useState } from "react";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import CitySearch from "@/components/CitySearch/CitySearch";
import LinkRow from "@/components/LinkRow";
import { createJetLagPlan } from "@/domain/adjustPlans";
import { useServices } from "@/hooks/useServices";
import { selectClock, selectToday } from "@/state/selectors/alarmSelectors";
import { formatDate } from "@/utils/formatDate";

import DateSheet from "../DateSheet";
import PlanScreen from "./PlanScreen";

const INCOMPLETE_TEXTS = {
    title: "Arrive rested",
    message:
        "Choose where and when you travel. Your alarm moves 1 hour a day toward the time there."
};
const NO_DIFFERENCE_TEXTS = {
    title: "No time difference",
    message: "The clocks there match yours, so your alarm can stay as it is."
};

const JetLagPlanner = ({ draft, onClose }) => {
    const { ids } = useServices();
    const clock = useSelector(selectClock);
    const today = useSelector(selectToday);
    const [planId] = useState(ids.createId);
    const [tripChanges, setTripChanges] = useState({});
    const [overlayName, setOverlayName] = useState(null);
    const closeOverlay = () => setOverlayName(null);

    const currentPlan = draft.adjustPlan?.kind === "jetLag" ? draft.adjustPlan : null;
    const { placeName, targetZone, departureDate } = { ...currentPlan, ...tripChanges };
    const isComplete = Boolean(targetZone && departureDate);

    const getProposedPlan = () => {
        if (!isComplete) return null;

        const isUnchanged = Object.entries(tripChanges).every(
            ([name, value]) => currentPlan?.[name] === value
        );
        if (isUnchanged) return currentPlan;
        return createJetLagPlan(
            { id: planId, alarmId: draft.alarm.id, placeName, targetZone, departureDate },
            clock
        );
    };

    const changeTrip = (fields) => {
        setTripChanges({ ...tripChanges, ...fields });
        closeOverlay();
    };

    const overlays = {
        destination: (
            <CitySearch
                title="Destination"
                onSelect={({ name, timeZone }) =>
                    changeTrip({ placeName: name, targetZone: timeZone })
                }
                onClose={closeOverlay}
            />
        ),
        departure: (
            <DateSheet
                title="Departure"
                selectedDate={departureDate}
                minDate={today}
                onSelect={(date) => changeTrip({ departureDate: date })}
                onClose={closeOverlay}
            />
        )
    };

    return (
        <PlanScreen
            title="Jet lag"
            kind="jetLag"
            draft={draft}
            proposedPlan={getProposedPlan()}
            emptyTexts={isComplete ? NO_DIFFERENCE_TEXTS : INCOMPLETE_TEXTS}
            note="Open Slowdawn after landing, so your alarms follow the local time. Your usual wake time returns the day after you leave."
            overlay={overlays[overlayName]}
            onClose={onClose}
        >
            <Card>
                <LinkRow
                    icon={MapPin}
                    label="Destination"
                    value={placeName ?? "Choose"}
                    onPress={() => setOverlayName("destination")}
                />
                <LinkRow
                    icon={PlaneTakeoff}
                    label="Departure"
                    value={departureDate ? formatDate(departureDate) : "Choose"}
                    onPress={() => setOverlayName("departure")}
                />
            </Card>
        </PlanScreen>
    );
};

export default JetLagPlanner;
