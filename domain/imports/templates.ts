import type { ImportKind } from './report';

// The row schemas define the columns. The app reads this table instead, so that its bundle holds no file parser.

/** The columns of each kind in template order, with an example value. */
export const EXAMPLE_ROWS = {
  areas: {
    district_code: '112',
    district_name: 'Rajsamand',
    district_name_hi: 'राजसमन्द',
    block_code: '709',
    block_name: 'Amet',
    block_name_hi: 'आमेट',
    gp_code: '40712',
    gp_name: 'Sarana',
    gp_name_hi: 'सराणा',
    latitude: '25.3052',
    longitude: '73.9261',
  },
  accounts: {
    official_id: 'supervisor.sarana',
    name: 'Kamla Devi',
    role: 'supervisor',
    district_code: '112',
    block_code: '709',
    gp_code: '40712',
    admin: 'no',
    contractor_registration_no: 'RJ-2041',
  },
  sites: { gp_code: '40712', name: 'Bus stand', latitude: '25.3052', longitude: '73.9261', radius_m: '100' },
  holidays: { date: '26/01/2027', name: 'Republic Day', name_hi: 'गणतंत्र दिवस', district_code: '112' },
} satisfies Record<ImportKind, Record<string, string>>;

/** Only the header, because an example row could be imported by mistake. The byte-order mark keeps Excel in UTF-8. */
export function createTemplateCsv(kind: ImportKind): string {
  return `\ufeff${Object.keys(EXAMPLE_ROWS[kind]).join(',')}\r\n`;
}
