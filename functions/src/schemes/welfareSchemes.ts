import type { StarterScheme } from './starterSchemes';

export const WELFARE_SCHEMES: StarterScheme[] = [
  {
    id: 'jal-jeevan-mission',
    level: 'central',
    category: 'water',
    title: { en: 'Jal Jeevan Mission', hi: 'जल जीवन मिशन' },
    highlight: { en: 'Tap at home', hi: 'घर में नल' },
    summary: {
      en: 'The mission brings piped water to every rural household.',
      hi: 'इस मिशन में गाँव के हर घर तक नल से पानी पहुँचाया जाता है।',
    },
    benefits: {
      en: 'A tap connection in your home.\n55 litres of water a day for each person.',
      hi: 'घर में नल का कनेक्शन।\nहर व्यक्ति के लिए रोज़ 55 लीटर पानी।',
    },
    eligibilityRules: [],
    otherConditions: null,
    howToApply: {
      en: 'There is no form. If your home has no tap yet, ask the Gram Panchayat.',
      hi: 'कोई फ़ॉर्म नहीं भरना है। घर में नल नहीं लगा हो तो ग्राम पंचायत से पूछें।',
    },
    informationDate: '2026-02-01',
  },
  {
    id: 'pm-awaas-gramin',
    level: 'central',
    category: 'housing',
    title: { en: 'PM Awaas Yojana Gramin', hi: 'प्रधानमंत्री आवास योजना ग्रामीण' },
    highlight: { en: '₹1,20,000', hi: '₹1,20,000' },
    summary: {
      en: 'A family with no house, or only a kutcha one, gets money to build a pucca house.',
      hi: 'बेघर या कच्चे घर में रहने वाले परिवार को पक्का मकान बनाने के लिए पैसा मिलता है।',
    },
    benefits: { en: '₹1,20,000 towards building a house.', hi: 'मकान बनाने के लिए ₹1,20,000।' },
    eligibilityRules: [{ anyOf: [{ field: 'incomeBand', values: ['bpl', 'upTo15000'] }] }],
    otherConditions: {
      en: 'You have no house, or live in a kutcha house.\nYour family is on the survey list.',
      hi: 'आपके पास घर न हो, या घर कच्चा हो।\nपरिवार का नाम सर्वे की सूची में हो।',
    },
    howToApply: {
      en: 'Ask the Gram Panchayat whether your family is on the survey list.\nApply through the Gram Panchayat.',
      hi: 'ग्राम पंचायत से पूछें कि परिवार का नाम सर्वे की सूची में है या नहीं।\nग्राम पंचायत के ज़रिए आवेदन करें।',
    },
    informationDate: '2026-02-01',
  },
  {
    id: 'pm-ujjwala',
    level: 'central',
    category: 'fuel',
    title: { en: 'PM Ujjwala Yojana', hi: 'प्रधानमंत्री उज्ज्वला योजना' },
    highlight: { en: 'Gas connection', hi: 'गैस कनेक्शन' },
    summary: {
      en: 'A woman of a poor household gets an LPG connection for cooking.',
      hi: 'गरीब परिवार की महिला को खाना पकाने के लिए रसोई गैस (एलपीजी) का कनेक्शन मिलता है।',
    },
    benefits: {
      en: 'An LPG connection.\nThe first cylinder refill and a stove.',
      hi: 'रसोई गैस का कनेक्शन।\nपहला भरा सिलेंडर और चूल्हा।',
    },
    // The profile does not ask about most of the listed groups, so any rule would turn away households that qualify.
    eligibilityRules: [],
    otherConditions: {
      en: 'An adult woman applies.\nNobody in the household has an LPG connection.\nThe household is SC, ST, Antyodaya or in another listed poor group.',
      hi: 'आवेदन बालिग महिला करे।\nघर में किसी के नाम गैस कनेक्शन न हो।\nपरिवार एससी, एसटी, अंत्योदय या सूची के किसी दूसरे गरीब वर्ग में हो।',
    },
    howToApply: {
      en: 'Keep your ration card, Aadhaar card and bank details ready.\nApply at an LPG distributor.',
      hi: 'राशन कार्ड, आधार कार्ड और बैंक खाते की जानकारी तैयार रखें।\nगैस एजेंसी पर आवेदन करें।',
    },
    informationDate: '2026-02-01',
  },
  {
    id: 'ayushman-arogya',
    level: 'state',
    category: 'health',
    title: { en: 'Mukhyamantri Ayushman Arogya Yojana', hi: 'मुख्यमंत्री आयुष्मान आरोग्य योजना' },
    highlight: { en: 'Up to ₹25 lakh', hi: '₹25 लाख तक इलाज' },
    summary: {
      en: 'Rajasthan’s health cover pays for a family’s treatment in hospital.',
      hi: 'राजस्थान सरकार की इस योजना में परिवार के अस्पताल के इलाज का खर्च मिलता है।',
    },
    benefits: { en: 'Hospital treatment of up to ₹25 lakh a year.', hi: 'अस्पताल में हर साल ₹25 लाख तक का इलाज।' },
    eligibilityRules: [],
    otherConditions: {
      en: 'It is free for food-security families and for small or marginal farmers.\nMost other families pay ₹850 a year.',
      hi: 'खाद्य सुरक्षा वाले परिवारों और छोटे या सीमांत किसानों के लिए मुफ़्त है।\nबाकी ज़्यादातर परिवारों को साल के ₹850 देने होते हैं।',
    },
    howToApply: {
      en: 'Take your Jan Aadhaar card to an e-Mitra and register.',
      hi: 'जन आधार कार्ड लेकर ई-मित्र पर जाएँ और नाम लिखवाएँ।',
    },
    informationDate: '2026-02-01',
  },
];
