/** The spread of elevation at which country counts as fully hilly. */
const HILLY_SPREAD_M = 60;
/** Stands for the way round by a bridge, a ferry or a border post. */
const CROSSING_KM = 60;

/** From 0 on the plain to 1 in the hills, given the elevations of the localities around. */
export function hilliness(elevationsM: number[]): number {
  const mean = (values: number[]): number => values.reduce((a, b) => a + b) / values.length;
  const level = mean(elevationsM);
  const spread = Math.sqrt(mean(elevationsM.map((metres) => (metres - level) ** 2)));
  return Math.min(1, spread / HILLY_SPREAD_M);
}

/**
 * The likely road length between two points that no mapped road joins. In the hills a long gap
 * between neighbours is usually a ridge, so it costs more than its length.
 */
export function linkKm(straightKm: number, hills: number, crossesBarrier: boolean): number {
  const winding = straightKm * (1.22 + 0.12 * hills);
  const ridge = 0.83 * hills * Math.max(0, straightKm - 6);
  return winding + ridge + (crossesBarrier ? CROSSING_KM : 0);
}
