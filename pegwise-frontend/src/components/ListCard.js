import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../styles/tokens.js';
import Card from './Card.js';
import Divider from './Divider.js';

/** A card with a divider between its children. */
export default function ListCard({ style, children }) {
    return (
        <Card style={[styles.card, style]}>
            {Children.toArray(children).map((row, rowIndex) => (
                <Fragment key={row.key}>
                    {rowIndex > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
