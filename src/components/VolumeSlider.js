import RangeSlider from "./RangeSlider";

const PERCENT_RANGE = { minimum: 0, maximum: 100 };

/** `volume` is in 0..1. */
const VolumeSlider = ({ label, volume, onChange }) => (
    <RangeSlider
        label={label}
        range={PERCENT_RANGE}
        value={Math.round(volume * 100)}
        onChange={(percent) => onChange(percent / 100)}
    />
);

export default VolumeSlider;
