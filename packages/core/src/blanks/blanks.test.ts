import { expect, test } from 'vitest';
import { drawBlank, measureBlank } from '../illustrations';
import { compareSizes, describeColor, SHAPES, shapeOf, tidySize } from '.';

test.each(
  Object.entries({
    XXL: '2XL',
    '2x': '2XL',
    'XX-Large': '2XL',
    XXXL: '3XL',
    '1X': 'XL',
    Small: 'S',
    med: 'M',
    'Extra Large': 'XL',
    XXS: '2XS',
    'Youth Large': 'YL',
    '2XLT': '2XLT',
    '06M': '6M',
    '12 months': '12M',
    OSFA: 'One size',
    '': 'One size',
    '20OZ': '20 oz',
    '3-6M': '3-6M',
    '8 x 10': '8 x 10',
    'S/M': 'S/M',
  }),
)('the size "%s" is %s', (typed, size) => expect(tidySize(typed)).toBe(size));

test('sizes sort as people expect', () => {
  const sizes =
    'NB,3-6M,6M,12M,2T,4T,YXS,YM,YXL,2XS,XS,S,S/M,M,L,XL,2XL,10XL,LT,2XLT,One size,8 oz,12 oz'.split(',');
  expect(sizes.toReversed().sort(compareSizes)).toEqual(sizes);
});

test.each(
  Object.entries({
    'Athletic Hthr': 'Gray',
    'Heather Navy': 'Blue',
    'Steel Blue': 'Blue',
    'Sport Grey': 'Gray',
    'Safety Green': 'Green',
    'White/Black': 'White',
    Heliconia: 'Pink',
    'Vegas Gold': 'Yellow',
    'Black Heather': 'Black',
    Zzyzx: 'Other',
  }),
)('%s is in the %s family', (name, family) => expect(describeColor(name).family).toBe(family));

test("an unknown color takes its family from the supplier's swatch", () => {
  expect(describeColor('Zzyzx', '#1040A0')).toEqual({ family: 'Blue', hex: '#1040A0' });
});

test.each([
  ['Sweatshirts/Fleece', 'Full-Zip Hooded Sweatshirt', 'zipHoodie'],
  ['T-Shirts', 'Short Sleeve Crewneck Tee', 'tee'],
  ['Caps', 'Pro Style 112', 'cap'],
  ['', '20 oz Ringneck Tumbler', 'tumbler'],
  ['Outdoor', 'Clay Plant Pot', 'box'],
])('%s, %s is drawn as a %s', (style, name, shape) => expect(shapeOf({ style, name })).toBe(shape));

test.each(SHAPES)('the %s is drawn in its color, with its print areas inside the picture', (shape) => {
  for (const side of ['front', 'back']) {
    const svg = drawBlank(shape, '#123456', side);
    expect(svg).toContain('#123456');
    expect(svg).not.toMatch(/NaN|undefined|[{}]/);
  }
  const { widthIn, heightIn, printAreas } = measureBlank(shape);
  expect(printAreas).not.toEqual([]);
  for (const area of printAreas.filter(({ placement }) => placement !== 'wrap')) {
    expect(Math.abs(area.centerXIn - widthIn / 2) + area.widthIn / 2).toBeLessThan(widthIn / 2);
    expect(area.topIn + area.heightIn).toBeLessThan(heightIn);
  }
});
