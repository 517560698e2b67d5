import Search from 'lucide-react-native/icons/search';
import { useLocalization } from '../contexts/LocalizationContext.js';
import TextField from './TextField.js';

export default function ColorSearchField(fieldProps) {
    const { getText } = useLocalization();
    const label = getText('colorPicker.search');
    return (
        <TextField
            label={label}
            placeholder={label}
            icon={Search}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            {...fieldProps}
        />
    );
}
