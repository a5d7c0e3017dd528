export type ProductKind = 'apparel' | 'hardGood';

/** Each drawn kind of item: the words that name it, and its usual weight in ounces. The first match wins. */
const APPAREL = {
  beanie: [/beanie|knit cap|watch cap/, 3],
  cap: [/\b(caps?|hats?|trucker|snapback|visor|headwear)\b(?! sleeve)/, 3.5],
  tote: [/\b(totes?|bags?|backpack|duffel)\b/, 6],
  apron: [/apron/, 7],
  bodysuit: [/bodysuit|onesie|creeper|romper/, 2.5],
  shorts: [/\bshorts\b|\bshort$/, 7],
  joggers: [/jogger|pants?\b|legging|trouser|bottoms/, 15],
  quarterZip: [/(quarter|half|1\/4|1\/2).?zip/, 13],
  zipHoodie: [/zip.*hood|hood.*zip/, 20],
  hoodie: [/hood/, 19],
  jacket: [/jacket|\bvest|\bcoat\b|parka|windbreaker|soft ?shell|outerwear|full.zip/, 20],
  crewneck: [/sweat|crewneck(?! t)|pullover|jumper/, 15],
  polo: [/polo|sport shirt/, 8],
  tank: [/tank|sleeveless|racerback|\bcami/, 4.5],
  longSleeve: [/long.?sleeve|raglan/, 8],
  tee: [/\btees?\b|shirt|jersey|\btops?\b|blouse|apparel|clothing/, 6],
} satisfies Record<string, [RegExp, number]>;

const HARD_GOODS = {
  keychain: [/key ?(chain|ring|fob)|\btags?\b/, 1],
  ornament: [/ornament/, 1.5],
  coaster: [/coaster/, 5],
  plaque: [/plaque/, 26],
  award: [/award|trophy/, 22],
  journal: [/journal|notebook|portfolio|wallet|passport|leatherette$/, 12],
  mug: [/\bmugs?\b/, 14],
  bottle: [/bottle|flask/, 13],
  canGlass: [/can glass|glass can|\bjar\b/, 11],
  tumbler: [/tumbler|\bcups?\b|drinkware/, 12],
  pint: [/\bpint|glass/, 13],
  slate: [/slate|board/, 24],
  sign: [/\bsigns?\b|acrylic|panel|frame/, 8],
  box: [/\bbox/, 16],
} satisfies Record<string, [RegExp, number]>;

const TABLE = { ...APPAREL, ...HARD_GOODS };

export type Shape = keyof typeof TABLE;
export const SHAPES = Object.keys(TABLE) as [Shape, ...Shape[]];

export const kindOfShape = (shape: Shape): ProductKind => (shape in APPAREL ? 'apparel' : 'hardGood');
export const defaultWeightOz = (shape: Shape): number => TABLE[shape][1];

/** Which drawing stands for a product. Without a `kind`, whatever is not known clothing is a hard good. */
export function shapeOf({ kind, style, name }: { kind?: ProductKind; style: string; name: string }): Shape {
  const candidates = SHAPES.filter((shape) => !kind || kindOfShape(shape) === kind);
  // A name is more exact than a supplier's category, such as "Sweatshirts/Fleece".
  for (const words of [name.toLowerCase(), style.toLowerCase()]) {
    const shape = candidates.find((candidate) => TABLE[candidate][0].test(words));
    if (shape) return shape;
  }
  return kind === 'apparel' ? 'tee' : 'box';
}
