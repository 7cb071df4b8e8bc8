import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";

import CountdownFields from "./CountdownFields";
import DateSheet from "./DateSheet";
import DesignPicker from "./DesignPicker";
import PreviewLayout from "./PreviewLayout";
import TimeSheet from "./TimeSheet";
import { useCountdownForm } from "./useCountdownForm";

const PICKERS = { date: DateSheet, time: TimeSheet, design: DesignPicker };

const CountdownEditor = ({ savedCountdown }) => {
    const form = useCountdownForm(savedCountdown);
    const layoutRef = useRef(null);
    const [pickerName, setPickerName] = useState(null);
    const Picker = PICKERS[pickerName];

    const openPicker = (name) => {
        Keyboard.dismiss();
        setPickerName(name);
    };

    const scrollToError = (errors) =>
        errors.title
            ? layoutRef.current.scrollToFields()
            : layoutRef.current.scrollToEnd();

    const handleSave = () => {
        Keyboard.dismiss();
        form.submitForm({ onInvalid: scrollToError });
    };

    const picker = Picker && (
        <Picker
            draft={form.draft}
            onChange={form.updateDraft}
            onClose={() => setPickerName(null)}
        />
    );

    return (
        <Screen overlay={form.discardSheet ?? picker}>
            <ScreenHeader isModal title="Countdown">
                <Button isSmall label="Save" onPress={handleSave} />
            </ScreenHeader>
            <PreviewLayout
                ref={layoutRef}
                countdown={form.previewCountdown}
                onPreviewPress={() => openPicker("design")}
            >
                <CountdownFields
                    draft={form.draft}
                    errors={form.errors}
                    onChange={form.updateDraft}
                    onOpenPicker={openPicker}
                />
                {savedCountdown && (
                    <Button
                        isSmall
                        variant="danger"
                        label="Delete countdown"
                        icon={Trash}
                        onPress={form.deleteSavedCountdown}
                    />
                )}
            </PreviewLayout>
        </Screen>
    );
};

export default CountdownEditor;
