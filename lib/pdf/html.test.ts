import { html } from './html';

describe('html', () => {
  it('escapes the characters that end text or an attribute', () => {
    expect(html`<p>${`<&>"'`}</p>`.markup).toBe('<p>&#60;&#38;&#62;&#34;&#39;</p>');
  });

  it('escapes the text of nested templates once', () => {
    const names = ['a&b', 'कूड़ा'].map((name) => html`<b>${name}</b>`);

    expect(html`<p>${names}</p>`.markup).toBe('<p><b>a&#38;b</b><b>कूड़ा</b></p>');
  });

  it('omits false, null and undefined but keeps 0', () => {
    expect(html`<p>${[false, null, undefined, 0]}</p>`.markup).toBe('<p>0</p>');
  });
});
