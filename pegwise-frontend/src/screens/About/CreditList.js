import { useState } from 'react';
import BottomSheet from '../../components/BottomSheet.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import licenseTexts from './licenseTexts.json';

/** One row per credit. A row opens the full text of its license. */
export default function CreditList({ credits }) {
    const { getText } = useLocalization();
    const [openCredit, setOpenCredit] = useState(null);

    function formatTerms({ copyright, licenseId }) {
        return [copyright, getText('about.license', { licenseId })].filter(Boolean).join('\n');
    }

    return (
        <>
            <ListCard>
                {credits.map((credit) => (
                    <ListRow
                        key={credit.name}
                        title={credit.name}
                        subtitle={formatTerms(credit)}
                        onPress={() => setOpenCredit(credit)}
                    />
                ))}
            </ListCard>
            {openCredit && (
                <BottomSheet
                    title={openCredit.name}
                    subtitle={openCredit.copyright}
                    onClose={() => setOpenCredit(null)}
                >
                    {licenseTexts[openCredit.licenseId].map((paragraph) => (
                        <Text key={paragraph} variant="label">
                            {paragraph}
                        </Text>
                    ))}
                </BottomSheet>
            )}
        </>
    );
}
