import {memo} from 'react';
import {View} from 'react-native';
import * as PICTURES from 'assets/pictures';

/** A decorative SVG by name. A name from a newer version's backup draws a question mark. */
const Picture = ({name, size, color}) => {
  const Drawing = Object.hasOwn(PICTURES, name)
    ? PICTURES[name]
    : PICTURES.unknown;
  return (
    <View aria-hidden>
      <Drawing width={size} height={size} fill={color} />
    </View>
  );
};

export default memo(Picture);
