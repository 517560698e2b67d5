import { StyleSheet, View } from 'react-native';
import ListCard from '../../components/ListCard.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import SwitchRow from '../../components/SwitchRow.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { CARTOON_TIERS, DETAIL_LEVELS, OUTLINE_LEVELS } from '../../core/cloudCartoon/cloudOptions.js';
import { spacing } from '../../styles/tokens.js';

const OPTION_LEVELS = { detail: DETAIL_LEVELS, outlines: OUTLINE_LEVELS };

function OptionRow({ name, value, onChange }) {
    const { getText } = useLocalization();
    const title = getText(`cartoon.options.${name}.title`);
    const levels = OPTION_LEVELS[name]?.map((level) => ({
        value: level,
        label: getText(`cartoon.options.${name}.${level}`),
    }));

    if (!levels) {
        return (
            <SwitchRow
                title={title}
                subtitle={getText(`cartoon.options.${name}.hint`)}
                value={value}
                onChange={onChange}
            />
        );
    }
    return (
        <View style={styles.row}>
            <Text isBold>{title}</Text>
            <SegmentedControl label={title} options={levels} value={value} onChange={onChange} />
        </View>
    );
}

/** The options that the selected tier includes. `onChange` receives the changed fields of `options`. */
export default function TierSettings({ options, onChange }) {
    const { optionNames } = CARTOON_TIERS[options.tier];

    if (optionNames.length === 0) {
        return null;
    }
    return (
        <ListCard>
            {optionNames.map((name) => (
                <OptionRow
                    key={name}
                    name={name}
                    value={options[name]}
                    onChange={(value) => onChange({ [name]: value })}
                />
            ))}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
