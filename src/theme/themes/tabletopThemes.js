import {defineTheme} from 'theme/defineTheme';

export const paper = defineTheme({
  id: 'paper',
  colors: {
    ink: '#22293A',
    mutedInk: '#5A6072',
    ground: '#F1EDE2',
    card: '#FFFDF7',
    well: '#E6E0D0',
    accent: '#27489C',
    gain: '#1E6B45',
    loss: '#B3261E',
    bar: '#E0D8C3',
  },
  font: {family: 'Kalam-Bold', headingScale: 1.15},
  radius: {control: 5, card: 5},
  panel: {
    base: '#FFFDF7',
    tint: 0.04,
    shadow: '0 1px 3px #22293A55',
    pattern: 'ruledLines',
    ornament: 'band',
  },
  backdrop: {pattern: 'grid', color: '#27489C', opacity: 0.1},
  effects: {gain: {motion: 'tiltLeft'}, loss: {motion: 'erase'}},
});

export const chalk = defineTheme({
  id: 'chalk',
  colors: {
    ink: '#F4F3EA',
    mutedInk: '#B7C2BC',
    ground: '#232E2C',
    card: '#2D3A37',
    well: '#3A4845',
    accent: '#F6DE82',
    gain: '#A5E8B8',
    loss: '#FFB0A8',
    bar: '#5A3D24',
  },
  font: {family: 'CaveatBrush-Regular', headingScale: 1.35},
  radius: {control: 8, card: 10},
  panel: {
    base: '#26322F',
    tint: 0.1,
    borderWidth: 2.5,
    borderStyle: 'dashed',
    pattern: 'hatching',
  },
  backdrop: {pattern: 'tallies', color: '#FFFFFF', opacity: 0.09},
  effects: {
    gain: {motion: 'tiltRight', burst: {shape: 'dust', direction: 'outward'}},
    loss: {motion: 'smear', burst: {shape: 'dust', direction: 'down'}},
  },
});

export const felt = defineTheme({
  id: 'felt',
  colors: {
    ink: '#FBF7EA',
    mutedInk: '#C5DCCB',
    ground: '#0E5636',
    card: '#0A422A',
    well: '#17603F',
    accent: '#E9C15F',
    gain: '#A9F0C1',
    loss: '#FFC1B6',
    bar: '#35200F',
  },
  font: {family: 'DMSerifDisplay-Regular', headingScale: 1.18},
  radius: {control: 12, card: 14},
  panel: {base: '#FDFAF0', shadow: '0 2px 5px #00000080', ornament: 'inset'},
  backdrop: {pattern: 'diamonds', color: '#000000', opacity: 0.14},
  effects: {gain: {motion: 'flip'}, loss: {motion: 'discard'}},
});

export const parchment = defineTheme({
  id: 'parchment',
  colors: {
    ink: '#38230F',
    mutedInk: '#664B2B',
    ground: '#E4CF9F',
    card: '#F6EACB',
    well: '#DFC794',
    accent: '#8A1F1A',
    gain: '#2F5A1E',
    loss: '#8A1F1A',
    bar: '#38230F',
  },
  font: {family: 'Cinzel-Bold', headingScale: 1},
  radius: {control: 3, card: 3},
  panel: {
    base: '#F6EACB',
    tint: 0.16,
    borderWidth: 1.5,
    borderColor: '#38230F',
    ornament: 'corners',
  },
  backdrop: {pattern: 'scales', color: '#664B2B', opacity: 0.14},
  effects: {gain: {motion: 'stamp'}, loss: {motion: 'fade'}},
});
