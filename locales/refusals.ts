import type { RefusalReason } from '@/domain/refusals';

const en: { refusals: Record<RefusalReason, string> } = {
  refusals: {
    invalidRequest: 'The server could not accept this. Update the app and try again.',
    notAllowed: 'You do not have permission to do this.',
    outsideArea: 'This is outside your area.',
    accountInactive: 'Your account has been deactivated. Contact your administrator.',
    requestIdConflict: 'This was already sent from another account.',
    dailyLimitReached: 'The limit is {{limit}} a day. Try again tomorrow.',
    notFound: 'This record is no longer available.',
    unknownArea: 'This area is no longer listed. Choose the location again.',
    invalidTransition: 'This step is not possible at the complaint’s present stage.',
    staleStatus: 'Someone else changed this complaint first.',
    notAssignee: 'This job was given to another supervisor in the meantime.',
    invalidAssignee: 'This supervisor no longer works in this Gram Panchayat. Choose another.',
    invalidMedia: 'The photo or recording is damaged. Please make a new one.',
    mediaTooLarge: 'The file is too large. A photo can be 500 KB and a recording 150 KB.',
    unknownMedia: 'The photo did not reach the server. Try again.',
    mediaMissing: 'The photo is no longer on this phone. Please take it again.',
    officialIdTaken: 'Another account already has this official ID.',
  },
};

const hi: typeof en = {
  refusals: {
    invalidRequest: 'सर्वर इसे ले नहीं सका। ऐप अपडेट करके फिर कोशिश करें।',
    notAllowed: 'आपको इसकी अनुमति नहीं है।',
    outsideArea: 'यह आपके क्षेत्र से बाहर है।',
    accountInactive: 'आपका खाता बंद कर दिया गया है। अपने एडमिन से बात करें।',
    requestIdConflict: 'यह किसी दूसरे खाते से पहले ही भेजा जा चुका है।',
    dailyLimitReached: 'एक दिन में {{limit}} तक ही भेज सकते हैं। कल फिर कोशिश करें।',
    notFound: 'यह जानकारी अब मौजूद नहीं है।',
    unknownArea: 'यह क्षेत्र अब सूची में नहीं है। जगह दोबारा चुनें।',
    invalidTransition: 'शिकायत की अभी की स्थिति में यह नहीं हो सकता।',
    staleStatus: 'इस शिकायत को किसी और ने पहले बदल दिया।',
    notAssignee: 'इस बीच यह काम दूसरे सुपरवाइज़र को दे दिया गया।',
    invalidAssignee: 'यह सुपरवाइज़र अब इस ग्राम पंचायत में नहीं हैं। किसी और को चुनें।',
    invalidMedia: 'फ़ोटो या रिकॉर्डिंग खराब है। दोबारा बनाएँ।',
    mediaTooLarge: 'फ़ाइल बहुत बड़ी है। फ़ोटो 500 KB और रिकॉर्डिंग 150 KB तक हो सकती है।',
    unknownMedia: 'फ़ोटो सर्वर तक नहीं पहुँची। फिर कोशिश करें।',
    mediaMissing: 'फ़ोटो अब इस फ़ोन में नहीं है। दोबारा खींचें।',
    officialIdTaken: 'यह अधिकारी आईडी किसी और खाते की है।',
  },
};

export const refusals = { en, hi };
