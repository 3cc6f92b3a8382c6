const en = {
  eventKinds: { healthCamp: 'Health camp', workshop: 'Workshop', gramSabha: 'Gram Sabha', other: 'Other event' },
  events: {
    event: 'Event',
    today: 'Today',
    tomorrow: 'Tomorrow',
    over: 'The date of this event has passed',
    cancelled: 'This event is cancelled',
    date: 'Date',
    time: 'Time',
    venue: 'Venue',
    audience: 'Who is invited',
    share: 'Tell your neighbours',
    shareFailed: 'Could not share. Please try again.',
    emptyTitle: 'No upcoming events',
    emptyMessage: 'Health camps, workshops and Gram Sabha meetings near you will appear here.',
  },
};

const hi: typeof en = {
  eventKinds: { healthCamp: 'स्वास्थ्य शिविर', workshop: 'कार्यशाला', gramSabha: 'ग्राम सभा', other: 'अन्य कार्यक्रम' },
  events: {
    event: 'कार्यक्रम',
    today: 'आज',
    tomorrow: 'कल',
    over: 'इस कार्यक्रम की तारीख निकल चुकी है',
    cancelled: 'यह कार्यक्रम रद्द हो गया है',
    date: 'तारीख',
    time: 'समय',
    venue: 'जगह',
    audience: 'यहाँ के लोगों के लिए',
    share: 'पड़ोसियों को बताएँ',
    shareFailed: 'शेयर नहीं हुआ। फिर कोशिश करें।',
    emptyTitle: 'अभी कोई कार्यक्रम नहीं',
    emptyMessage: 'आस-पास के स्वास्थ्य शिविर, कार्यशाला और ग्राम सभा की खबर यहाँ दिखेगी।',
  },
};

export const events = { en, hi };
