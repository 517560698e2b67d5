import StoredProjectCard from '../../components/StoredProjectCard.js';
import { useSampleCard } from '../../hooks/useSampleCard.js';
import DesignCard from './DesignCard.js';

export default function SampleCard({ design, width, actions }) {
    const { summary, cardProps } = useSampleCard(design, actions);

    return summary ? (
        <StoredProjectCard summary={summary} width={width} {...cardProps} />
    ) : (
        <DesignCard design={design} width={width} {...cardProps} />
    );
}
