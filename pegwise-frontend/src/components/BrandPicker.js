import { useLocalization } from '../contexts/LocalizationContext.js';
import { BRANDS } from '../core/catalog/brands.js';
import PickerField from './PickerField.js';

export default function BrandPicker({ brandId, ...fieldProps }) {
    const { getText, language } = useLocalization();
    const options = BRANDS.map(({ id, names }) => ({ value: id, label: names[language] }));
    return <PickerField label={getText('common.brand')} options={options} value={brandId} {...fieldProps} />;
}
