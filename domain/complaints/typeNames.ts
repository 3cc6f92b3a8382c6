import type { Language } from '../language';
import type { ComplaintType } from './complaint';

/** In domain/ and not in locales/, because the server's notifications name the type too. */
export const COMPLAINT_TYPE_NAMES: Record<Language, Record<ComplaintType, string>> = {
  en: {
    doorToDoor: 'Waste not collected',
    sweeping: 'Road sweeping',
    drainage: 'Drainage',
    csc: 'Common service centre',
    rrcDump: 'Dumping yard (RRC)',
  },
  hi: {
    doorToDoor: 'घर से कचरा नहीं उठा',
    sweeping: 'सड़क की सफ़ाई',
    drainage: 'नाली की सफ़ाई',
    csc: 'सामुदायिक सेवा केंद्र',
    rrcDump: 'कचरा घर (RRC)',
  },
};
