const en = {
  reports: {
    title: 'Monthly sanitation report',
    received: 'Received',
    resolutionRate: 'Resolved in 7 days',
    inspectionScore: 'Inspection score',
    byStatus: 'Complaints by status',
    statuses: {
      resolvedOnTime: 'Resolved on time',
      resolvedLate: 'Resolved late',
      open: 'Open, not yet due',
      overdue: 'Overdue',
      rejected: 'Rejected',
      withdrawn: 'Withdrawn',
    },
    inspectionScores: 'Inspection scores',
    mostFailed: 'Most common problems',
    failedCount: '“No” in {{failedCount}} of {{askedCount}}',
    noComplaints: 'No complaint was filed in this month.',
    noInspections: 'No site was inspected in this month.',
    asOf: 'Figures as of {{time}}. Later changes are not included.',
    columns: {
      status: 'Status',
      type: 'Type',
      count: 'Number',
      site: 'Site',
      date: 'Date',
      present: 'Days present',
      absent: 'Days absent',
    },
  },
  reportPdf: {
    share: 'Share as PDF',
    createdOn: 'Made on {{date}}',
    photosUnavailable: 'The photos are not on this phone yet. Connect to the internet and try again.',
    failed: 'Could not make the PDF. Free some space and try again.',
  },
};

const hi: typeof en = {
  reports: {
    title: 'मासिक स्वच्छता रिपोर्ट',
    received: 'शिकायतें आईं',
    resolutionRate: '7 दिन में हल',
    inspectionScore: 'निरीक्षण के औसत अंक',
    byStatus: 'शिकायतों की स्थिति',
    statuses: {
      resolvedOnTime: 'समय पर हल',
      resolvedLate: 'देर से हल',
      open: 'बाकी, अभी समय है',
      overdue: 'बाकी, देरी हो चुकी',
      rejected: 'नामंज़ूर',
      withdrawn: 'वापस लीं',
    },
    inspectionScores: 'निरीक्षण के अंक',
    mostFailed: 'सबसे ज़्यादा मिली कमियाँ',
    failedCount: '{{askedCount}} में से {{failedCount}} बार “नहीं”',
    noComplaints: 'इस महीने कोई शिकायत नहीं आई।',
    noInspections: 'इस महीने कोई निरीक्षण नहीं हुआ।',
    asOf: 'आँकड़े {{time}} तक के हैं। बाद के बदलाव इसमें नहीं हैं।',
    columns: {
      status: 'स्थिति',
      type: 'प्रकार',
      count: 'संख्या',
      site: 'साइट',
      date: 'तारीख',
      present: 'हाज़िर दिन',
      absent: 'गैरहाज़िर दिन',
    },
  },
  reportPdf: {
    share: 'PDF शेयर करें',
    createdOn: '{{date}} को बनी',
    photosUnavailable: 'फ़ोटो अभी इस फ़ोन में नहीं हैं। इंटरनेट चालू करके फिर कोशिश करें।',
    failed: 'PDF नहीं बनी। थोड़ी जगह खाली करके फिर कोशिश करें।',
  },
};

export const reports = { en, hi };
