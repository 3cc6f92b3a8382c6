const en = {
  admin: {
    title: 'Admin',
    list: {
      tooLargeTitle: 'Choose a smaller area',
      tooLargeMessage: 'This list has {{limit}} or more records. Choose a smaller area above to search it.',
    },
    form: {
      hasErrors: 'Correct the fields marked in red.',
      leaveTitle: 'Discard your changes?',
      leaveMessage: 'What you entered has not been saved.',
      localizedLabel: { hi: '{{label}} (Hindi)', en: '{{label}} (English)' },
    },
  },
};

const hi: typeof en = {
  admin: {
    title: 'एडमिन',
    list: {
      tooLargeTitle: 'छोटा क्षेत्र चुनें',
      tooLargeMessage: 'इस सूची में {{limit}} या ज़्यादा रिकॉर्ड हैं। खोजने के लिए ऊपर छोटा क्षेत्र चुनें।',
    },
    form: {
      hasErrors: 'लाल निशान वाले खाने ठीक करें।',
      leaveTitle: 'बदलाव हटा दें?',
      leaveMessage: 'आपने जो भरा है, वह सेव नहीं हुआ है।',
      localizedLabel: { hi: '{{label}} (हिंदी)', en: '{{label}} (अंग्रेज़ी)' },
    },
  },
};

export const admin = { en, hi };
