import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge.js';
import OptionCard from '../../components/OptionCard.js';
import OptionGrid from '../../components/OptionGrid.js';
import SectionHeader from '../../components/SectionHeader.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWallet } from '../../contexts/WalletContext.js';
import { CARTOON_TIERS } from '../../core/cloudCartoon/cloudOptions.js';
import { useColumnCount } from './useColumnCount.js';

const TIER_IDS = Object.keys(CARTOON_TIERS);

function TierCard({ tier, isSelected, onPress }) {
    const { getText } = useLocalization();
    const { cost, outputSize } = CARTOON_TIERS[tier];
    const name = getText(`cartoon.tiers.${tier}.name`);
    const description = getText(`cartoon.tiers.${tier}.description`, { size: outputSize });
    const price = getText('common.pointCount', { count: cost });

    return (
        <OptionCard
            label={`${name}, ${price}`}
            accessibilityHint={description}
            isSelected={isSelected}
            onPress={onPress}
            style={styles.card}
        >
            <Text isBold>{name}</Text>
            <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
                {description}
            </Text>
            <Text variant="label" isBold>
                {price}
            </Text>
        </OptionCard>
    );
}

export default function TierOptions({ value, onChange }) {
    const { getText } = useLocalization();
    const { points } = useWallet();
    const columnCount = useColumnCount({ largeTextColumnCount: 1 });

    return (
        <>
            <SectionHeader title={getText('cartoon.cloud.quality')}>
                <Badge label={getText('common.pointCount', { count: points })} icon={Sparkles} tone="points" />
            </SectionHeader>
            <OptionGrid label={getText('cartoon.cloud.quality')} columnCount={columnCount}>
                {TIER_IDS.map((tier) => (
                    <TierCard key={tier} tier={tier} isSelected={tier === value} onPress={() => onChange(tier)} />
                ))}
            </OptionGrid>
        </>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: 2 },
    description: { flexGrow: 1 },
});
