export const palette = {
  page: '#050505',
  card: '#14161B',
  raised: '#191B22',
  line: '#2A2D33',
  text: '#F4F7F8',
  secondary: '#8F9EA3',
  gold: '#D6A832',
  goldTint: 'rgba(214, 168, 50, 0.16)',
  onGold: '#050505',
  up: '#19C37D',
  upTint: 'rgba(25, 195, 125, 0.14)',
  down: '#F05A5A',
  downTint: 'rgba(240, 90, 90, 0.14)',
  warning: '#F3B34A',
  /** Logos are drawn for white paper. */
  logoGround: '#FFFFFF',
} as const;
