import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../core/theme';

/** A decorative FontAwesome icon. The control around it carries the accessible name. */
function Glyph({ icon, size = 18, color = palette.slate }) {
  const [width, height, , , outline] = icon.icon;
  // Some outlines reach a little past their box, so the drawing is given a margin that the layout ignores.
  const [margin, inset] = [height / 8, size / 8];
  return (
    <View aria-hidden style={{ margin: -inset }}>
      <Svg
        width={size + 2 * inset}
        height={size + 2 * inset}
        viewBox={`${-margin} ${-margin} ${width + 2 * margin} ${height + 2 * margin}`}
      >
        <Path d={outline} fill={color} />
      </Svg>
    </View>
  );
}

export default memo(Glyph);
