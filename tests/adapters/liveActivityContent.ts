export const CONTENT = {
  title: 'Marta leads by 4',
  subtitle: 'Hole 6 of 9 · Tobias deals',
  holeLabel: '6',
  clockStartedAt: 1_800_000_000_000,
  routePath: '/game/42',
};
