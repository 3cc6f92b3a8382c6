import type { StarterScheme } from './starterSchemes';

// The sources do not confirm that Swachh Bharat Mission (Gramin) continues after the financial year 2025-26.
const MISSION_CAVEAT = {
  en: 'Ask the Gram Panchayat whether the scheme is still open after March 2026.',
  hi: 'ग्राम पंचायत से पूछ लें कि योजना मार्च 2026 के बाद भी चालू है या नहीं।',
};

export const SANITATION_SCHEMES: StarterScheme[] = [
  {
    id: 'household-latrine',
    level: 'central',
    category: 'sanitation',
    title: { en: 'Household toilet', hi: 'घर में शौचालय' },
    highlight: { en: '₹12,000', hi: '₹12,000' },
    summary: {
      en: 'Swachh Bharat Mission (Gramin) helps a family without a toilet to build its own latrine at home.',
      hi: 'जिस परिवार के पास शौचालय नहीं है, उसे स्वच्छ भारत मिशन (ग्रामीण) घर में शौचालय बनाने के लिए पैसा देता है।',
    },
    benefits: {
      en: '₹12,000 towards building one toilet.\nThe money is paid after verification.',
      hi: 'एक शौचालय बनाने के लिए ₹12,000।\nपैसा जाँच होने के बाद मिलता है।',
    },
    eligibilityRules: [
      {
        anyOf: [
          { field: 'incomeBand', values: ['bpl'] },
          { field: 'category', values: ['sc', 'st'] },
          { field: 'householdType', values: ['smallFarmer', 'landlessLabourer', 'womanHeaded', 'disabledMember'] },
        ],
      },
    ],
    otherConditions: {
      en: 'Your home has no toilet.\nYour family has not had this help before.',
      hi: 'आपके घर में शौचालय न हो।\nपरिवार को यह मदद पहले न मिली हो।',
    },
    howToApply: {
      en: `${MISSION_CAVEAT.en}\nKeep your Aadhaar card, bank passbook and a photograph ready.\nApply at the Gram Panchayat office or on the Swachh Bharat Mission (Gramin) portal.`,
      hi: `${MISSION_CAVEAT.hi}\nआधार कार्ड, बैंक पासबुक और एक फ़ोटो तैयार रखें।\nग्राम पंचायत में या स्वच्छ भारत मिशन (ग्रामीण) के पोर्टल पर आवेदन करें।`,
    },
    informationDate: '2026-02-01',
  },
  {
    id: 'sanitary-complex',
    level: 'central',
    category: 'sanitation',
    title: { en: 'Community toilet block', hi: 'सामुदायिक शौचालय' },
    highlight: { en: '₹3 lakh for the village', hi: 'गाँव को ₹3 लाख' },
    summary: {
      en: 'Swachh Bharat Mission (Gramin) pays a Gram Panchayat to build a community sanitary complex for shared use.',
      hi: 'सबके काम आने वाला सामुदायिक स्वच्छता परिसर बनाने के लिए स्वच्छ भारत मिशन (ग्रामीण) ग्राम पंचायत को पैसा देता है।',
    },
    benefits: { en: '₹3 lakh for each toilet block.', hi: 'हर सामुदायिक शौचालय के लिए ₹3 लाख।' },
    eligibilityRules: [],
    otherConditions: {
      en: 'The money goes to the Gram Panchayat, not to a household.',
      hi: 'पैसा ग्राम पंचायत को मिलता है, किसी परिवार को नहीं।',
    },
    howToApply: {
      en: `${MISSION_CAVEAT.en}\nTell the Gram Panchayat where your village needs a toilet block.`,
      hi: `${MISSION_CAVEAT.hi}\nग्राम पंचायत को बताएँ कि गाँव में सामुदायिक शौचालय कहाँ चाहिए।`,
    },
    informationDate: '2026-02-01',
  },
  {
    id: 'waste-management',
    level: 'central',
    category: 'sanitation',
    title: { en: 'Village waste and drains', hi: 'गाँव का कचरा और गंदा पानी' },
    highlight: { en: 'Cleaner lanes', hi: 'साफ़ गलियाँ' },
    summary: {
      en: 'Solid and liquid waste management pays for the works that deal with a village’s rubbish and used water.',
      hi: 'ठोस और तरल कचरा प्रबंधन में गाँव के कूड़े और गंदे पानी के निपटारे के काम होते हैं।',
    },
    benefits: {
      en: 'Compost pits and sheds for sorting waste.\nVehicles to collect waste.\nWorks for used water from kitchens and baths.',
      hi: 'खाद के गड्ढे और कचरा छाँटने के शेड।\nकचरा उठाने की गाड़ियाँ।\nरसोई और नहाने के गंदे पानी का इंतज़ाम।',
    },
    eligibilityRules: [],
    otherConditions: null,
    howToApply: {
      en: `${MISSION_CAVEAT.en}\nAsk for the work that your lane needs to be put in the Gram Panchayat’s plan.`,
      hi: `${MISSION_CAVEAT.hi}\nअपनी गली का काम ग्राम पंचायत की कार्य योजना में जुड़वाएँ।`,
    },
    informationDate: '2026-02-01',
  },
  {
    id: 'gobardhan',
    level: 'central',
    category: 'organicWaste',
    title: { en: 'GOBARdhan', hi: 'गोबरधन' },
    highlight: { en: 'Gas and manure', hi: 'गैस और खाद' },
    summary: {
      en: 'A plant that several households share turns cattle dung and other organic waste into biogas and manure.',
      hi: 'कई परिवारों के साझा प्लांट में गोबर और दूसरे जैविक कचरे से बायोगैस और खाद बनती है।',
    },
    benefits: {
      en: 'Biogas and manure from the shared plant.\nEach district has ₹50 lakh for these plants.',
      hi: 'साझा प्लांट से बायोगैस और खाद।\nऐसे प्लांट के लिए हर ज़िले को ₹50 लाख मिलते हैं।',
    },
    eligibilityRules: [],
    otherConditions: {
      en: 'The Gram Panchayat chooses the households.\nTo join a cluster of households, you need 3 to 4 cattle.',
      hi: 'परिवारों को ग्राम पंचायत चुनती है।\nपरिवारों के समूह में जुड़ने के लिए 3 से 4 पशु होने चाहिए।',
    },
    howToApply: {
      en: `${MISSION_CAVEAT.en}\nTell the Gram Panchayat that your household wants to join.`,
      hi: `${MISSION_CAVEAT.hi}\nग्राम पंचायत को बताएँ कि आपका परिवार जुड़ना चाहता है।`,
    },
    informationDate: '2026-02-01',
  },
  {
    id: 'govardhan-jaivik-urvarak',
    level: 'state',
    category: 'organicWaste',
    title: { en: 'Govardhan Jaivik Urvarak Yojana', hi: 'गोवर्धन जैविक उर्वरक योजना' },
    highlight: { en: 'Up to ₹10,000', hi: '₹10,000 तक' },
    summary: {
      en: 'Rajasthan helps a farmer to build a vermicompost unit, in which earthworms turn dung into manure.',
      hi: 'गोबर से केंचुआ खाद (वर्मी कम्पोस्ट) बनाने की इकाई लगाने में राजस्थान सरकार किसान की मदद करती है।',
    },
    benefits: {
      en: 'Half the cost of the unit, up to ₹10,000.',
      hi: 'इकाई का आधा खर्च, ज़्यादा से ज़्यादा ₹10,000।',
    },
    eligibilityRules: [{ anyOf: [{ field: 'householdType', values: ['smallFarmer', 'otherFarmer'] }] }],
    otherConditions: {
      en: 'You have farm land.\nYou keep 3 or more cattle.',
      hi: 'आपके पास खेती की ज़मीन हो।\nआपके पास 3 या ज़्यादा गोवंश हों।',
    },
    howToApply: {
      en: 'Keep your Jan Aadhaar card and land record ready.\nApply at an e-Mitra or on the Raj Kisan Sathi portal.',
      hi: 'जन आधार कार्ड और ज़मीन के कागज़ तैयार रखें।\nई-मित्र पर या राज किसान साथी पोर्टल पर आवेदन करें।',
    },
    informationDate: '2026-02-01',
  },
];
