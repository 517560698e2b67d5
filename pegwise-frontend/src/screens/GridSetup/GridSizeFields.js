import { StyleSheet, View } from 'react-native';
import FieldError from '../../components/FieldError.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import NumberInput from '../../components/NumberInput.js';
import OptionCard from '../../components/OptionCard.js';
import OptionGrid from '../../components/OptionGrid.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getBoardCount } from '../../core/boards/boardLayout.js';
import { GRID_SIZE_RANGE } from '../../core/project/limits.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { PRESET_SIZES } from './gridSizes.js';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

function SizeOption({ title, subtitle, ...cardProps }) {
    return (
        <OptionCard label={title} accessibilityHint={subtitle} style={styles.option} {...cardProps}>
            <Text variant="label" isBold align="center">
                {title}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
                {subtitle}
            </Text>
        </OptionCard>
    );
}

function DimensionField({ dimension, field }) {
    const { getText } = useLocalization();
    const label = getText(`gridSetup.${dimension}.label`);

    return (
        <View>
            <ListRow title={label} subtitle={getText(`gridSetup.${dimension}.hint`)}>
                <NumberInput label={label} {...field} />
            </ListRow>
            {field.isInvalid && <FieldError message={getText(`gridSetup.${dimension}.error`, field.range)} />}
        </View>
    );
}

function CustomSizeFields({ sizeFields }) {
    const { getText } = useLocalization();
    const { widthCells, heightCells } = sizeFields.gridSize;
    const isHeightAtLimit = heightCells === GRID_SIZE_RANGE.max && widthCells < GRID_SIZE_RANGE.max;

    return (
        <ListCard>
            <DimensionField dimension="width" field={sizeFields.widthField} />
            {sizeFields.fitMode === 'fit' ? (
                <DimensionField dimension="height" field={sizeFields.heightField} />
            ) : (
                <ListRow
                    title={getText('gridSetup.height.label')}
                    subtitle={getText(isHeightAtLimit ? 'gridSetup.height.atLimit' : 'gridSetup.height.derived')}
                >
                    <Text isBold color="textSecondary" align="center" style={styles.derivedHeight}>
                        {heightCells}
                    </Text>
                </ListRow>
            )}
        </ListCard>
    );
}

/** The size presets, each with its number of `board`s, and the custom size. `sizeFields` comes from `useGridSize`. */
export default function GridSizeFields({ sizeFields, board }) {
    const { getText } = useLocalization();
    const { presetSize, selectPresetSize, getPresetGrid } = sizeFields;

    return (
        <>
            <OptionGrid
                label={getText('gridSetup.title')}
                columnCount={useFontScale() > MAX_FOUR_COLUMN_FONT_SCALE ? 2 : 4}
            >
                {Object.values(PRESET_SIZES).map((size) => (
                    <SizeOption
                        key={size}
                        title={getText('common.gridSize', { width: size, height: size })}
                        subtitle={getText('common.boardCount', {
                            count: getBoardCount({ ...getPresetGrid(size), ...board }),
                        })}
                        isSelected={size === presetSize}
                        onPress={() => selectPresetSize(size)}
                    />
                ))}
                <SizeOption
                    title={getText('gridSetup.custom')}
                    subtitle={getText('gridSetup.customRange', GRID_SIZE_RANGE)}
                    isSelected={presetSize === null}
                    onPress={() => selectPresetSize(null)}
                />
            </OptionGrid>
            {presetSize === null && <CustomSizeFields sizeFields={sizeFields} />}
        </>
    );
}

const styles = StyleSheet.create({
    option: { flexGrow: 1, paddingHorizontal: 0 },
    derivedHeight: { minWidth: 64 },
});
