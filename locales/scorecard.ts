const en = {
  scorecard: {
    title: 'Village scorecard',
    period: 'Period',
    allTime: 'So far',
    verdicts: {
      success: 'Work is mostly on time',
      warning: 'Work is sometimes late',
      danger: 'Work is often late',
      neutral: 'Too early to say',
    },
    onTimeRate: '{{filledCount}} in every 10 complaints are fixed within 7 days.',
    rateScope: 'New complaints count once fixed or overdue.',
    noRate: 'No complaint has been fixed or become overdue yet.',
    receivedCount: 'Complaints',
    resolvedCount: 'Fixed',
    resolvedOnTimeCount: 'Fixed in 7 days',
    rating: 'What villagers say',
    spokenCounts: 'Complaints: {{receivedCount}}. Fixed: {{resolvedCount}}. Fixed in 7 days: {{resolvedOnTimeCount}}.',
    emptyTitle: 'No complaints yet',
    emptyMessage: 'When someone in your village files one, you will see here how fast it is fixed.',
  },
};

const hi: typeof en = {
  scorecard: {
    title: 'गाँव का रिपोर्ट कार्ड',
    period: 'समय',
    allTime: 'अब तक',
    verdicts: {
      success: 'ज़्यादातर काम समय पर',
      warning: 'काम में कभी-कभी देरी',
      danger: 'काम में अक्सर देरी',
      neutral: 'अभी कहना जल्दी होगा',
    },
    onTimeRate: 'हर 10 में से {{filledCount}} शिकायतें 7 दिन में हल।',
    rateScope: 'नई शिकायत हल या देरी होने पर गिनी जाती है।',
    noRate: 'अभी न कोई शिकायत हल हुई है, न किसी में देरी हुई है।',
    receivedCount: 'शिकायतें आईं',
    resolvedCount: 'हल हुईं',
    resolvedOnTimeCount: '7 दिन में हल हुईं',
    rating: 'गाँव वालों की राय',
    spokenCounts: 'शिकायतें आईं: {{receivedCount}}। हल हुईं: {{resolvedCount}}। 7 दिन में हल हुईं: {{resolvedOnTimeCount}}।',
    emptyTitle: 'अभी कोई शिकायत नहीं',
    emptyMessage: 'गाँव में कोई शिकायत करेगा तो यहाँ दिखेगा कि काम कितनी जल्दी हुआ।',
  },
};

export const scorecard = { en, hi };
