import { markup, trustMarkup } from '@/report/markup';

describe('markup', () => {
  it('escapes an interpolated string', () => {
    expect(markup`<p>${`<a> & "b" 'c'`}</p>`.source).toBe('<p>&lt;a&gt; &amp; &quot;b&quot; &#39;c&#39;</p>');
  });

  it('does not escape nested markup again', () => {
    expect(markup`<p>${markup`<b>${'&'}</b>`}</p>`.source).toBe('<p><b>&amp;</b></p>');
  });

  it('concatenates an array and escapes only its strings', () => {
    expect(markup`${['<', trustMarkup('<br>'), ['>']]}`.source).toBe('&lt;<br>&gt;');
  });

  it.each([null, false] as const)('renders nothing for %s', (content) => {
    expect(markup`<p>${content}</p>`.source).toBe('<p></p>');
  });
});
