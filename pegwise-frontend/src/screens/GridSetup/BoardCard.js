import { StyleSheet } from 'react-native';
import BoardFields from '../../components/BoardFields.js';
import ListCard from '../../components/ListCard.js';
import { spacing } from '../../styles/tokens.js';

export default function BoardCard({ fields }) {
    return (
        <ListCard style={styles.card}>
            <BoardFields fields={fields} />
        </ListCard>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: spacing.md },
});
