const en = {
  rankings: {
    tabs: { highest: 'Highest', lowest: 'Lowest', unranked: 'Unranked' },
    search: 'Panchayat or block',
    summary: 'Rank {{rank}}, {{score}} out of 100',
    rejected: '{{rate}} rejected',
    rejectedDetail: '{{rate}} of this month’s complaints were rejected.',
    districtRate: 'District’s rate',
    noData: 'No score this month',
    noDataMessage: 'No complaint was due or resolved, no site was inspected and no supervisor had a working day.',
    points: '{{points}} of {{maxPoints}}',
    maxPoints: '{{maxPoints}} points',
    parts: {
      resolutionRate: {
        label: 'Resolved in 7 days',
        rule: 'The share resolved on time, out of all that were resolved, overdue or rejected late. With none of these, the district’s rate is used.',
        result: '{{value}} of complaints were resolved on time.',
        missing: 'No complaint was due, so the district’s rate of {{value}} is used.',
      },
      inspectionScore: {
        label: 'Inspection',
        rule: 'The average score of the month’s inspections. No inspection gives 0.',
        result: 'Inspections averaged {{value}} out of 100.',
        missing: 'No inspection in this month.',
      },
      attendanceRate: {
        label: 'Attendance',
        rule: 'The share of working days on which supervisors were present. No attendance gives 0.',
        result: 'Supervisors were present on {{value}} of working days.',
        missing: 'No supervisor had a working day.',
      },
    },
    openDashboard: 'Open dashboard',
    explanationTitle: 'How the score works',
    tieRule: 'Equal scores share a rank.',
    unrankedRule: 'A panchayat with none of the three parts is unranked.',
    rejectionRule: 'A prompt rejection costs no points, so the share rejected is shown beside the score.',
    noneRanked: {
      title: 'No rankings for this month',
      message:
        'Scores appear with the first resolved complaint, inspection or working day. You can choose an earlier month above.',
    },
    noneUnranked: { title: 'Every panchayat is ranked', message: 'Those without a score would appear here.' },
  },
};

const hi: typeof en = {
  rankings: {
    tabs: { highest: 'सबसे आगे', lowest: 'सबसे पीछे', unranked: 'बिना रैंक' },
    search: 'पंचायत या ब्लॉक',
    summary: 'रैंक {{rank}}, 100 में से {{score}} अंक',
    rejected: '{{rate}} नामंज़ूर',
    rejectedDetail: 'इस महीने की {{rate}} शिकायतें नामंज़ूर हुईं।',
    districtRate: 'ज़िले का प्रतिशत',
    noData: 'इस महीने के अंक नहीं',
    noDataMessage: 'न कोई शिकायत हल हुई या देरी में गई, न निरीक्षण हुआ, न किसी सुपरवाइज़र का काम का दिन था।',
    points: '{{maxPoints}} में से {{points}}',
    maxPoints: '{{maxPoints}} अंक',
    parts: {
      resolutionRate: {
        label: '7 दिन में हल',
        rule: 'हल हुई, देरी वाली और देर से नामंज़ूर शिकायतों में से कितनी समय पर हल हुईं। ऐसी कोई न हो तो ज़िले का प्रतिशत लगता है।',
        result: '{{value}} शिकायतें समय पर हल हुईं।',
        missing: 'किसी शिकायत का समय पूरा नहीं हुआ, इसलिए ज़िले का {{value}} लगाया गया।',
      },
      inspectionScore: {
        label: 'निरीक्षण',
        rule: 'महीने के निरीक्षणों के औसत अंक। निरीक्षण न हो तो शून्य।',
        result: 'निरीक्षणों में औसतन 100 में से {{value}} अंक मिले।',
        missing: 'इस महीने कोई निरीक्षण नहीं हुआ।',
      },
      attendanceRate: {
        label: 'हाज़िरी',
        rule: 'काम के कितने दिन सुपरवाइज़र हाज़िर रहे। हाज़िरी न हो तो शून्य।',
        result: 'सुपरवाइज़र काम के {{value}} दिन हाज़िर रहे।',
        missing: 'किसी सुपरवाइज़र का काम का दिन नहीं था।',
      },
    },
    openDashboard: 'डैशबोर्ड खोलें',
    explanationTitle: 'अंक कैसे बनते हैं',
    tieRule: 'बराबर अंक पर बराबर रैंक मिलती है।',
    unrankedRule: 'जिस पंचायत के पास तीनों में से कुछ नहीं, उसे रैंक नहीं मिलती।',
    rejectionRule: 'समय पर नामंज़ूर करने से अंक नहीं कटते, इसलिए नामंज़ूर का प्रतिशत साथ में दिखता है।',
    noneRanked: {
      title: 'इस महीने की रैंकिंग नहीं',
      message: 'पहली हल हुई शिकायत, निरीक्षण या काम के दिन के बाद अंक दिखेंगे। ऊपर से पिछला महीना चुन सकते हैं।',
    },
    noneUnranked: { title: 'हर पंचायत को रैंक मिली है', message: 'बिना अंक वाली पंचायतें यहाँ दिखती हैं।' },
  },
};

export const rankings = { en, hi };
