import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import ColorPickerSheet from '../../components/ColorPickerSheet.js';
import IconButton from '../../components/IconButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';
import ColorButton from './ColorButton.js';

// Half a row shows that the grid scrolls.
const MAX_GRID_ROW_COUNT = 3.5;
const LEADING_SWATCH_COUNT = 2;

function ColorStrip({ paletteColors, selectedIndex, renderColor }) {
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current.scrollToOffset({
            offset: Math.max(0, selectedIndex - LEADING_SWATCH_COUNT) * sizes.touchTarget,
        });
    }, [selectedIndex]);

    return (
        <FlatList
            ref={listRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            data={paletteColors}
            keyExtractor={(color) => color.code}
            getItemLayout={(_, index) => ({ index, length: sizes.touchTarget, offset: index * sizes.touchTarget })}
            renderItem={({ item }) => renderColor(item)}
            windowSize={5}
        />
    );
}

function ColorGrid({ paletteColors, selectedIndex, renderColor }) {
    const scrollViewRef = useRef(null);
    const [size, handleLayout] = useElementSize();
    const selectedRow = size ? Math.floor(selectedIndex / Math.floor(size.width / sizes.touchTarget)) : 0;

    useEffect(() => {
        scrollViewRef.current.scrollTo({ y: Math.max(0, selectedRow - 1) * sizes.touchTarget });
    }, [selectedRow]);

    return (
        <ScrollView
            ref={scrollViewRef}
            nestedScrollEnabled
            onLayout={handleLayout}
            style={styles.grid}
            contentContainerStyle={styles.gridContent}
        >
            {paletteColors.map(renderColor)}
        </ScrollView>
    );
}

/** The colors on offer, in one line or wrapped with `isGrid`, and the button that searches the whole brand. */
export default function ColorPalette({ editor, isGrid = false }) {
    const { getText } = useLocalization();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { code: selectedCode, brandId } = editor.color;
    const ColorList = isGrid ? ColorGrid : ColorStrip;

    function renderColor(color) {
        return (
            <ColorButton
                key={color.code}
                color={color}
                isSelected={color.code === selectedCode}
                onSelect={editor.selectColor}
            />
        );
    }

    function handlePickerSelect(color) {
        setIsPickerOpen(false);
        editor.selectColor(color);
    }

    return (
        <View style={styles.palette}>
            <View role="radiogroup" aria-label={getText('editor.colors')} style={styles.list}>
                <ColorList
                    paletteColors={editor.colors}
                    selectedIndex={editor.colors.findIndex(({ code }) => code === selectedCode)}
                    renderColor={renderColor}
                />
            </View>
            <IconButton
                icon={Plus}
                label={getText('editor.addColor')}
                onPress={() => setIsPickerOpen(true)}
                style={styles.addButton}
            />
            {isPickerOpen && (
                <ColorPickerSheet
                    title={getText('editor.addColor')}
                    brandId={brandId}
                    selectedCode={selectedCode}
                    onSelect={handlePickerSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    palette: { flexDirection: 'row', gap: spacing.xs },
    list: { flex: 1 },
    grid: { maxHeight: MAX_GRID_ROW_COUNT * sizes.touchTarget },
    gridContent: { flexDirection: 'row', flexWrap: 'wrap' },
    addButton: { backgroundColor: colors.background },
});
