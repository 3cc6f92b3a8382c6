import { replaceLoneSurrogates } from './replaceLoneSurrogates';

it('replaces a lone surrogate at any depth', () => {
  const request = { sections: [{ title: { en: 'Drains \ud83d' } }] };

  expect(replaceLoneSurrogates(request)).toEqual({ sections: [{ title: { en: 'Drains \ufffd' } }] });
});

it('leaves every other value unchanged', () => {
  const request = { note: 'नाली 🙏', position: null, rating: 4, content: Buffer.from('photo') };

  expect(replaceLoneSurrogates(request)).toEqual(request);
});
