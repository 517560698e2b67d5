import ListCard from '../../components/ListCard.js';
import MirrorSwitchRow from '../../components/MirrorSwitchRow.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { PAPER_SIZES } from '../../core/chartExport/pdf/paper.js';
import { MIN_READABLE_CELL_MM } from '../../core/chartExport/pdf/planPdf.js';
import { IMAGE_STYLES } from '../../core/chartExport/png/planImages.js';
import BoardNumberRow from './BoardNumberRow.js';
import PickerRow from './PickerRow.js';
import PrintScaleRow from './PrintScaleRow.js';

const SCOPES_BY_FORMAT = { pdf: ['allBoards', 'oneBoard'], png: ['wholePattern', 'allBoards', 'oneBoard'] };

/** The options of a PDF or PNG export. */
export default function ChartOptions({ options, boardBeadCounts, onChange }) {
    const { getText } = useLocalization();
    const { updateSettings } = useSettings();
    const { project, session } = useOpenProject();
    const isPdf = options.format === 'pdf';
    const scopes = SCOPES_BY_FORMAT[options.format];
    const boardCount = boardBeadCounts.length;
    const hasSmallLabels = options.isActualSize && project.pegPitchMm < MIN_READABLE_CELL_MM;

    return (
        <ListCard>
            {!isPdf && (
                <PickerRow
                    title={getText('export.imageStyle')}
                    values={IMAGE_STYLES}
                    getLabel={(imageStyle) => getText(`export.imageStyles.${imageStyle}`)}
                    value={options.imageStyle}
                    onChange={(imageStyle) => onChange({ imageStyle })}
                />
            )}
            {boardCount > 1 && (
                <PickerRow
                    title={getText('export.boards')}
                    values={scopes}
                    getLabel={(scope) => getText(`export.scopes.${scope}`, { total: boardCount })}
                    value={scopes.includes(options.scope) ? options.scope : 'allBoards'}
                    onChange={(scope) => onChange({ scope })}
                />
            )}
            {options.scope === 'oneBoard' && (
                <BoardNumberRow
                    boardBeadCounts={boardBeadCounts}
                    boardIndex={options.boardIndex}
                    onChange={(boardIndex) => onChange({ boardIndex })}
                />
            )}
            {isPdf && (
                <PickerRow
                    title={getText('export.paper')}
                    values={PAPER_SIZES}
                    getLabel={(paperSize) => getText(`export.paperSizes.${paperSize}`)}
                    value={options.paperSize}
                    onChange={(paperSize) => updateSettings({ paperSize })}
                />
            )}
            {isPdf && (
                <SwitchRow
                    title={getText('export.actualSize')}
                    subtitle={getText(hasSmallLabels ? 'export.smallLabelsHint' : 'export.actualSizeHint')}
                    value={options.isActualSize}
                    onChange={(isActualSize) => onChange({ isActualSize })}
                />
            )}
            {isPdf && options.isActualSize && <PrintScaleRow />}
            {isPdf && (
                <SwitchRow
                    title={getText('export.blackAndWhite')}
                    subtitle={getText('export.blackAndWhiteHint')}
                    value={options.isBlackAndWhite}
                    onChange={(isBlackAndWhite) => onChange({ isBlackAndWhite })}
                />
            )}
            <MirrorSwitchRow project={project} session={session} />
        </ListCard>
    );
}
