import { memo } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { colors } from '../styles/tokens.js';

/** One bead seen from above, or an empty peg when `hex` is `null`. */
function BeadSwatch({ hex, size = 36 }) {
    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <Svg width={size} height={size} viewBox="0 0 40 40">
                {hex ? (
                    <>
                        <Circle cx={20} cy={20} r={13} fill="none" stroke={hex} strokeWidth={13} />
                        <Circle cx={20} cy={20} r={19} fill="none" stroke={colors.textPrimary} strokeOpacity={0.22} />
                        <Circle
                            cx={20}
                            cy={20}
                            r={6.5}
                            fill={colors.surface}
                            stroke={colors.textPrimary}
                            strokeOpacity={0.25}
                            strokeWidth={1.5}
                        />
                        <Path
                            d="M36 27A17.5 17.5 0 0 1 13 36"
                            fill="none"
                            stroke={colors.textPrimary}
                            strokeOpacity={0.08}
                            strokeWidth={3}
                            strokeLinecap="round"
                        />
                        <Path
                            d="M7 15A14 14 0 0 1 15 7"
                            fill="none"
                            stroke={colors.surface}
                            strokeOpacity={0.45}
                            strokeWidth={2.5}
                            strokeLinecap="round"
                        />
                    </>
                ) : (
                    <>
                        <Circle
                            cx={20}
                            cy={20}
                            r={18.5}
                            fill="none"
                            stroke={colors.borderStrong}
                            strokeWidth={1.5}
                            strokeDasharray="4 4.3"
                        />
                        <Circle cx={20} cy={20} r={4} fill={colors.borderStrong} />
                    </>
                )}
            </Svg>
        </View>
    );
}

export default memo(BeadSwatch);
