import { act, renderHook } from '@testing-library/react-native';
import { useChartGrid } from '../../../src/screens/ChartImport/Align/useChartGrid.js';
import { generateChart } from '../../support/charts/generateChart.js';

test('cancelling detection gives the user a grid to place by hand', async () => {
    const { image } = await generateChart();
    const { result } = renderHook(() => useChartGrid(image));

    await act(async () => result.current.cancelDetection());

    expect(result.current).toMatchObject({ status: 'manual', grid: { columnCount: 29 } });
});
