import { useState } from 'react';
import ImportProgress from '../../components/ImportProgress.js';
import PatternCanvas from '../../components/PatternCanvas/PatternCanvas.js';
import ProjectScreen from '../../components/ProjectScreen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import CompareLayout from './CompareLayout.js';
import ImageActions from './ImageActions.js';
import MissingImage from './MissingImage.js';
import StoredImage from './StoredImage.js';
import { useComparedImage } from './useComparedImage.js';
import { useFinishedPhoto } from './useFinishedPhoto.js';

const IMAGE_KINDS = ['original', 'cartoon', 'pattern', 'finished'];

export default function CompareScreen({ route }) {
    const { getText } = useLocalization();
    const { project, session } = useOpenProject();
    const finishedPhoto = useFinishedPhoto();
    const [imageKind, setImageKind] = useState(route.params.imageKind ?? (project.sourceUri ? 'original' : 'pattern'));
    const { imageUri, isPattern, missingKind } = useComparedImage(project, imageKind);
    const label = getText(`compare.imageLabels.${imageKind}`);

    const controls = (
        <>
            <SegmentedControl
                label={getText('compare.imageKind')}
                options={IMAGE_KINDS.map((value) => ({ value, label: getText(`compare.imageKinds.${value}`) }))}
                value={imageKind}
                onChange={setImageKind}
            />
            <ImageActions
                project={project}
                imageKind={imageKind}
                imageUri={imageUri}
                missingKind={missingKind}
                finishedPhoto={finishedPhoto}
            />
        </>
    );

    return (
        <ProjectScreen activeTab="Compare">
            <CompareLayout controls={controls}>
                {imageUri && <StoredImage key={imageUri} uri={imageUri} label={label} />}
                {isPattern && (
                    <PatternCanvas
                        session={session}
                        label={label}
                        view="beads"
                        hasGrid={false}
                        isStrokeEnabled={false}
                    />
                )}
                {missingKind && <MissingImage missingKind={missingKind} />}
            </CompareLayout>
            {finishedPhoto.isImporting && <ImportProgress />}
        </ProjectScreen>
    );
}
