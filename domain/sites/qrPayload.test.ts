import { formatQrPayload, parseQrPayload } from './qrPayload';

it('parses the payload that it formats', () => {
  const code = { siteId: 'site-1_a', signature: 'Ab-_09' };

  expect(parseQrPayload(formatQrPayload(code))).toEqual(code);
});

it.each([
  ['a UPI code', 'upi://pay?pa=shop@bank&pn=Shop'],
  ['an empty code', ''],
  ['another prefix', 'OTHER.site-1.signature'],
  ['a missing signature', 'UJLA1.site-1'],
  ['an extra part', 'UJLA1.site-1.signature.extra'],
  ['a site id that is a path', 'UJLA1.sites/1.signature'],
])('returns null for %s', (_title, qrPayload) => {
  expect(parseQrPayload(qrPayload)).toBeNull();
});
