export const DEV_PROJECT_ID = 'demo-ujla-gaon';
export const DEV_EMAIL_DOMAIN = 'officials.ujla-gaon.test';

export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 } as const;
