export const METRO_PORTS = { phone: 8081, browser: 8082 } as const;
