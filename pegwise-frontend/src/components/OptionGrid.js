import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens.js';

/** A group of `OptionCard`s in `columnCount` equal columns. `label` names the group for screen readers. */
export default function OptionGrid({ label, columnCount, children }) {
    // Rounded down, so that rounding errors cannot push the last column to the next line.
    const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%`;

    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {Children.toArray(children).map((option) => (
                <View key={option.key} style={[styles.cell, { width: cellWidth }]}>
                    {option}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { padding: spacing.xs },
});
