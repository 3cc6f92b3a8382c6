import { renderPosters } from './renderPosters';

const config = { stateName: { en: 'Rajasthan', hi: 'राजस्थान' }, helplineNumber: '181' };
const site = {
  id: 'market',
  name: 'Main market',
  gpName: { name: 'Mohi', nameHi: 'मोही' },
  qrPayload: 'market.signature',
};

it('renders one code for each site', async () => {
  const markup = await renderPosters([site, { ...site, qrPayload: 'school.signature' }], config);

  expect(new Set(markup.match(/<svg.+?<\/svg>/g)).size).toBe(2);
});

it('names the GP in both languages', async () => {
  expect(await renderPosters([site], config)).toContain('ग्राम पंचायत मोही · Mohi Gram Panchayat');
});

it('escapes markup in a site name', async () => {
  const markup = await renderPosters([{ ...site, name: '<b>Market' }], config);

  expect(markup).toContain('&#60;b&#62;Market');
});
