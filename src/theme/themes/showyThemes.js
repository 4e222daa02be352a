import {defineTheme} from 'theme/defineTheme';

export const scoreboard = defineTheme({
  id: 'scoreboard',
  colors: {
    ink: '#F5F1E6',
    mutedInk: '#A9AFB8',
    ground: '#23272E',
    card: '#14161A',
    well: '#31363F',
    accent: '#FFB21E',
    gain: '#58E07C',
    loss: '#FF7666',
    bar: '#0B0C0E',
  },
  font: {family: 'Doto-Black'},
  radius: {control: 4, card: 6},
  panel: {
    base: '#08090B',
    borderWidth: 2,
    borderColor: '#4A515C',
    hasGlow: true,
    pattern: 'dots',
    ornament: 'band',
  },
  backdrop: {pattern: 'dots', color: '#000000', opacity: 0.35},
  effects: {gain: {motion: 'roll'}, loss: {motion: 'blink'}},
});

export const arcade = defineTheme({
  id: 'arcade',
  colors: {
    ink: '#FFFFFF',
    mutedInk: '#BDB6F0',
    ground: '#170F45',
    card: '#251A66',
    well: '#372A87',
    accent: '#FFDD33',
    gain: '#66F58A',
    loss: '#FF8FA8',
    bar: '#0B0728',
  },
  font: {family: 'Jersey10-Regular', headingScale: 1.5},
  radius: {control: 0, card: 0},
  panel: {
    shadow: 'inset 5px 5px 0 #FFFFFF55, inset -5px -5px 0 #00000066',
    pattern: 'scanlines',
  },
  backdrop: {pattern: 'checks', color: '#7C6BFF', opacity: 0.12},
  effects: {
    gain: {motion: 'jump', burst: {shape: 'pixel', direction: 'up'}},
    loss: {motion: 'glitch', burst: {shape: 'pixel', direction: 'down'}},
  },
});

export const neon = defineTheme({
  id: 'neon',
  colors: {
    ink: '#FBF2FF',
    mutedInk: '#BBA6D1',
    ground: '#0E0518',
    card: '#1C0E2E',
    well: '#2E1949',
    accent: '#FF4FD8',
    gain: '#3DFFC5',
    loss: '#FF7A9C',
    bar: '#07020D',
  },
  font: {family: 'TiltNeon-Regular', headingScale: 1.18},
  radius: {control: 22, card: 24},
  panel: {base: '#0E0518', tint: 0.07, borderWidth: 3, hasGlow: true},
  backdrop: {pattern: 'bricks', color: '#B15CFF', opacity: 0.16},
  effects: {
    gain: {motion: 'surge', burst: {shape: 'ring', direction: 'outward'}},
    loss: {motion: 'flicker'},
  },
});

export const ember = defineTheme({
  id: 'ember',
  colors: {
    ink: '#FFF1E4',
    mutedInk: '#CFAE98',
    ground: '#170B07',
    card: '#28140C',
    well: '#3D2013',
    accent: '#FF8A2B',
    gain: '#FFD166',
    loss: '#FF8573',
    bar: '#0D0503',
  },
  font: {family: 'Oswald-SemiBold', headingScale: 1.1},
  radius: {control: 8, card: 10},
  panel: {
    base: '#1C0D08',
    tint: 0.12,
    borderWidth: 1,
    borderColor: '#6B3517',
    ornament: 'underglow',
  },
  backdrop: {pattern: 'sparks', color: '#FF8A2B', opacity: 0.3},
  effects: {
    gain: {
      motion: 'flare',
      burst: {
        shape: 'spark',
        direction: 'up',
        colors: ['#FFD166', '#FF8A2B', '#FF5A2B'],
      },
    },
    loss: {
      motion: 'crumble',
      burst: {shape: 'dust', direction: 'down', colors: ['#9A8C84', '#6B5F59']},
    },
  },
});

export const confetti = defineTheme({
  id: 'confetti',
  colors: {
    ink: '#34164A',
    mutedInk: '#6C4F80',
    ground: '#FFF1F6',
    card: '#FFFFFF',
    well: '#F8DFEE',
    accent: '#CE1F72',
    gain: '#08775C',
    loss: '#C2213A',
    bar: '#4B1E6B',
  },
  font: {family: 'Fredoka-SemiBold', headingScale: 1.15},
  radius: {control: 22, card: 26},
  panel: {base: '#FFFFFF', tint: 0.27, borderWidth: 3, pattern: 'sprinkles'},
  backdrop: {pattern: 'sprinkles', color: '#CE1F72', opacity: 0.2},
  effects: {
    gain: {
      motion: 'bounce',
      burst: {
        shape: 'ribbon',
        direction: 'outward',
        colors: ['#FF3D8B', '#FFB800', '#16B8D4', '#7A3FD1'],
      },
    },
    loss: {motion: 'wobble', burst: {shape: 'dust', direction: 'down'}},
  },
});
