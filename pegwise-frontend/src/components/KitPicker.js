import { useLocalization } from '../contexts/LocalizationContext.js';
import { getKits } from '../core/catalog/kits.js';
import PickerField from './PickerField.js';

export default function KitPicker({ brandId, kitId, ...fieldProps }) {
    const { getText, language } = useLocalization();
    const options = getKits(brandId).map(({ id, names }) => ({ value: id, label: names[language] }));
    return <PickerField label={getText('common.kit')} options={options} value={kitId} {...fieldProps} />;
}
