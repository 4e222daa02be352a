import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors}) => ({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 6},
  swatch: {gap: 2, borderRadius: 12},
  swatchFrame: {
    height: 70,
    marginHorizontal: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.track,
    overflow: 'hidden',
  },
  checkedSwatchFrame: {borderWidth: 3, borderColor: colors.accentInk},
}));
