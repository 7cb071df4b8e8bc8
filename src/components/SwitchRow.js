import Row from "./Row";
import Toggle from "./Toggle";

const SwitchRow = ({ isOn, onChange, ...rowProps }) => (
    <Toggle
        label={rowProps.label}
        hint={rowProps.description}
        isOn={isOn}
        onChange={onChange}
    >
        <Row {...rowProps} />
    </Toggle>
);

export default SwitchRow;
