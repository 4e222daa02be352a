export const PLAYER_COLORS_BY_NAME = {
  red: '#D23C17',
  blue: '#1D5FD1',
  green: '#0B7A58',
  yellow: '#F5B91E',
  purple: '#7A3FD1',
  cyan: '#35C2D4',
  pink: '#C22873',
  lime: '#A3D145',
  brown: '#7A4A2A',
  peach: '#FF9F7D',
  slate: '#3B4A5E',
  lavender: '#BFAEF7',
};

export const PLAYER_COLORS = Object.values(PLAYER_COLORS_BY_NAME);
