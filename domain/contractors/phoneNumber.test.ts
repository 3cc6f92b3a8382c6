import { maskPhoneNumber } from './phoneNumber';

describe('maskPhoneNumber', () => {
  it.each(['9876543210', '+91 98765 43210', '098765-43210', '9876 5432 10', '९८७६५४३२१०'])(
    'keeps only the last four digits of "%s"',
    (phoneNumber) => {
      expect(maskPhoneNumber(phoneNumber)).toBe('••••••3210');
    },
  );
});
