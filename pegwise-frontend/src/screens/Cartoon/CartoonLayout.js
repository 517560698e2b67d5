import PreviewPanes from '../../components/PreviewPanes.js';
import ScrollPane from '../../components/ScrollPane.js';
import { useLayout } from '../../hooks/useLayout.js';

/** A form under `tabs`. `preview` has its own pane in a wide window; a narrow one shows it if `isPreviewInline`. */
export default function CartoonLayout({ tabs, preview, isPreviewInline = false, footer, children }) {
    const { isTwoPane } = useLayout();

    return (
        <PreviewPanes preview={preview}>
            <ScrollPane footer={footer}>
                {tabs}
                {isPreviewInline && !isTwoPane && preview}
                {children}
            </ScrollPane>
        </PreviewPanes>
    );
}
