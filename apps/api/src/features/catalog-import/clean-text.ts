import { Parser } from 'htmlparser2';

/** A copy that holds no broken character, and does not keep alive the piece of the file that it was cut from. */
const detach = (text: string): string => Buffer.from(text).toString();

export const oneLine = (text: string, maxLength: number): string =>
  detach(
    text
      .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
      .trim()
      .normalize()
      .slice(0, maxLength),
  );

export function paragraphs(text: string): string {
  const lines = text
    .slice(0, 20_000)
    .split(/[\r\n]/)
    .map((line) => oneLine(line, 5000));
  return detach(lines.filter(Boolean).join('\n').slice(0, 5000));
}

const BLOCKS = new Set('br div h1 h2 h3 h4 h5 h6 li ol p table tr ul'.split(' '));
const UNSEEN = new Set(['script', 'style']);

/** The words of a piece of HTML, with a line for each block. */
export function textOfHtml(html: string): string {
  let text = '';
  let isSeen = true;
  function atTag(name: string, isOpening: boolean): void {
    if (UNSEEN.has(name)) isSeen = !isOpening;
    if (BLOCKS.has(name)) text += name === 'li' && isOpening ? '\n• ' : '\n';
    if (name === 'td' || name === 'th') text += ' ';
  }
  new Parser({
    onopentagname: (name) => atTag(name, true),
    onclosetag: (name) => atTag(name, false),
    ontext: (words) => void (text += isSeen ? words : ''),
  }).end(html.slice(0, 50_000));
  return text;
}

/** Only a whole web address can be shown. Anything else gets the shop's own drawing. */
export function photoUrl(text: string): string | undefined {
  const isWhole = /^https?:\/\//i.test(text) && text.length <= 1000 && URL.canParse(text);
  return isWhole ? detach(new URL(text).href) : undefined;
}
