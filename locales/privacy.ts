const en = {
  subtitle: 'What is collected, and why',
  useTitle: 'Used only to improve sanitation services',
  use: 'Everything is encrypted on its way from your phone to the department. The app has no advertising.',
  retentionTitle: 'Records cannot be deleted',
  retention:
    'What you send becomes a government record. You can withdraw a complaint until an officer has checked it; it is then marked Withdrawn and kept.',
  questions: 'Any questions?',
  sections: {
    identity: {
      title: 'Who you are',
      points: [
        'Citizens are not asked for a name, phone number or Aadhaar.',
        'Your phone gets a random ID. It is stored with your Gram Panchayat and language, so that news reaches you.',
        'Anyone who uses this phone can see your complaints. If you remove the app, you lose access to them.',
      ],
    },
    photos: {
      title: 'Photos and notes',
      points: [
        'They show staff what needs cleaning.',
        'You, the supervisor who gets the work and the officers of that area can see them.',
        'Hidden details in a photo, such as the phone’s model, are removed.',
      ],
    },
    position: {
      title: 'Your position',
      points: [
        'It is stored with a complaint, so that staff can find the spot and a repeat can be noticed.',
        '“Use my location” reads it to suggest your Gram Panchayat.',
        'The app never follows you in the background. You can file without it.',
      ],
    },
    voice: {
      title: 'Voice notes',
      points: [
        'The microphone is on only while you record.',
        'Only those who can see your complaint’s photos can hear the note.',
      ],
    },
    neighbours: {
      title: 'What neighbours see',
      points: [
        'They see only a complaint’s type, status and approximate place, with its number and dates, so that they can say they have the problem too.',
        'They never see who filed it, or its photos, note or voice note.',
      ],
    },
    answers: {
      title: 'Household answers and saved schemes',
      points: [
        'They are optional, and are stored only to show you the schemes that fit.',
        'The app shows them to no officer. You can change or clear them at any time.',
      ],
    },
    feedback: {
      title: 'Feedback',
      points: [
        'District and state administrators read your message and screenshot, with your area, to improve the app.',
      ],
    },
    staff: {
      title: 'Staff and attendance',
      points: [
        'An official’s name, ID, role and area are stored, with the actions that they take.',
        'Each attendance scan is stored with its time, position and distance from the site, even when it is rejected.',
        'After photos and inspections are stored with their position, to check that the work was done there.',
        'A supervisor’s attendance is seen by them and by the officers of their area.',
      ],
    },
  },
};

const hi: typeof en = {
  subtitle: 'क्या जानकारी ली जाती है और क्यों',
  useTitle: 'सिर्फ़ सफ़ाई सेवा सुधारने के लिए',
  use: 'फ़ोन से विभाग तक सारी जानकारी सुरक्षित (एन्क्रिप्ट) होकर जाती है। ऐप में कोई विज्ञापन नहीं है।',
  retentionTitle: 'रिकॉर्ड मिटाए नहीं जा सकते',
  retention:
    'आप जो भेजते हैं, वह सरकारी रिकॉर्ड बन जाता है। अधिकारी की जाँच से पहले शिकायत वापस ले सकते हैं, पर वह रिकॉर्ड में बनी रहती है।',
  questions: 'कुछ पूछना है?',
  sections: {
    identity: {
      title: 'आपकी पहचान',
      points: [
        'नागरिकों से नाम, फ़ोन नंबर या आधार नहीं माँगा जाता।',
        'आपके फ़ोन को एक गुमनाम आईडी मिलती है। उसके साथ ग्राम पंचायत और भाषा रखी जाती है, ताकि खबर आप तक पहुँचे।',
        'यह फ़ोन चलाने वाला कोई भी आपकी शिकायतें देख सकता है। ऐप हटाने के बाद वे आपको नहीं दिखेंगी।',
      ],
    },
    photos: {
      title: 'फ़ोटो और लिखी हुई बात',
      points: [
        'इनसे कर्मचारियों को पता चलता है कि क्या साफ़ करना है।',
        'इन्हें आप, काम करने वाले सुपरवाइज़र और उस क्षेत्र के अधिकारी देख सकते हैं।',
        'फ़ोटो में छिपी जानकारी, जैसे फ़ोन का मॉडल, हटा दी जाती है।',
      ],
    },
    position: {
      title: 'आपकी लोकेशन',
      points: [
        'यह शिकायत के साथ रखी जाती है, ताकि कर्मचारी जगह ढूँढ सकें और दोबारा की गई शिकायत पहचानी जा सके।',
        '“मेरी जगह पता करें” इससे आपकी ग्राम पंचायत सुझाता है।',
        'ऐप चुपके से आपकी लोकेशन नहीं देखता। इसके बिना भी शिकायत कर सकते हैं।',
      ],
    },
    voice: {
      title: 'आपकी आवाज़',
      points: ['माइक तभी चालू होता है, जब आप रिकॉर्ड करते हैं।', 'आवाज़ वही लोग सुन सकते हैं, जो शिकायत की फ़ोटो देख सकते हैं।'],
    },
    neighbours: {
      title: 'पड़ोसियों को क्या दिखता है',
      points: [
        'उन्हें सिर्फ़ शिकायत का प्रकार, नंबर, तारीख, स्थिति और अंदाज़न जगह दिखती है, ताकि वे बता सकें कि उन्हें भी यही परेशानी है।',
        'शिकायत किसने की, उसकी फ़ोटो, लिखी बात और आवाज़ उन्हें कभी नहीं मिलती।',
      ],
    },
    answers: {
      title: 'परिवार की जानकारी और सेव की हुई योजनाएँ',
      points: [
        'इन्हें देना आपकी मर्ज़ी है। ये सिर्फ़ आपके काम की योजनाएँ दिखाने के लिए रखी जाती हैं।',
        'ऐप इन्हें किसी अधिकारी को नहीं दिखाता। आप जब चाहें इन्हें बदल या हटा सकते हैं।',
      ],
    },
    feedback: {
      title: 'सुझाव',
      points: ['ऐप सुधारने के लिए ज़िले और राज्य के एडमिन आपकी बात, स्क्रीनशॉट और क्षेत्र देखते हैं।'],
    },
    staff: {
      title: 'कर्मचारी और हाज़िरी',
      points: [
        'कर्मचारी का नाम, आईडी, पद, क्षेत्र और ऐप में किया गया काम दर्ज होता है।',
        'हाज़िरी के हर स्कैन का समय, लोकेशन और साइट से दूरी दर्ज होती है, चाहे स्कैन नामंज़ूर हो।',
        'काम के बाद की फ़ोटो और निरीक्षण की लोकेशन दर्ज होती है, ताकि पता चले कि काम वहीं हुआ।',
        'सुपरवाइज़र की हाज़िरी वे खुद और उनके क्षेत्र के अधिकारी देख सकते हैं।',
      ],
    },
  },
};

export const privacy = { en, hi };
