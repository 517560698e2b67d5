import { useState } from 'react';
import Notice from '../../components/Notice.js';
import PreviewLayout from '../../components/PreviewLayout.js';
import ProjectScreen from '../../components/ProjectScreen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { MAX_PAGE_COUNT } from '../../core/chartExport/pdf/planPdf.js';
import { useLayout } from '../../hooks/useLayout.js';
import ChartOptions from './ChartOptions.js';
import ExportActions from './ExportActions.js';
import ExportPreview from './ExportPreview.js';
import PageViewer from './PageViewer.js';
import ProjectFileContents from './ProjectFileContents.js';
import { useExportPlan } from './useExportPlan.js';

const FORMATS = ['pdf', 'png', 'projectFile'];

export default function ExportScreen() {
    const { getText } = useLocalization();
    const { isTwoPane } = useLayout();
    const { project } = useOpenProject();
    const { options, updateOptions, boardBeadCounts, plan, preview, blocker } = useExportPlan(project);
    const [openPageIndex, setOpenPageIndex] = useState(null);
    const { format } = options;
    const isActualSizeUnavailable = options.isActualSize && plan?.isActualSize === false;

    const formatControl = (
        <SegmentedControl
            label={getText('export.format')}
            options={FORMATS.map((value) => ({ value, label: getText(`export.formats.${value}`) }))}
            value={format}
            onChange={(nextFormat) => updateOptions({ format: nextFormat })}
        />
    );
    const previewContent = (
        <>
            {!isTwoPane && formatControl}
            <ExportPreview
                project={project}
                format={format}
                preview={preview}
                blocker={blocker}
                onOpenPage={setOpenPageIndex}
                onSelectAllBoards={() => updateOptions({ scope: 'allBoards' })}
            />
        </>
    );

    return (
        <ProjectScreen activeTab="Export">
            <PreviewLayout
                preview={previewContent}
                footer={<ExportActions project={project} format={format} plan={plan} isBlocked={Boolean(blocker)} />}
            >
                {isTwoPane && formatControl}
                {isActualSizeUnavailable && (
                    <Notice tone="warning" message={getText('export.tooManyPages', { total: MAX_PAGE_COUNT })} />
                )}
                {format === 'projectFile' ? (
                    <ProjectFileContents project={project} />
                ) : (
                    <ChartOptions options={options} boardBeadCounts={boardBeadCounts} onChange={updateOptions} />
                )}
            </PreviewLayout>
            {openPageIndex !== null && (
                <PageViewer
                    preview={preview}
                    pageIndex={openPageIndex}
                    onChangePage={setOpenPageIndex}
                    onClose={() => setOpenPageIndex(null)}
                />
            )}
        </ProjectScreen>
    );
}
