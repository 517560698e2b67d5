import { StyleSheet } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { getProgressPercent } from '../core/boards/getProgressPercent.js';
import { spacing } from '../styles/tokens.js';
import { formatPatternDetails } from '../utilities/formatPatternDetails.js';
import PatternCard from './PatternCard.js';
import ProjectThumbnail from './ProjectThumbnail.js';

/** The `PatternCard` of a project summary. A pattern without empty cells fills the picture frame. */
export default function StoredProjectCard({ summary, ...cardProps }) {
    const { getText } = useLocalization();
    const isGridFull = summary.beadCount === summary.widthCells * summary.heightCells;

    return (
        <PatternCard
            name={summary.name}
            details={formatPatternDetails(summary, getText)}
            progressPercent={getProgressPercent(summary)}
            picture={
                <ProjectThumbnail
                    summary={summary}
                    hasPegs={false}
                    contentFit={isGridFull ? 'cover' : 'contain'}
                    style={[styles.picture, !isGridFull && styles.insetPicture]}
                />
            }
            {...cardProps}
        />
    );
}

const styles = StyleSheet.create({
    picture: { flex: 1 },
    insetPicture: { margin: spacing.sm },
});
