import type { ImportKind } from '@/domain/imports/report';
import type { EXAMPLE_ROWS } from '@/domain/imports/templates';
import { DEFAULT_SITE_RADIUS_M } from '@/domain/sites/site';

const en: { [Kind in ImportKind]: Record<keyof (typeof EXAMPLE_ROWS)[Kind], string> } = {
  areas: {
    district_code: 'LGD code of the district',
    district_name: 'In English',
    district_name_hi: 'In Hindi. Optional.',
    block_code: 'LGD code of the block',
    block_name: 'In English',
    block_name_hi: 'In Hindi. Optional.',
    gp_code: 'LGD code of the Gram Panchayat',
    gp_name: 'In English',
    gp_name_hi: 'In Hindi. Optional.',
    latitude: 'Of the village centre. Optional.',
    longitude: 'Of the village centre. Optional.',
  },
  accounts: {
    official_id: 'The ID to sign in with',
    name: 'Full name',
    role: 'supervisor, VDO, BDO, CEO or SMD',
    district_code: 'Needed for a CEO',
    block_code: 'Needed for a BDO',
    gp_code: 'Needed for a supervisor or VDO',
    admin: '“yes” makes a CEO or SMD an administrator. Optional.',
    contractor_registration_no: 'Of a supervisor’s contractor. Optional.',
  },
  sites: {
    gp_code: 'LGD code of the Gram Panchayat',
    name: 'As printed on the QR poster',
    latitude: 'Where the poster hangs',
    longitude: 'Where the poster hangs',
    radius_m: `How near a scan must be, in metres. Optional; ${DEFAULT_SITE_RADIUS_M} for a new site.`,
  },
  holidays: {
    date: 'Day, month, year',
    name: 'In English',
    name_hi: 'In Hindi. Optional.',
    district_code: 'A state administrator leaves it empty for the whole state.',
  },
};

const hi: typeof en = {
  areas: {
    district_code: 'ज़िले का LGD कोड',
    district_name: 'ज़िले का नाम, अंग्रेज़ी में',
    district_name_hi: 'हिंदी में। खाली छोड़ सकते हैं।',
    block_code: 'ब्लॉक का LGD कोड',
    block_name: 'ब्लॉक का नाम, अंग्रेज़ी में',
    block_name_hi: 'हिंदी में। खाली छोड़ सकते हैं।',
    gp_code: 'ग्राम पंचायत का LGD कोड',
    gp_name: 'ग्राम पंचायत का नाम, अंग्रेज़ी में',
    gp_name_hi: 'हिंदी में। खाली छोड़ सकते हैं।',
    latitude: 'गाँव के बीच का अक्षांश। खाली छोड़ सकते हैं।',
    longitude: 'गाँव के बीच का देशांतर। खाली छोड़ सकते हैं।',
  },
  accounts: {
    official_id: 'लॉगिन करने की आईडी',
    name: 'पूरा नाम',
    role: 'पद: supervisor, VDO, BDO, CEO या SMD',
    district_code: 'ज़िले का कोड। सीईओ के लिए ज़रूरी।',
    block_code: 'ब्लॉक का कोड। बीडीओ के लिए ज़रूरी।',
    gp_code: 'ग्राम पंचायत का कोड। सुपरवाइज़र और वीडीओ के लिए ज़रूरी।',
    admin: 'सीईओ या एसएमडी को एडमिन बनाना हो तो “yes”। खाली छोड़ सकते हैं।',
    contractor_registration_no: 'सुपरवाइज़र के ठेकेदार का पंजीकरण नंबर। खाली छोड़ सकते हैं।',
  },
  sites: {
    gp_code: 'ग्राम पंचायत का LGD कोड',
    name: 'जो नाम QR पोस्टर पर छपेगा',
    latitude: 'पोस्टर की जगह का अक्षांश',
    longitude: 'पोस्टर की जगह का देशांतर',
    radius_m: `स्कैन कितने मीटर के अंदर हो। खाली हो तो नई साइट के लिए ${DEFAULT_SITE_RADIUS_M}।`,
  },
  holidays: {
    date: 'दिन, महीना, साल',
    name: 'छुट्टी का नाम, अंग्रेज़ी में',
    name_hi: 'हिंदी में। खाली छोड़ सकते हैं।',
    district_code: 'ज़िले का कोड। पूरे राज्य की छुट्टी के लिए राज्य के एडमिन इसे खाली छोड़ें।',
  },
};

export const importColumns = { en, hi };
