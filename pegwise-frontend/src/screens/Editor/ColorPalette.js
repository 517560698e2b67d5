import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ColorPickerSheet from '../../components/ColorPickerSheet.js';
import IconButton from '../../components/IconButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';
import ColorButton from './ColorButton.js';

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

function ColorGrid({ paletteColors, selectedIndex, maxRowCount, renderColor }) {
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
            style={{ maxHeight: maxRowCount * sizes.touchTarget }}
            contentContainerStyle={styles.gridContent}
        >
            {paletteColors.map(renderColor)}
        </ScrollView>
    );
}

/** The selectable colors, in up to `maxRowCount` visible rows, and the button that searches the whole brand. */
export default function ColorPalette({ editor, maxRowCount = 1 }) {
    const { getText } = useLocalization();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { code: selectedCode, brandId } = editor.color;
    const isGrid = maxRowCount > 1;
    const addButtonProps = { icon: Plus, label: getText('editor.addColor'), onPress: () => setIsPickerOpen(true) };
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
        <View style={[styles.palette, !isGrid && styles.row]}>
            <View role="radiogroup" aria-label={getText('editor.colors')} style={!isGrid && styles.fill}>
                <ColorList
                    paletteColors={editor.colors}
                    selectedIndex={editor.colors.findIndex(({ code }) => code === selectedCode)}
                    maxRowCount={maxRowCount}
                    renderColor={renderColor}
                />
            </View>
            {isGrid ? (
                <Button {...addButtonProps} variant="neutral" isCompact />
            ) : (
                <IconButton {...addButtonProps} style={styles.addButton} />
            )}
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
    palette: { rowGap: spacing.sm, columnGap: spacing.xs },
    row: { flexDirection: 'row' },
    fill: { flex: 1 },
    gridContent: { flexDirection: 'row', flexWrap: 'wrap' },
    addButton: { backgroundColor: colors.background },
});
