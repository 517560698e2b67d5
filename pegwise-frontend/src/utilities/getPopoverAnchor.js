import { findNodeHandle, Platform } from 'react-native';

/** Returns the `anchor` option that points an iPad popover at the view in `viewRef`. */
export function getPopoverAnchor(viewRef) {
    return Platform.OS === 'ios' && viewRef?.current ? findNodeHandle(viewRef.current) : undefined;
}
