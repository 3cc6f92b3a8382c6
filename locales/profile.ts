import { privacy } from './privacy';

const en = {
  profile: {
    scorecardHint: 'How fast work gets done',
    notifications: 'Get notifications',
    notificationsOn: 'News reaches this phone',
    notificationsOff: 'No news is sent to you',
    help: 'Help',
    tapToCall: 'Tap to call',
    openAdmin: 'Open admin console',
  },
  feedback: {
    title: 'Send feedback',
    subtitle: 'A suggestion or an app problem',
    explanation: 'Tell the department how this app could be better. For an answer, call the helpline.',
    label: 'Your message',
    placeholder: 'What went wrong, or what would help?',
    screenshot: 'Screenshot',
    screenshotLabel: 'Screenshot (optional)',
    addScreenshot: 'Choose from gallery',
    removeScreenshot: 'Remove',
    screenshotFailed: 'Could not add this picture. Choose another, or free some space.',
    done: 'Thank you for your feedback',
  },
  privacy: privacy.en,
};

const hi: typeof en = {
  profile: {
    scorecardHint: 'कितनी शिकायतें हल हुईं',
    notifications: 'सूचनाएँ पाएँ',
    notificationsOn: 'खबर इस फ़ोन पर आएगी',
    notificationsOff: 'आपको खबर नहीं आएगी',
    help: 'मदद',
    tapToCall: 'फ़ोन करने के लिए दबाएँ',
    openAdmin: 'एडमिन पैनल खोलें',
  },
  feedback: {
    title: 'सुझाव भेजें',
    subtitle: 'कोई सलाह या ऐप में दिक्कत',
    explanation: 'विभाग को बताएँ कि यह ऐप और अच्छा कैसे बने। जवाब चाहिए तो हेल्पलाइन पर फ़ोन करें।',
    label: 'आपकी बात',
    placeholder: 'क्या दिक्कत आई, या क्या होना चाहिए?',
    screenshot: 'स्क्रीनशॉट',
    screenshotLabel: 'स्क्रीनशॉट (चाहें तो)',
    addScreenshot: 'गैलरी से चुनें',
    removeScreenshot: 'हटाएँ',
    screenshotFailed: 'यह फ़ोटो नहीं जुड़ी। दूसरी चुनें, या थोड़ी जगह खाली करें।',
    done: 'सुझाव के लिए धन्यवाद',
  },
  privacy: privacy.hi,
};

export const profile = { en, hi };
