/** Each family with the words that name its colors. The first of them is the family's own swatch. */
const WORDS = {
  Black: 'black 1D1D20,onyx 1D1D20,jet 1D1D20,coal 2B2B2E,caviar 232326,raven 232326',
  White: 'white FAFAF8,snow FAFAF8,pfd FAFAF8,off white F3F0E7,marshmallow F5F2EA',
  Gray: 'gray 9A9CA1,grey 9A9CA1,ash D5D5D2,charcoal 47494F,graphite 56585E,silver BFC2C7,steel 7D858F,stainless B9BDC2,smoke 74757A,slate 545D68,pepper 55534F,asphalt 4C4E52,granite 85868A,iron 5A5B60,gunmetal 53585F,oxford A9AAAD,platinum CFD0D2,nickel 97989A,pewter 8B8D90,carbon 3A3C40,anthracite 393C41,storm 7E8087,cement A9A9A5,concrete A3A4A2,titanium 83868B,fog C7C9CA',
  Beige:
    'beige D9C7A7,natural EBE0C8,cream F3E9CF,ivory F5EEDA,sand D6C4A3,khaki BBA67E,tan C4A176,stone C5BCAA,bone E4DCC9,oatmeal DED5C2,putty CBC0AB,rawhide C99C66,maple DFBE8B,bamboo D9B577,taupe A3937F,latte C7AB8B,dust DDD0B8',
  Brown:
    'brown 6A4730,chocolate 4A3228,espresso 3D2B24,coffee 5B4233,walnut 5E3F2A,chestnut 7A482B,mocha 80614D,coyote 8A6A44,saddle 96602F,caramel AF7436,bronze 96703A,copper AD6A43,camel B98F5B,oak B98D57,rosewood 652E26',
  Red: 'red C8242F,cardinal 962132,maroon 63202E,burgundy 64203A,crimson A31F34,scarlet CF2A2B,cherry B31E34,garnet 7A2131,wine 66243A,brick 9C4238,ruby A81D3A,oxblood 541E24,merlot 6B2637,paprika C8412F',
  Pink: 'pink F2A6BF,hot pink EA4C93,heliconia DD3B7F,azalea EC7BAB,fuchsia D02F87,magenta C92A7F,blush EFC5C3,rose DB8C9B,mauve B6828B,berry 9C2D66,raspberry B52C61,coral F47C6E,salmon F39684,watermelon E8626F,blossom F5C9D8,sangria 9A2A58',
  Orange:
    'orange EE6C24,burnt orange BE5727,texas orange B55A28,rust A8512E,peach F7BC9A,tangerine F58533,terracotta C06A4C,autumn B9532F,melon F6955D,yam C9702E,clay B56E55,apricot F6B07A,sunset E8785A',
  Yellow:
    'yellow F7D937,gold E9AF26,old gold C59B45,vegas gold C9B578,daisy FBD13A,mustard CF9E2C,butter F7E5A1,banana F6E28E,lemon F6E655,maize F2D261,cornsilk F3E586,citrus F3BD4B,honey E3AC45',
  Green:
    'green 2C8350,forest 23432F,kelly 1F9150,irish 22A05A,olive 62643A,military 555C43,army 545A3C,sage A3B198,mint B5E2CB,lime 94CB48,moss 6B7349,hunter 274A36,emerald 14805A,pine 28493F,kiwi 92AE5B,jade 2A9478,seafoam 8CCBB7,pistachio BCCE9A,safety green CDE536,spruce 36584F,camo 5D6344,loden 4D5339,evergreen 1F4638,turf 1F7A47',
  Blue: 'blue 2F66BD,navy 1F2A48,royal 2450AC,sky 92C6EA,carolina 7BA7DB,columbia 86B4E0,sapphire 1478B0,indigo 3E5277,denim 50688A,cobalt 2349B0,teal 1A7C85,aqua 55C4D2,turquoise 27B0C4,midnight 1C2540,chambray B4CCDF,ocean 24709A,lagoon 4FB8C4,caribbean 1FA5BC,cyan 19A7D6,ice C9E1EC,marine 24466F,periwinkle 929FDD,iris 4679B8',
  Purple:
    'purple 55318C,violet 8570BE,lavender BFB0E0,lilac C7A9D9,plum 5A2C55,orchid C9A1CF,eggplant 45284B,grape 64448F,amethyst 8558AC',
  Clear: 'clear D9E9EE,frosted E6EDEF,crystal DCEBF2,transparent D9E9EE',
  Other: 'multi B7B3AB',
};

export type ColorFamily = keyof typeof WORDS;

export interface ColorLook {
  family: ColorFamily;
  /** As #RRGGBB. */
  hex: string;
}

const NAMED = new Map<string, ColorLook>();
export const COLOR_FAMILIES: ColorLook[] = Object.entries(WORDS).flatMap(([family, list]) =>
  list.split(',').flatMap((entry, position) => {
    const look = { family: family as ColorFamily, hex: `#${entry.slice(-6)}` };
    NAMED.set(entry.slice(0, -7), look);
    return position === 0 ? [look] : [];
  }),
);
const UNKNOWN: ColorLook = { family: 'Other', hex: '#B7B3AB' };

const channels = (hex: string): number[] => [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16));

/** Moves a color `share` of the way toward another. */
export function mixColors(hex: string, toward: string, share: number): string {
  const target = channels(toward);
  const mixed = channels(hex).map((value, at) => Math.round(value + ((target[at] ?? 0) - value) * share));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

const SHADES: [RegExp, string, number][] = [
  [/\b(heather(ed)?|hthr|frost|vintage|washed|dusty|faded|antique)\b/, '#B4B4B6', 0.24],
  [/\b(light|lt|pale|soft|baby|powder)\b/, '#FFFFFF', 0.5],
  [/\b(dark|dk|deep)\b/, '#000000', 0.35],
];

function lookUp(name: string): ColorLook | undefined {
  const words = name.match(/[a-z]+/g) ?? [];
  const found = words.flatMap((word, at) => NAMED.get(`${words[at - 1]} ${word}`) ?? NAMED.get(word) ?? []);
  // The last word gives the family ("Steel Blue"), and the first of that family the shade ("Navy Blue").
  const look = found.find(({ family }) => family === found.at(-1)?.family);
  if (!look) return /heather|hthr/.test(name) ? NAMED.get('gray') : undefined;
  const hex = SHADES.reduce(
    (shade, [pattern, toward, share]) => (pattern.test(name) ? mixColors(shade, toward, share) : shade),
    look.hex,
  );
  return { family: look.family, hex };
}

function nearestFamily(hex: string): ColorFamily {
  const wanted = channels(hex);
  const distance = (look: ColorLook): number =>
    Math.hypot(...channels(look.hex).map((value, at) => value - (wanted[at] ?? 0)));
  return [...NAMED.values()]
    .filter(({ family }) => family !== 'Clear' && family !== 'Other')
    .reduce((best, look) => (distance(look) < distance(best) ? look : best)).family;
}

/** Groups a supplier's color name into a family and finds its swatch. Of "Navy/White", the body color counts. */
export function describeColor(name: string, suppliedHex?: string): ColorLook {
  const look = name.toLowerCase().split('/').map(lookUp).find(Boolean);
  if (!suppliedHex) return look ?? UNKNOWN;
  return { family: look?.family ?? nearestFamily(suppliedHex), hex: suppliedHex };
}
