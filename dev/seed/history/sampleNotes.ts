import type { ComplaintType } from '@/domain/complaints/complaint';

// The Hindi is model-written.

export const CITIZEN_NOTES: Record<ComplaintType, (string | null)[]> = {
  doorToDoor: [null, 'चार दिन से कचरा गाड़ी नहीं आई।', 'गाड़ी हमारी गली में नहीं मुड़ती।', 'Gaadi sirf main road tak aati hai'],
  sweeping: [null, 'बाज़ार में झाड़ू नहीं लगी।', 'आंगनवाड़ी के सामने कचरा पड़ा है।', 'शादी के बाद पत्तल सड़क पर पड़े हैं।'],
  drainage: [null, 'नाली भर गई है, मच्छर हो रहे हैं।', 'गंदा पानी घरों के आगे जमा है।', 'Naali chowk ke paas jam hai'],
  csc: [null, 'केंद्र के शौचालय में पानी नहीं है।', 'परिसर में कई दिन से सफ़ाई नहीं हुई।'],
  rrcDump: [null, 'कचरा जलाने से धुआँ हो रहा है।', 'प्लास्टिक उड़कर खेतों में आ रहा है।'],
};

export const RESOLUTION_NOTES: Record<ComplaintType, string> = {
  doorToDoor: 'कचरा उठा लिया, गाड़ी अब रोज़ आएगी।',
  sweeping: 'झाड़ू लगाकर कचरा हटा दिया।',
  drainage: 'नाली से गाद निकाल दी।',
  csc: 'परिसर की सफ़ाई करा दी।',
  rrcDump: 'कचरा छाँटकर शेड में रखवाया।',
};

export const REJECTION_NOTES = ['यह निजी ज़मीन है।', 'मौके पर गंदगी नहीं मिली।', 'इसकी शिकायत पहले से दर्ज है।'];

export const CONCERN_NOTES = ['आधा काम ही हुआ है।', 'दो दिन में फिर वही हाल है।', 'कचरा किनारे पर ही छोड़ दिया।'];

export const INSPECTION_REMARKS = ['', 'कमियाँ सात दिन में दूर करने को कहा।', 'सुपरवाइज़र को मौके पर समझाया।'];
