import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Notice from '../../components/Notice.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { CARTOON_TIERS } from '../../core/cloudCartoon/cloudOptions.js';
import CartoonLayout from './CartoonLayout.js';
import ConfirmFooter from './ConfirmFooter.js';
import JobProgressDialog from './JobProgressDialog.js';
import StyleOptions from './StyleOptions.js';
import StyleSample from './StyleSample.js';
import TierOptions from './TierOptions.js';
import TierSettings from './TierSettings.js';
import { useCloudJob } from './useCloudJob.js';

export default function CloudTab({ tabs, options, onOptionsChange, onSuccess }) {
    const { getText } = useLocalization();
    const { startJob, cancelJob, report } = useCloudJob({ onSuccess });
    const updateOptions = (fields) => onOptionsChange({ ...options, ...fields });

    return (
        <CartoonLayout
            tabs={tabs}
            preview={<StyleSample cartoonStyle={options.style} />}
            footer={
                <ConfirmFooter
                    cost={CARTOON_TIERS[options.tier].cost}
                    isRunning={report !== null}
                    onConfirm={() => startJob(options)}
                />
            }
        >
            <StyleOptions value={options.style} onChange={(style) => updateOptions({ style })} />
            <TierOptions value={options.tier} onChange={(tier) => updateOptions({ tier })} />
            <TierSettings options={options} onChange={updateOptions} />
            <Notice icon={CloudUpload} message={getText('cartoon.cloud.uploadNotice')} />
            {report && <JobProgressDialog {...report} onCancel={cancelJob} />}
        </CartoonLayout>
    );
}
