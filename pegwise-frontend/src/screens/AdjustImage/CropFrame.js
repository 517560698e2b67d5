import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, radii, shadows } from '../../styles/tokens.js';

const HANDLE_SIZE = 24;
const GUIDE_FRACTIONS = [1 / 3, 2 / 3];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 16;

const CORNER_HANDLES = {
    topLeft: { x: -1, y: -1 },
    topRight: { x: 1, y: -1 },
    bottomLeft: { x: -1, y: 1 },
    bottomRight: { x: 1, y: 1 },
};

function CornerHandle({ cornerName, frame, onStep }) {
    const { getText } = useLocalization();
    const handle = CORNER_HANDLES[cornerName];
    const position = {
        left: frame.x + (handle.x > 0 ? frame.width : 0) - HANDLE_SIZE / 2,
        top: frame.y + (handle.y > 0 ? frame.height : 0) - HANDLE_SIZE / 2,
    };

    function handleAccessibilityAction({ nativeEvent }) {
        const distance = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
        onStep(handle, { x: handle.x * distance, y: handle.y * distance });
    }

    return (
        <View
            accessible
            role="slider"
            aria-label={getText(`adjustImage.corners.${cornerName}`)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={[styles.handle, position]}
        />
    );
}

/** Dims an image of `displaySize` outside `cropRect`. A screen reader moves a corner with `onStep(handle, translation)`. */
export default function CropFrame({ cropRect, displaySize, onStep }) {
    const x = cropRect.x * displaySize.width;
    const y = cropRect.y * displaySize.height;
    const width = cropRect.width * displaySize.width;
    const height = cropRect.height * displaySize.height;
    const scrimPath = `M0 0H${displaySize.width}V${displaySize.height}H0Z M${x} ${y}h${width}v${height}H${x}Z`;
    const guidePath = GUIDE_FRACTIONS.map(
        (fraction) => `M${x + width * fraction} ${y}v${height} M${x} ${y + height * fraction}h${width}`,
    ).join(' ');

    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg {...displaySize}>
                <Path d={scrimPath} fill={colors.scrim} fillRule="evenodd" />
                <Path d={guidePath} stroke={colors.surface} strokeOpacity={0.4} />
            </Svg>
            <View style={[styles.outline, { left: x, top: y, width, height }]} />
            {Object.keys(CORNER_HANDLES).map((cornerName) => (
                <CornerHandle
                    key={cornerName}
                    cornerName={cornerName}
                    frame={{ x, y, width, height }}
                    onStep={onStep}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    outline: { position: 'absolute', outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.surface },
    handle: {
        position: 'absolute',
        width: HANDLE_SIZE,
        height: HANDLE_SIZE,
        borderWidth: HANDLE_SIZE / 3,
        borderColor: colors.accent,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: shadows.control,
    },
});
