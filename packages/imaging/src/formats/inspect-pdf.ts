import { type DrawingFacts, MIN_PLACED_PX, MIN_PLACED_SHARE } from './drawing';
import type { Pdfium } from './pdfium';

const OBJECT = { text: 1, image: 3, form: 5 };
const INVISIBLE_TEXT = 3;
const SCRATCH_BYTES = 1024;
/** Every PDF reader has these, so files leave them out. */
const STANDARD_FONT = /^(Helvetica|Times|Courier)(-(Roman|Bold)?(Italic|Oblique)?)?$|^(Symbol|ZapfDingbats)$/;

/** The turning and scaling part of a PDF matrix. */
type Matrix = [a: number, b: number, c: number, d: number];

export function inspectPdf(pdfium: Pdfium, page: number): DrawingFacts {
  const scratch = pdfium.wasmExports.malloc(SCRATCH_BYTES);
  const [pageWidth, pageHeight] = [pdfium._FPDF_GetPageWidth(page), pdfium._FPDF_GetPageHeight(page)];
  const missingFonts = new Set<string>();
  let detailPx = Number.POSITIVE_INFINITY;

  function placed(object: number, [a, b, c, d]: Matrix): Matrix {
    pdfium._FPDFPageObj_GetMatrix(object, scratch);
    const [p = 1, q = 0, r = 0, s = 1] = pdfium.HEAPF32.subarray(scratch / 4, scratch / 4 + 4);
    return [p * a + q * c, p * b + q * d, r * a + s * c, r * b + s * d];
  }

  function noteImage(image: number, [a, b, c, d]: Matrix): void {
    const [width, height] = [Math.hypot(a, b), Math.hypot(c, d)];
    if (!pdfium._FPDFImageObj_GetImagePixelSize(image, scratch, scratch + 4)) return;
    const [widthPx = 0, heightPx = 0] = pdfium.HEAP32.subarray(scratch / 4, scratch / 4 + 2);
    if (
      Math.min(widthPx, heightPx) < MIN_PLACED_PX ||
      width * height < MIN_PLACED_SHARE * pageWidth * pageHeight
    )
      return;
    detailPx = Math.min(detailPx, pageWidth * Math.min(widthPx / width, heightPx / height));
  }

  function noteFont(text: number): void {
    const font = pdfium._FPDFTextObj_GetFont(text);
    if (
      pdfium._FPDFFont_GetIsEmbedded(font) ||
      pdfium._FPDFTextObj_GetTextRenderMode(text) === INVISIBLE_TEXT
    )
      return;
    const bytes = pdfium._FPDFFont_GetBaseFontName(font, scratch, SCRATCH_BYTES);
    if (bytes < 2 || bytes > SCRATCH_BYTES) return;
    const name = Buffer.from(pdfium.HEAPU8.subarray(scratch, scratch + bytes - 1)).toString();
    if (!STANDARD_FONT.test(name)) missingFonts.add(name);
  }

  function visit(object: number, outer: Matrix): void {
    const type = pdfium._FPDFPageObj_GetType(object);
    if (type === OBJECT.text) noteFont(object);
    if (type === OBJECT.image) noteImage(object, placed(object, outer));
    if (type !== OBJECT.form) return;
    const matrix = placed(object, outer);
    const count = pdfium._FPDFFormObj_CountObjects(object);
    for (let index = 0; index < count; index++) visit(pdfium._FPDFFormObj_GetObject(object, index), matrix);
  }

  const count = pdfium._FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) visit(pdfium._FPDFPage_GetObject(page, index), [1, 0, 0, 1]);
  return {
    detailPx: Number.isFinite(detailPx) ? Math.round(detailPx) : null,
    missingFonts: [...missingFonts],
    hasLinkedPictures: false,
  };
}

/** Illustrator writes a page of excuses in place of the art when PDF compatibility is off. */
export function isIllustratorStub(pdfium: Pdfium, page: number): boolean {
  const scratch = pdfium.wasmExports.malloc(SCRATCH_BYTES);
  const length = pdfium._FPDFText_GetText(pdfium._FPDFText_LoadPage(page), 0, SCRATCH_BYTES / 2 - 1, scratch);
  const text = Buffer.from(pdfium.HEAPU8.subarray(scratch, scratch + 2 * length)).toString('utf16le');
  return /Illustrator.{0,40}saved\s+without\s+PDF\s+Content/is.test(text);
}
