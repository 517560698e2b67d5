import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import FieldError from '../../components/FieldError.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import NumberInput from '../../components/NumberInput.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useNumberField } from '../../hooks/useNumberField.js';

/** Returns the index of the nearest board with beads in `direction` (1 or -1), or `null`. */
function findAdjacentBoard(boardBeadCounts, boardIndex, direction) {
    let adjacentIndex = boardIndex + direction;
    while (boardBeadCounts[adjacentIndex] === 0) {
        adjacentIndex += direction;
    }
    return boardBeadCounts[adjacentIndex] === undefined ? null : adjacentIndex;
}

/** Selects a board by its number, or steps through the boards that have beads. */
export default function BoardNumberRow({ boardBeadCounts, boardIndex, onChange }) {
    const { getText } = useLocalization();
    const range = { min: 1, max: boardBeadCounts.length };
    const field = useNumberField({ value: boardIndex + 1, range, onChange: (number) => onChange(number - 1) });

    function getStepProps(direction) {
        const adjacentIndex = findAdjacentBoard(boardBeadCounts, boardIndex, direction);
        return { isDisabled: adjacentIndex === null, onPress: () => onChange(adjacentIndex) };
    }

    return (
        <View>
            <ListRow title={getText('export.boardNumber')}>
                <View style={styles.stepper}>
                    <IconButton icon={ChevronLeft} label={getText('export.previousBoard')} {...getStepProps(-1)} />
                    <NumberInput label={getText('export.boardNumber')} {...field} />
                    <IconButton icon={ChevronRight} label={getText('export.nextBoard')} {...getStepProps(1)} />
                </View>
            </ListRow>
            {field.isInvalid && <FieldError message={getText('export.boardNumberError', range)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
});
