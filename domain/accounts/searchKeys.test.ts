import { createSearchKey, createSearchKeys } from './searchKeys';

function isFound(searchText, name = 'Sunita Devi Kumawat') {
  return createSearchKeys({ name, officialId: 'vdo_2.mohi' }).includes(createSearchKey(searchText));
}

it.each(['s', 'SUNITA', ' devi  kum', 'kumawat', 'sunitadevi', 'VDO_2.Mohi', 'mohi', 'vdo २'])(
  'finds an account by %j',
  (searchText) => {
    expect(isFound(searchText)).toBe(true);
  },
);

it.each(['nita', 'sunita meena', 'kumawat vdo'])('does not find an account by %j', (searchText) => {
  expect(isFound(searchText)).toBe(false);
});

it('finds a Hindi name that is typed without its nukta', () => {
  expect(isFound('खान', 'इमरान ख़ान')).toBe(true);
});

it('finds a name that is longer than a key by its whole text', () => {
  const name = 'Venkata Narasimha Raju Vari Subrahmanyam Chandrasekhar';

  expect(isFound(name, name)).toBe(true);
});
