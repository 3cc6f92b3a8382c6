const en = {
  accounts: {
    title: 'Accounts',
    new: 'New account',
    edit: 'Edit or transfer',
    import: 'Import accounts',
    emptyTitle: 'No accounts here',
    emptyMessage: 'Change the filters, add an account, or import many from a file.',
    admin: 'Administrator',
    inactive: 'Deactivated',
    readOnly: 'Only a state administrator can change this account.',
    saved: 'Account saved',
    roles: { supervisor: 'Supervisor', vdo: 'VDO', bdo: 'BDO', ceo: 'CEO', smd: 'SMD' },
    duties: {
      supervisor: 'Resolves complaints and marks attendance in one Gram Panchayat.',
      vdo: 'Verifies complaints and inspects sites in one Gram Panchayat.',
      bdo: 'Oversees the Gram Panchayats of one block.',
      ceo: 'Oversees one district.',
      smd: 'Oversees the whole state.',
    },
    form: {
      name: 'Full name',
      role: 'Role',
      officialIdHint: 'English letters, digits and dots, such as vdo.rampura. It cannot be changed later.',
      contractor: 'Contractor (if any)',
      removeContractor: 'Remove contractor',
      adminHint: 'Can manage accounts, sites and what is published in their area.',
      create: 'Create account',
    },
    created: {
      title: 'Account created',
      message:
        '{{name}} signs in as {{officialId}}. Send them the link to set a password. It works for one hour, and you can share a new one from the account.',
      done: 'Done',
    },
    link: {
      share: 'Share password link',
      message:
        '{{name}}, your Ujla Gaon official ID is {{officialId}}\nSet your password within one hour. Do not forward this link.\n{{resetLink}}',
    },
    openWork_one: '{{count}} open complaint returns to the VDO.',
    openWork_other: '{{count}} open complaints return to the VDO.',
    deactivation: {
      start: 'Deactivate account',
      title: 'Deactivate this account?',
      message: '{{name}} is signed out at once. Their records stay, and you can reactivate the account later.',
      confirm: 'Deactivate',
      done: 'Account deactivated',
    },
    reactivate: 'Reactivate account',
    reactivated: 'Account reactivated',
  },
};

const hi: typeof en = {
  accounts: {
    title: 'खाते',
    new: 'नया खाता',
    edit: 'बदलाव या तबादला',
    import: 'खाते इम्पोर्ट करें',
    emptyTitle: 'यहाँ कोई खाता नहीं है',
    emptyMessage: 'फ़िल्टर बदलें, नया खाता बनाएँ, या फ़ाइल से कई खाते एक साथ जोड़ें।',
    admin: 'एडमिन',
    inactive: 'बंद खाता',
    readOnly: 'इस खाते को सिर्फ़ राज्य के एडमिन बदल सकते हैं।',
    saved: 'खाता सेव हो गया',
    roles: { supervisor: 'सुपरवाइज़र', vdo: 'वीडीओ', bdo: 'बीडीओ', ceo: 'सीईओ', smd: 'एसएमडी' },
    duties: {
      supervisor: 'एक ग्राम पंचायत में शिकायतों का समाधान करते हैं और हाज़िरी लगाते हैं।',
      vdo: 'एक ग्राम पंचायत में शिकायतों की जाँच और निरीक्षण करते हैं।',
      bdo: 'एक ब्लॉक की ग्राम पंचायतों की निगरानी करते हैं।',
      ceo: 'एक ज़िले की निगरानी करते हैं।',
      smd: 'पूरे राज्य की निगरानी करते हैं।',
    },
    form: {
      name: 'पूरा नाम',
      role: 'पद',
      officialIdHint: 'अंग्रेज़ी अक्षर, अंक और बिंदु, जैसे vdo.rampura। यह बाद में नहीं बदलेगी।',
      contractor: 'ठेकेदार (अगर हो)',
      removeContractor: 'ठेकेदार हटाएँ',
      adminHint: 'अपने क्षेत्र के खाते, साइट और प्रकाशित जानकारी सँभाल सकते हैं।',
      create: 'खाता बनाएँ',
    },
    created: {
      title: 'खाता बन गया',
      message:
        '{{name}} की आईडी {{officialId}} है। उन्हें पासवर्ड बनाने का लिंक भेजें। लिंक एक घंटे चलता है; नया लिंक खाते में जाकर भेज सकते हैं।',
      done: 'हो गया',
    },
    link: {
      share: 'पासवर्ड का लिंक भेजें',
      message:
        '{{name}}, उजला गाँव में आपकी अधिकारी आईडी {{officialId}} है।\nएक घंटे के अंदर अपना पासवर्ड बनाएँ। यह लिंक किसी और को न भेजें।\n{{resetLink}}',
    },
    openWork_one: '{{count}} खुली शिकायत वीडीओ के पास लौट जाएगी।',
    openWork_other: '{{count}} खुली शिकायतें वीडीओ के पास लौट जाएँगी।',
    deactivation: {
      start: 'खाता बंद करें',
      title: 'यह खाता बंद करें?',
      message: '{{name}} तुरंत लॉगआउट हो जाएँगे। उनका रिकॉर्ड बना रहेगा, और खाता बाद में फिर चालू हो सकता है।',
      confirm: 'हाँ, बंद करें',
      done: 'खाता बंद हो गया',
    },
    reactivate: 'खाता फिर चालू करें',
    reactivated: 'खाता फिर चालू हो गया',
  },
};

export const accounts = { en, hi };
