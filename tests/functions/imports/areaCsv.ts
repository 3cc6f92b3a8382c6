import Papa from 'papaparse';

export const MOHI_ROW = {
  district_code: 1,
  district_name: 'Rajsamand',
  district_name_hi: 'राजसमन्द',
  block_code: 2,
  block_name: 'Rajsamand',
  block_name_hi: '',
  gp_code: 3,
  gp_name: 'Mohi',
  gp_name_hi: 'मोही',
  latitude: 25,
  longitude: 74,
};

export const EMRI_ROW = { ...MOHI_ROW, gp_code: 4, gp_name: 'Emri', gp_name_hi: '', latitude: 25.2, longitude: 74.4 };

export function createAreaCsv(rows) {
  return Buffer.from(Papa.unparse(rows));
}
