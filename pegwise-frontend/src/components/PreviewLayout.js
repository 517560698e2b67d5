import { useLayout } from '../hooks/useLayout.js';
import PreviewPanes from './PreviewPanes.js';
import ScrollPane from './ScrollPane.js';

/** A form with a `preview`, which scrolls with the form in a narrow window and has its own pane in a wide one. */
export default function PreviewLayout({ preview, footer, children }) {
    const { isTwoPane } = useLayout();

    return (
        <PreviewPanes preview={preview}>
            <ScrollPane footer={footer}>
                {!isTwoPane && preview}
                {children}
            </ScrollPane>
        </PreviewPanes>
    );
}
