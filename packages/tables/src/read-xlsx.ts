import { promisify } from 'node:util';
import { SaxesParser } from 'saxes';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { MAX_ROW_CHARACTERS, type OnProgress, TableError, type TableRow } from './table-row';

const MAX_SHEET_BYTES = 2 ** 30;
const MAX_TEXT_BYTES = 2 ** 27;
const MAX_PARTS = 5000;
const MAX_COLUMNS = 1000;

interface XmlEvents {
  open?(tag: string, attributes: Record<string, string>): void;
  /** `text` is what came since the last tag. */
  close?(tag: string, text: string): void;
}

/** Streams one part of the workbook, pausing with the share read after each piece. */
async function* walk(
  zip: ZipFile,
  part: Entry | undefined,
  maxBytes: number,
  events: XmlEvents,
): AsyncGenerator<number> {
  if (!part) return;
  // yauzl holds a part to the size that it declares.
  if (part.uncompressedSize > maxBytes) throw new TableError('This workbook is too large. Save it as CSV.');
  const parser = new SaxesParser({ position: false, xmlns: false });
  const local = (name: string): string => name.slice(name.indexOf(':') + 1);
  let text = '';
  let sinceTag = 0;
  parser.on('text', (more) => void (text += more));
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    sinceTag = 0;
    events.open?.(local(name), attributes);
  });
  parser.on('closetag', ({ name }) => events.close?.(local(name), text));
  const stream = await promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip))(part);
  const decoder = new TextDecoder();
  let read = 0;
  for await (const bytes of stream as AsyncIterable<Buffer>) {
    read += bytes.length;
    sinceTag += bytes.length;
    if (sinceTag > MAX_ROW_CHARACTERS) throw new TableError('A cell of this workbook is too long.');
    parser.write(decoder.decode(bytes, { stream: true }));
    yield read / part.uncompressedSize;
  }
  parser.close();
}

async function readPart(zip: ZipFile, part: Entry | undefined, events: XmlEvents): Promise<void> {
  const pieces = walk(zip, part, MAX_TEXT_BYTES, events);
  while (!(await pieces.next()).done);
}

function listParts(zip: ZipFile): Promise<Map<string, Entry>> {
  const parts = new Map<string, Entry>();
  return new Promise((resolve, reject) => {
    if (zip.entryCount > MAX_PARTS) return reject(new Error('Too many parts'));
    zip.on('error', reject).on('end', () => resolve(parts));
    zip.on('entry', (entry: Entry) => {
      parts.set(entry.fileName, entry);
      zip.readEntry();
    });
    zip.readEntry();
  });
}

/** The visible sheets, in the order of their tabs. */
async function listSheets(zip: ZipFile, parts: Map<string, Entry>): Promise<Entry[]> {
  const targets = new Map<string | undefined, string>();
  await readPart(zip, parts.get('xl/_rels/workbook.xml.rels'), {
    open: (_tag, { Id, Target = '' }) =>
      targets.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`),
  });
  const sheets: Entry[] = [];
  await readPart(zip, parts.get('xl/workbook.xml'), {
    open(tag, attributes) {
      const id = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
      const sheet = parts.get(targets.get(id) ?? '');
      if (tag === 'sheet' && sheet && (attributes.state ?? 'visible') === 'visible') sheets.push(sheet);
    },
  });
  return sheets;
}

const unescapeCell = (text: string): string =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(Number.parseInt(code, 16)));

async function readSharedStrings(zip: ZipFile, part: Entry | undefined): Promise<string[]> {
  const strings: string[] = [];
  let current = '';
  await readPart(zip, part, {
    close(tag, text) {
      if (tag === 't') current += text;
      if (tag !== 'si') return;
      strings.push(unescapeCell(current));
      current = '';
    },
  });
  return strings;
}

function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at += 1)
    column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
}

function cellText(type: string, value: string, strings: string[]): string {
  if (value === '') return '';
  if (type === 's') return strings[Number(value)] ?? '';
  if (type === 'b') return value === '1' ? 'true' : 'false';
  // Excel keeps 17 digits and shows 15: 4.2 is stored as 4.2000000000000002.
  return type === 'n' ? String(Number(Number(value).toPrecision(15))) : unescapeCell(value);
}

async function* readSheet(
  zip: ZipFile,
  sheet: Entry,
  strings: string[],
  onProgress?: OnProgress,
): AsyncGenerator<TableRow[]> {
  const rows: TableRow[] = [];
  let row: TableRow = { number: 0, cells: [] };
  let cell = { column: 0, type: 'n', value: '' };
  const events: XmlEvents = {
    open(tag, { r, t = 'n' }) {
      if (tag === 'c') cell = { column: r ? columnOf(r) : row.cells.length, type: t, value: '' };
      else if (tag === 'row') row = { number: r ? Number(r) : row.number + 1, cells: [] };
    },
    close(tag, text) {
      if (tag === 'v' || tag === 't') cell.value += text;
      else if (tag === 'row') rows.push(row);
      else if (tag === 'c' && cell.column < MAX_COLUMNS) {
        while (row.cells.length < cell.column) row.cells.push('');
        row.cells[cell.column] = cellText(cell.type, cell.value, strings);
      }
    },
  };
  for await (const share of walk(zip, sheet, MAX_SHEET_BYTES, events)) {
    onProgress?.(share);
    yield rows.splice(0);
  }
}

/** Yields the rows of each visible sheet in batches, and null between sheets. Formulas give their saved results. */
export async function* readXlsx(path: string, onProgress?: OnProgress): AsyncGenerator<TableRow[] | null> {
  let zip: ZipFile | undefined;
  try {
    zip = await promisify<string, yauzl.Options, ZipFile>(yauzl.open)(path, {
      lazyEntries: true,
      autoClose: false,
    });
    const parts = await listParts(zip);
    const sheets = await listSheets(zip, parts);
    if (sheets.length === 0) throw new Error('No sheets');
    const strings = await readSharedStrings(zip, parts.get('xl/sharedStrings.xml'));
    for (const sheet of sheets) {
      yield* readSheet(zip, sheet, strings, onProgress);
      yield null;
    }
  } catch (error) {
    if (error instanceof TableError) throw error;
    throw new TableError(
      'This is not a whole XLSX workbook. Unzip it if it is an archive, or save it again as XLSX or CSV.',
      { cause: error },
    );
  } finally {
    zip?.close();
  }
}
