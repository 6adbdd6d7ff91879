import type { LocalityRow } from '../../server/geo/geodata';
import type { Place } from './localities';

/**
 * Changes to GeoNames' records, by their id. The populations are round figures: they only have
 * to make a town count as one.
 */
export const CORRECTIONS: Record<string, Partial<Place>> = {
  683506: { name: 'București' },
  682680: { name: 'C.A. Rosetti' },
  686083: { name: 'Așchileu Mare' },
  667005: { name: 'Sânmartin' },
  677463: { name: 'Onești', population: '39000' },
  681850: { population: '32000' }, // Câmpulung, listed with none
  668997: { population: '36000' }, // Reghin, whose population is listed under Reghin-Sat
  673150: { population: '65000' }, // Călărași, listed with a tenth of it
  672968: { commune: '41471' }, // Moeciu de Jos, listed under Brașov
};

/** Towns that the table lacks. Toplița's point lies amid its five districts, which it has. */
export const ADDITIONS: LocalityRow[] = [['Toplița', 'HR', 83632, 1, 25.35, 46.925, 14000, 660]];
