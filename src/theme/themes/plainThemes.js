import {defineTheme} from 'theme/defineTheme';

export const daylight = defineTheme({
  id: 'daylight',
  colors: {
    ink: '#0A1A2B',
    mutedInk: '#566273',
    ground: '#F3F4F6',
    card: '#FFFFFF',
    well: '#E7E9EE',
    accent: '#D23C17',
    gain: '#0B7A58',
    loss: '#C4261D',
    bar: '#0A1A2B',
  },
  effects: {gain: {motion: 'pop'}, loss: {motion: 'dip'}},
});

export const midnight = defineTheme({
  id: 'midnight',
  colors: {
    ink: '#F2F4F8',
    mutedInk: '#9AA3B2',
    ground: '#000000',
    card: '#121418',
    well: '#22252C',
    accent: '#FF7A52',
    gain: '#4ADE9B',
    loss: '#FF7B72',
    bar: '#000000',
  },
  font: {family: 'Poppins-Regular'},
  panel: {base: '#000000', borderWidth: 1.5},
  backdrop: {pattern: 'stars', color: '#FFFFFF', opacity: 0.35},
  effects: {gain: {motion: 'rise'}, loss: {motion: 'sink'}},
});

export const contrast = defineTheme({
  id: 'contrast',
  minContrast: 7,
  colors: {
    ink: '#000000',
    mutedInk: '#262626',
    ground: '#FFFFFF',
    card: '#F0F0F0',
    well: '#DADADA',
    accent: '#0033CC',
    gain: '#00502E',
    loss: '#8F0000',
    bar: '#000000',
  },
  font: {family: 'AtkinsonHyperlegible-Bold', headingScale: 1.12},
  radius: {control: 6, card: 8},
  panel: {borderWidth: 4, borderColor: '#000000'},
  backdrop: {pattern: 'crosses', color: '#000000', opacity: 0.08},
  effects: {gain: {motion: 'stretch'}, loss: {motion: 'squash'}},
});
