import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Tells `children`, through `useSafeAreaInsets`, that only the bottom inset is left to apply, or none. */
export default function AppliedInsets({ isBottomApplied, children }) {
    const { bottom } = useSafeAreaInsets();
    const remainingInsets = useMemo(
        () => ({ top: 0, left: 0, right: 0, bottom: isBottomApplied ? 0 : bottom }),
        [isBottomApplied, bottom],
    );
    return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
