import { formatQrPayload } from '@/domain/sites/qrPayload';

import { createQueuedScanView } from './scanView';

const capturedAt = '2026-03-10T03:00:00.000Z';
const site = { id: 'site-1', name: 'Market', lat: 25.05, lng: 73.94, radiusM: 100 };
const position = { lat: 25.05, lng: 73.94, accuracyM: 10, isMocked: false };
const qrPayload = formatQrPayload({ siteId: site.id, signature: 'signature' });

function createView(payload, delivery = { status: 'pending' }) {
  const operation = { payload: { qrPayload, position, ...payload }, display: { siteName: null } };
  return createQueuedScanView({ id: 'scan-1', capturedAt, operation, delivery }, [site]);
}

it.each([
  ['a scan at the site', null, {}],
  ['a site that the phone has not stored', null, { qrPayload: qrPayload.replace(site.id, 'site-2') }],
  ['a UPI code', 'badCode', { qrPayload: 'upi://pay?pa=shop@bank' }],
  ['a scan without a position', 'locationOff', { position: null }],
  ['a mocked position', 'mockLocation', { position: { ...position, isMocked: true } }],
])('for %s foresees the reason %p', (_title, reason, payload) => {
  expect(createView(payload)).toMatchObject({ isPending: true, accepted: false, reason });
});

it("replaces a foreseen rejection with the server's verdict", () => {
  const response = { accepted: true, date: '2026-03-10', scannedAt: capturedAt, isLate: false, serverTime: capturedAt };

  const view = createView({ position: { ...position, lat: 25.06 } }, { status: 'sent', response });

  expect(view).toMatchObject({ isPending: false, accepted: true, reason: null });
});
