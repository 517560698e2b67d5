import { memo } from 'react';
import ColorSummary from '../../components/ColorSummary.js';
import OwnedCountRow from '../../components/OwnedCountRow.js';

function InventoryRow({ color, ownedCount, onChange }) {
    return (
        <OwnedCountRow color={color} ownedCount={ownedCount} onChange={onChange}>
            <ColorSummary color={color} />
        </OwnedCountRow>
    );
}

export default memo(InventoryRow);
