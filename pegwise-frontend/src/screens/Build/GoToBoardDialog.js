import { useState } from 'react';
import Dialog from '../../components/Dialog.js';
import FieldError from '../../components/FieldError.js';
import ListRow from '../../components/ListRow.js';
import NumberInput from '../../components/NumberInput.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';
import { parseNumberInput } from '../../utilities/parseNumberInput.js';

/** Opens a board by its number, which is faster than scrolling through hundreds of them. */
export default function GoToBoardDialog({ onSelect, onClose }) {
    const { getText } = useLocalization();
    const { beadCounts } = useBuildProgress();
    const [text, setText] = useState('');
    const [errorMessage, setErrorMessage] = useState(null);
    const range = { min: 1, max: beadCounts.length };

    function handleChangeText(nextText) {
        setText(nextText);
        setErrorMessage(null);
    }

    function submitNumber() {
        const number = parseNumberInput(text, range);
        if (number === null) {
            setErrorMessage(getText('build.goTo.rangeError', range));
        } else if (beadCounts[number - 1] === 0) {
            setErrorMessage(getText('build.goTo.emptyError', { number }));
        } else {
            onClose();
            onSelect(number - 1);
        }
    }

    return (
        <Dialog
            title={getText('build.goTo.title')}
            actions={[
                { label: getText('common.cancel'), variant: 'neutral', onPress: onClose },
                { label: getText('build.goTo.action'), onPress: submitNumber },
            ]}
            onClose={onClose}
        >
            <ListRow title={getText('build.goTo.label')}>
                <NumberInput
                    autoFocus
                    label={getText('build.goTo.label')}
                    text={text}
                    range={range}
                    isInvalid={errorMessage !== null}
                    onChangeText={handleChangeText}
                    onSubmitEditing={submitNumber}
                />
            </ListRow>
            {errorMessage && <FieldError message={errorMessage} />}
        </Dialog>
    );
}
