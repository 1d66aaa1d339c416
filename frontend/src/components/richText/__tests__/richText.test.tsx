import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '../../../styles/theme';
import { parseRichText } from '../parseRichText';
import { RichText } from '../RichText';

const mockOpenUrl = jest.fn();
jest.mock('../../../hooks/useOpenUrl', () => ({ useOpenUrl: () => mockOpenUrl }));

const joinSpans = ({ spans }) => spans.map(({ text }) => text).join('');
const listTexts = (html) => parseRichText(html).map(joinSpans);

it.each([
  ['<p>One</p>\n<div><div>Two</div></div>Three', ['One', 'Two', 'Three']],
  ['<p>\n  Hello <b> dear </b>\n Ana </p>', ['Hello dear Ana']],
  ['<p>One<br> Two<br></p>', ['One\nTwo']],
  ['<pre>a  b\n c</pre>', ['a  b\n c']],
  ['<p>&lt;b&gt; &amp;&nbsp;Co</p>', ['<b> &\u00a0Co']],
  ['<p><img alt="Logo"></p>', ['Logo']],
])('lays out the text of %j', (html, expected) => {
  expect(listTexts(html)).toEqual(expected);
});

it('gives a span the marks and the link around it', () => {
  const [{ spans }] = parseRichText('<a href="https://a.test"><b><i>Go</i></b></a> on');
  expect(spans).toEqual([
    { text: 'Go', marks: ['b', 'i'], href: 'https://a.test' },
    { text: ' on', marks: [] },
  ]);
});

it('marks the first block of each list item', () => {
  const html = '<ol start="3"><li><p>A</p><p>B</p><ul><li>C</li></ul></li><li></li><li>D</li></ol>';
  expect(parseRichText(html).map((block) => [block.marker, block.listDepth])).toEqual([
    ['3.', 1],
    ['', 1],
    ['•', 2],
    ['4.', 1],
    ['5.', 1],
  ]);
});

it('splits a paragraph at an image', () => {
  const blocks = parseRichText('<p>A<img src="https://a.test/a.png">B</p><hr>');
  expect(blocks.map(({ type }) => type)).toEqual(['paragraph', 'image', 'paragraph', 'rule']);
});

it('opens only links with a known scheme', () => {
  const html = '<a href="onefold://settings">App</a> <a href="https://a.test">Web</a>';
  render(
    <PaperProvider theme={lightTheme}>
      <RichText html={html} />
    </PaperProvider>,
  );
  screen.getAllByRole('link').forEach((link) => fireEvent.press(link));
  expect(mockOpenUrl.mock.calls).toEqual([['https://a.test']]);
});
