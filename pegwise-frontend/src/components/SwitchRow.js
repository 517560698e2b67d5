import ListRow from './ListRow.js';
import SwitchIndicator from './SwitchIndicator.js';

/** A `ListRow` that toggles `value` when any part of it is pressed. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
    return (
        <ListRow
            role="switch"
            aria-label={rowProps.title}
            accessibilityHint={rowProps.subtitle}
            aria-checked={value}
            onPress={() => onChange(!value)}
            {...rowProps}
        >
            <SwitchIndicator isOn={value} />
        </ListRow>
    );
}
