import { useMemo, useState } from 'react';
import ImportProgress from '../../components/ImportProgress.js';
import PatternCanvas from '../../components/PatternCanvas/PatternCanvas.js';
import ProjectScreen from '../../components/ProjectScreen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { countProgress } from '../../core/boards/countProgress.js';
import CompareLayout from './CompareLayout.js';
import ImageActions from './ImageActions.js';
import MissingImage from './MissingImage.js';
import StoredImage from './StoredImage.js';
import { useFinishedPhoto } from './useFinishedPhoto.js';

const IMAGE_KINDS = ['original', 'cartoon', 'pattern', 'finished'];
const IMAGE_FIELDS = { original: 'sourceUri', cartoon: 'cartoonUri', finished: 'finishedPhotoUri' };

export default function CompareScreen({ route }) {
    const { getText } = useLocalization();
    const { getProjectImageUri } = useProjects();
    const { project, session } = useOpenProject();
    const finishedPhoto = useFinishedPhoto();
    const [imageKind, setImageKind] = useState(route.params.imageKind ?? (project.sourceUri ? 'original' : 'pattern'));
    const hasBeads = useMemo(() => countProgress(project).beadCount > 0, [project]);

    const fileName = project[IMAGE_FIELDS[imageKind]];
    const imageUri = fileName ? getProjectImageUri(project, fileName) : null;
    const isPatternShown = imageKind === 'pattern' && hasBeads;
    const hasImage = isPatternShown || imageUri !== null;
    const label = getText(`compare.imageLabels.${imageKind}`);
    const imageProps = { project, imageKind, finishedPhoto };

    const controls = (
        <>
            <SegmentedControl
                label={getText('compare.imageKind')}
                options={IMAGE_KINDS.map((value) => ({ value, label: getText(`compare.imageKinds.${value}`) }))}
                value={imageKind}
                onChange={setImageKind}
            />
            <ImageActions {...imageProps} imageUri={imageUri} hasImage={hasImage} />
        </>
    );

    return (
        <ProjectScreen activeTab="Compare">
            <CompareLayout controls={controls}>
                {imageUri && <StoredImage key={imageUri} uri={imageUri} label={label} />}
                {isPatternShown && (
                    <PatternCanvas
                        session={session}
                        label={label}
                        view="beads"
                        hasGrid={false}
                        isStrokeEnabled={false}
                    />
                )}
                {!hasImage && <MissingImage {...imageProps} />}
            </CompareLayout>
            {finishedPhoto.isImporting && <ImportProgress />}
        </ProjectScreen>
    );
}
