export interface County {
  /** As on number plates: "TM". */
  code: string;
  name: string;
  /** The first two digits of its postcodes. */
  postcodes: string[];
  /** GeoNames' first-level code. */
  geonames: string;
}

const ROWS: [code: string, name: string, geonames: string, ...postcodes: string[]][] = [
  ['AB', 'Alba', '01', '51'],
  ['AR', 'Arad', '02', '31'],
  ['AG', 'Argeș', '03', '11'],
  ['BC', 'Bacău', '04', '60'],
  ['BH', 'Bihor', '05', '41'],
  ['BN', 'Bistrița-Năsăud', '06', '42'],
  ['BT', 'Botoșani', '07', '71'],
  ['BR', 'Brăila', '08', '81'],
  ['BV', 'Brașov', '09', '50'],
  ['B', 'București', '10', '01', '02', '03', '04', '05', '06'],
  ['BZ', 'Buzău', '11', '12'],
  ['CS', 'Caraș-Severin', '12', '32'],
  ['CL', 'Călărași', '41', '91'],
  ['CJ', 'Cluj', '13', '40'],
  ['CT', 'Constanța', '14', '90'],
  ['CV', 'Covasna', '15', '52'],
  ['DB', 'Dâmbovița', '16', '13'],
  ['DJ', 'Dolj', '17', '20'],
  ['GL', 'Galați', '18', '80'],
  ['GR', 'Giurgiu', '42', '08'],
  ['GJ', 'Gorj', '19', '21'],
  ['HR', 'Harghita', '20', '53'],
  ['HD', 'Hunedoara', '21', '33'],
  ['IL', 'Ialomița', '22', '92'],
  ['IS', 'Iași', '23', '70'],
  ['IF', 'Ilfov', '43', '07'],
  ['MM', 'Maramureș', '25', '43'],
  ['MH', 'Mehedinți', '26', '22'],
  ['MS', 'Mureș', '27', '54'],
  ['NT', 'Neamț', '28', '61'],
  ['OT', 'Olt', '29', '23'],
  ['PH', 'Prahova', '30', '10'],
  ['SM', 'Satu Mare', '32', '44'],
  ['SJ', 'Sălaj', '31', '45'],
  ['SB', 'Sibiu', '33', '55'],
  ['SV', 'Suceava', '34', '72'],
  ['TR', 'Teleorman', '35', '14'],
  ['TM', 'Timiș', '36', '30'],
  ['TL', 'Tulcea', '37', '82'],
  ['VS', 'Vaslui', '38', '73'],
  ['VL', 'Vâlcea', '39', '24'],
  ['VN', 'Vrancea', '40', '62'],
];

export const COUNTIES: County[] = ROWS.map(([code, name, geonames, ...postcodes]) => ({
  code,
  name,
  geonames,
  postcodes,
}));

export function countyByCode(code: string): County {
  const county = COUNTIES.find((candidate) => candidate.code === code);
  if (!county) throw new Error(`No county has the code ${code}`);
  return county;
}

export const BUCHAREST = countyByCode('B');
export const ILFOV = countyByCode('IF');
