import type { LocalEvent } from '@/domain/events/event';

import { MOHI_GP_ID, RAJSAMAND_BLOCK_ID, RAJSAMAND_DISTRICT_ID } from './sampleAreas';

export interface SampleEvent extends Pick<LocalEvent, 'id' | 'areaId' | 'kind' | 'title' | 'venue'> {
  /** Days from the seed's date. */
  dayOffset: number;
  /** HH:mm at +05:30. */
  time: string;
}

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    id: 'sample-gram-sabha',
    areaId: MOHI_GP_ID,
    kind: 'gramSabha',
    title: { en: 'Meeting on the village sanitation plan', hi: 'गाँव की सफ़ाई योजना पर बैठक' },
    venue: { en: 'Panchayat Bhawan, Mohi', hi: 'पंचायत भवन, मोही' },
    dayOffset: 1,
    time: '11:00',
  },
  {
    id: 'sample-health-camp',
    areaId: RAJSAMAND_BLOCK_ID,
    kind: 'healthCamp',
    title: { en: 'Free eye and blood tests', hi: 'आँख और खून की मुफ़्त जाँच' },
    venue: { en: 'Health centre, Kunwariya', hi: 'स्वास्थ्य केंद्र, कुँवारिया' },
    dayOffset: 5,
    time: '09:30',
  },
  {
    id: 'sample-compost-workshop',
    areaId: RAJSAMAND_DISTRICT_ID,
    kind: 'workshop',
    title: { en: 'Making compost at home', hi: 'घर पर खाद बनाना सीखें' },
    venue: { en: 'Zila Parishad hall, Rajsamand', hi: 'ज़िला परिषद सभागार, राजसमन्द' },
    dayOffset: 12,
    time: '14:00',
  },
  {
    id: 'sample-pond-cleaning',
    areaId: MOHI_GP_ID,
    kind: 'other',
    title: { en: 'Pond cleaning day', hi: 'तालाब की सफ़ाई का श्रमदान' },
    venue: { en: 'Village pond, Mohi', hi: 'गाँव का तालाब, मोही' },
    dayOffset: 26,
    time: '07:00',
  },
];
