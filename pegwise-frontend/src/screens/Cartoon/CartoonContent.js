import { useState } from 'react';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { DEFAULT_CLOUD_OPTIONS } from '../../core/cloudCartoon/cloudOptions.js';
import AppliedCartoon from './AppliedCartoon.js';
import CloudTab from './CloudTab.js';
import CloudUnavailable from './CloudUnavailable.js';
import LocalTab from './LocalTab.js';

const TAB_VIEWS = ['local', 'cloud'];
const DEFAULT_STRENGTH_PERCENT = 60;

/** Shows the applied cartoon or one of the tabs, and keeps each tab's settings while another view shows. */
export default function CartoonContent({ localCartoon, finishLabel, onFinish }) {
    const { getText } = useLocalization();
    const { cartoonService } = useServices();
    const { project } = useOpenProject();
    const { applyCartoon, removeCartoon, isPending } = localCartoon;
    const [view, setView] = useState(project.cartoonUri ? 'applied' : 'local');
    const [strengthPercent, setStrengthPercent] = useState(DEFAULT_STRENGTH_PERCENT);
    const [cloudOptions, setCloudOptions] = useState(DEFAULT_CLOUD_OPTIONS);

    async function handleApply(filterOptions) {
        if (await applyCartoon(filterOptions)) {
            onFinish();
        }
    }

    async function handleKeepOriginal() {
        if (!project.cartoonUri || (await removeCartoon())) {
            onFinish();
        }
    }

    if (view === 'applied' && project.cartoonUri) {
        return (
            <AppliedCartoon
                finishLabel={finishLabel}
                isRemoving={isPending}
                onReplace={() => setView(project.cartoonJobId ? 'cloud' : 'local')}
                onRemove={removeCartoon}
                onFinish={onFinish}
            />
        );
    }

    const tabs = (
        <SegmentedControl
            label={getText('cartoon.tabs.label')}
            options={TAB_VIEWS.map((value) => ({ value, label: getText(`cartoon.tabs.${value}`) }))}
            value={view === 'cloud' ? 'cloud' : 'local'}
            onChange={setView}
        />
    );
    if (view !== 'cloud') {
        return (
            <LocalTab
                tabs={tabs}
                strengthPercent={strengthPercent}
                onStrengthChange={setStrengthPercent}
                isApplying={isPending}
                onApply={handleApply}
                onKeepOriginal={handleKeepOriginal}
            />
        );
    }
    if (!cartoonService) {
        return <CloudUnavailable tabs={tabs} onOpenLocal={() => setView('local')} />;
    }
    return (
        <CloudTab
            tabs={tabs}
            options={cloudOptions}
            onOptionsChange={setCloudOptions}
            onSuccess={() => setView('applied')}
        />
    );
}
