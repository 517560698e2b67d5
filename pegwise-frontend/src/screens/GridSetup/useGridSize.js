import { useState } from 'react';
import { getGridSize } from '../../core/conversion/getGridSize.js';
import { GRID_SIZE_RANGE } from '../../core/project/limits.js';
import { useNumberField } from '../../hooks/useNumberField.js';
import { getPresetGridSize, PRESET_SIZES } from './gridSizes.js';

function findPresetSize({ widthCells, heightCells, fitMode }, image) {
    const matchingSize = Object.values(PRESET_SIZES).find((presetSize) => {
        const gridSize = getPresetGridSize(presetSize, fitMode, image);
        return gridSize.widthCells === widthCells && gridSize.heightCells === heightCells;
    });
    return matchingSize ?? null;
}

/**
 * Holds the size fields, starting from `initialGrid` (`{ widthCells, heightCells, fitMode }`). A `presetSize` of
 * `null` means a custom size. Only `'proportion'` mode needs `image`.
 */
export function useGridSize(initialGrid, image) {
    const [fitMode, setFitMode] = useState(initialGrid.fitMode);
    const [presetSize, setPresetSize] = useState(() => findPresetSize(initialGrid, image));
    const [widthCells, setWidthCells] = useState(initialGrid.widthCells);
    const [heightCells, setHeightCells] = useState(initialGrid.heightCells);
    const widthField = useNumberField({ value: widthCells, range: GRID_SIZE_RANGE, onChange: setWidthCells });
    const heightField = useNumberField({ value: heightCells, range: GRID_SIZE_RANGE, onChange: setHeightCells });

    const isCustom = presetSize === null;
    const getPresetGrid = (size) => getPresetGridSize(size, fitMode, image);
    const gridSize = isCustom ? getCustomGrid() : getPresetGrid(presetSize);

    // A stored height is kept: a cartoon is a resized copy of the crop, so its proportions can round to another one.
    function getCustomGrid() {
        const grid = { widthCells, heightCells, fitMode };
        const isInitialGrid = Object.entries(grid).every(([name, value]) => value === initialGrid[name]);
        return isInitialGrid ? grid : getGridSize(grid, image);
    }

    function selectPresetSize(size) {
        setPresetSize(size);
        setWidthCells(gridSize.widthCells);
        setHeightCells(gridSize.heightCells);
    }

    return {
        gridSize,
        fitMode,
        setFitMode,
        presetSize,
        selectPresetSize,
        getPresetGrid,
        widthField,
        heightField,
        isInvalid: isCustom && (widthField.isInvalid || (fitMode === 'fit' && heightField.isInvalid)),
    };
}
