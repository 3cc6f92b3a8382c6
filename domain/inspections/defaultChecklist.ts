import type { Checklist, ChecklistQuestion, ChecklistSection } from './checklist';

function createQuestion(id: string, en: string, hi: string): ChecklistQuestion {
  return { id, text: { en, hi } };
}

// The score is the share of yes answers, so each question is phrased with yes as the good answer.
const DEFAULT_SECTIONS: ChecklistSection[] = [
  {
    id: 'collection',
    title: { en: 'Household collection', hi: 'घर-घर कचरा संग्रहण' },
    questions: [
      createQuestion('collectedDaily', 'Is waste collected from every home each day?', 'क्या हर घर से रोज़ कचरा उठता है?'),
      createQuestion('wasteSeparated', 'Are wet and dry waste kept separate?', 'क्या गीला और सूखा कचरा अलग रखा जाता है?'),
      createQuestion('vehicleWorking', 'Is the collection vehicle working?', 'क्या कचरा गाड़ी चालू हालत में है?'),
      createQuestion('vehicleCovered', 'Is the waste covered in the vehicle?', 'क्या गाड़ी में कचरा ढककर ले जाते हैं?'),
      createQuestion(
        'takenToRecoveryCentre',
        'Does the waste reach the recovery centre?',
        'क्या कचरा छँटाई केंद्र तक पहुँचता है?',
      ),
    ],
  },
  {
    id: 'sweeping',
    title: { en: 'Road sweeping', hi: 'सड़क की सफ़ाई' },
    questions: [
      createQuestion('roadsSwept', 'Have the roads and lanes been swept?', 'क्या सड़कों और गलियों में झाड़ू लगी है?'),
      createQuestion(
        'sweepingsRemoved',
        'Has the swept-up waste been taken away?',
        'क्या झाड़ू के बाद कचरे के ढेर उठा लिए गए हैं?',
      ),
    ],
  },
  {
    id: 'drains',
    title: { en: 'Drains', hi: 'नालियाँ' },
    questions: [
      createQuestion(
        'drainsCleaned',
        'Were the drains cleaned in the last week?',
        'क्या पिछले सात दिन में नालियाँ साफ़ हुई हैं?',
      ),
      createQuestion(
        'drainsFlowing',
        'Is the water in the drains flowing freely?',
        'क्या नालियों में पानी बिना रुके बह रहा है?',
      ),
      createQuestion('sludgeRemoved', 'Has the sludge been taken away?', 'क्या नाली से निकला कीचड़ उठा लिया गया है?'),
    ],
  },
  {
    id: 'toilets',
    title: { en: 'Community toilet', hi: 'सामुदायिक शौचालय' },
    questions: [
      createQuestion('toiletCleaned', 'Was the toilet cleaned today?', 'क्या आज शौचालय की सफ़ाई हुई है?'),
      createQuestion('toiletSupplied', 'Does the toilet have water and power?', 'क्या शौचालय में पानी और बिजली है?'),
      createQuestion('toiletInUse', 'Is the toilet open and in use?', 'क्या शौचालय खुला है और काम में आ रहा है?'),
    ],
  },
  {
    id: 'workers',
    title: { en: 'Sanitation workers', hi: 'सफ़ाई कर्मचारी' },
    questions: [
      createQuestion(
        'workersPaid',
        'Have the workers been paid for last month?',
        'क्या कर्मचारियों को पिछले महीने का पैसा मिल गया है?',
      ),
      createQuestion(
        'workersEquipped',
        'Do the workers have gloves, masks and boots?',
        'क्या कर्मचारियों के पास दस्ताने, मास्क और जूते हैं?',
      ),
    ],
  },
  {
    id: 'cleanliness',
    title: { en: 'Visible cleanliness', hi: 'आसपास की सफ़ाई' },
    questions: [
      createQuestion('publicAreasClean', 'Do the public places look clean?', 'क्या सार्वजनिक जगहें साफ़ दिखती हैं?'),
      createQuestion('lanesDry', 'Are the lanes free of standing water?', 'क्या गलियाँ जमा पानी से मुक्त हैं?'),
      createQuestion('binsEmptied', 'Have the public bins been emptied?', 'क्या सार्वजनिक कूड़ेदान खाली किए गए हैं?'),
    ],
  },
];

/** Returns version 1, with which a new deployment starts. */
export function createDefaultChecklist(now: Date): Checklist {
  return { id: '1', version: 1, sections: DEFAULT_SECTIONS, createdAt: now.toISOString() };
}
