import {
  type Area,
  bothSides,
  type Drawing,
  fill,
  ground,
  line,
  oval,
  piece,
  slab,
  stitches,
  symmetric,
} from './pen';

const STEEL = '#C3C7CC';
const BRASS = '#C9A24D';
const WOOD = '#C99C62';

/** Glass and acrylic let the backdrop through. */
const glass = (path: string, light = '{gloss}'): string =>
  fill(path, '{color}', 0.62) + fill(path, light) + line(path, '{edge}', 1.4, 0.8);

const flat = (unitsPerInch: number, face: Area, markup: string): Drawing => ({
  unitsPerInch,
  areas: { face },
  draw: () => markup,
});

/** `wrapIn` is the printable length around it. The back is the same item, turned. */
const round = (unitsPerInch: number, face: Area, wrapIn: number, markup: string): Drawing => ({
  unitsPerInch,
  areas: { face, wrap: [face[0], face[1], wrapIn, face[3]] },
  draw: (side) => (side === 'back' ? `<g transform="scale(-1 1)">${markup}</g>` : markup),
});

const thick = (path: string, by: number): string =>
  `<g transform="translate(${by / 2} ${by})">${fill(path, '{inside}')}</g>`;

/** A rectangle with the chipped edge of split stone. */
function chipped(top: number, width: number, height: number): string {
  const jitter = (step: number): number => ((step * 37) % 7) - 3;
  const points = Array.from({ length: 64 }, (_, step) => {
    const along = (step % 16) / 16;
    const [x = 0, y = 0] =
      [
        [along, 0],
        [1, along],
        [1 - along, 1],
        [0, 1 - along],
      ][Math.floor(step / 16)] ?? [];
    return `${(x - 0.5) * width + jitter(step) * 0.7} ${top + y * height + jitter(step * step) * 0.8}`;
  });
  return `M${points.join('L')}Z`;
}

const stone = (top: number, width: number, height: number): string =>
  thick(chipped(top, width, height), 7) +
  piece(chipped(top, width, height), '{sheen}') +
  line(chipped(top + 5, width - 10, height - 10), '#FFF', 6, 0.09) +
  [0.2, 0.45, 0.75]
    .map((share) =>
      line(
        `M${20 - width / 2} ${top + height * share}q${width * 0.3} -22 ${width * 0.5} -6t${width * 0.34} -14`,
        '#FFF',
        5,
        0.03,
      ),
    )
    .join('');

const MUG_HANDLE = 'M66 190C168 164 168 334 66 312';
const PEAK = 'M-78 356L-92 168L18 78L92 150L78 356Z';
const KEY_TAG = slab(222, 150, 200, 28);

export const HARD_GOODS = {
  tumbler: round(
    46,
    [0, 146, 2.6, 4],
    9,
    ground(416, 96) +
      piece(slab(84, 160, 24, 7), '{gloss}', '#DDE6EA') +
      piece(slab(77, 46, 9, 3), '{round}', '#3A3C40') +
      piece(symmetric('M0 102L83 102L82 126L0 130'), '{gloss}', STEEL) +
      piece(symmetric('M0 128C30 128 60 127 82 123C80 210 70 330 62 400C61 414 40 418 0 418'), '{gloss}') +
      line('M-62 396C-30 404 30 404 62 396', '#000', 1.2, 0.18),
  ),
  mug: round(
    56,
    [-24, 176, 2.6, 2.9],
    8.5,
    ground(366, 150) +
      line(MUG_HANDLE, '{edge}', 26, 0.8) +
      line(MUG_HANDLE, '{color}', 24) +
      line('M74 184C150 170 152 240 148 258', '#FFF', 4, 0.3) +
      `<g transform="translate(-24 0)">${
        piece(symmetric('M0 146L92 146L92 340C92 364 50 370 0 370'), '{gloss}') +
        piece(oval(0, 146, 92, 17)) +
        fill(oval(0, 147, 85, 13), '#F1EFEA') +
        fill(oval(0, 147, 85, 13), '{round}')
      }</g>`,
  ),
  bottle: round(
    38,
    [0, 196, 2.6, 5],
    9.5,
    ground(446, 92) +
      line('M-30 92C-40 28 40 28 30 92', '#2B2B2E', 10) +
      piece(slab(106, 76, 20, 2), '{gloss}', STEEL) +
      piece(slab(80, 84, 32, 6), '{gloss}', '#2B2B2E') +
      piece(symmetric('M0 122L38 122C40 140 64 142 64 180L64 428C64 444 40 448 0 448'), '{gloss}') +
      line('M-64 420C-30 428 30 428 64 420', '#000', 1.2, 0.2),
  ),
  canGlass: round(
    48,
    [0, 190, 2.5, 3.8],
    9.3,
    ground(424, 100) +
      glass('M-22 404L24 56L35 58L-11 406Z') +
      glass(symmetric('M0 146L62 146C62 162 74 164 74 184L74 392C74 410 62 424 48 425L0 426')) +
      fill(oval(0, 412, 56, 9), '#FFF', 0.4) +
      piece(slab(126, 136, 24, 5), '{round}', WOOD) +
      line('M-62 134H30M-30 142H62', '#7A5528', 0.8, 0.35),
  ),
  pint: round(
    52,
    [0, 150, 2.4, 3.4],
    8,
    ground(404, 92) +
      glass(symmetric('M0 102L90 102L63 392C62 404 36 407 0 407')) +
      glass(oval(0, 102, 90, 12), '{soft}') +
      line('M-82 114L-58 366C-30 380 30 380 58 366L82 114', '{edge}', 1, 0.45) +
      fill(oval(0, 390, 56, 10), '#FFF', 0.45),
  ),
  coaster: flat(66, [0, 134, 3.5, 3.5], stone(118, 264, 264)),
  slate: flat(30, [0, 146, 10, 7], stone(130, 330, 240)),
  plaque: flat(
    34,
    [0, 126, 5.5, 7.3],
    thick(slab(80, 272, 340, 4), 7) +
      piece(slab(80, 272, 340, 4), '{sheen}') +
      fill('M-136 80H136L122 94H-122V406L-136 420Z', '#FFF', 0.14) +
      fill('M136 80V420H-136L-122 406H122V94Z', '#000', 0.2) +
      piece(slab(110, 214, 280, 2), '{sheen}', BRASS) +
      piece(slab(115, 204, 270, 1), '{sheen}', '#EFE9DA') +
      bothSides(piece(oval(94, 123, 3.4) + oval(94, 377, 3.4), '{round}', BRASS)),
  ),
  award: flat(
    42,
    [0, 172, 3.2, 4],
    ground(408, 140) +
      glass(PEAK, '{sheen}') +
      fill('M18 78L92 150L78 356H67L80 155L17 93Z', '{edge}', 0.35) +
      fill('M18 78L-92 168L-78 356H-67L-80 173L17 93Z', '#FFF', 0.5) +
      piece('M-98 354H98L112 368H-112Z', '{soft}', '#45464B') +
      piece(slab(368, 224, 40, 2), '{sheen}', '#1D1D20'),
  ),
  keychain: flat(
    80,
    [0, 272, 1.5, 1.6],
    thick(KEY_TAG, 6) +
      piece(KEY_TAG, '{sheen}') +
      piece(oval(0, 246, 9), '{round}', '{inside}') +
      line(`${oval(0, 122, 50)}${oval(0, 186, 7, 18)}M0 200V244`, '#7D838B', 8) +
      line(`${oval(0, 122, 50)}${oval(0, 186, 7, 18)}M0 200V244`, '#D9DCE0', 4.5) +
      line(oval(0, 122, 50), '#7D838B', 0.8),
  ),
  ornament: flat(
    84,
    [0, 212, 2.1, 2.1],
    thick(oval(0, 292, 126), 6) +
      piece(oval(0, 292, 126), '{sheen}') +
      fill(oval(0, 186, 7), '{inside}') +
      line('M0 184C-8 150-44 70 0 70S8 150 0 184', '#B3261E', 5) +
      fill(oval(0, 158, 8, 6), '#8F1D17'),
  ),
  journal: flat(
    42,
    [-4, 130, 3.8, 5.6],
    piece('M-40 410H-26V452L-33 444L-40 452Z', '{soft}', '{inside}') +
      thick(slab(76, 226, 344, 12), 9) +
      fill('M-108 414H110V82L115 86V424H-104Z', '#F3EEDF') +
      piece(slab(74, 222, 344, 12), '{sheen}') +
      stitches(slab(82, 206, 328, 8)) +
      line('M-94 75V417', '#000', 4, 0.14) +
      line('M88 76V416', '{inside}', 10),
  ),
  sign: flat(
    34,
    [0, 152, 7.5, 5.5],
    ground(382, 172) +
      glass(slab(128, 306, 232, 8), '{sheen}') +
      line(slab(132, 298, 226, 6), '#FFF', 2, 0.5) +
      piece(slab(352, 250, 30, 4), '{sheen}', WOOD) +
      line('M-116 362H60M-50 372H118', '#7A5528', 0.8, 0.35),
  ),
  box: flat(
    36,
    [-14, 246, 6, 3],
    ground(372, 180) +
      piece('M112 200L150 160V326L112 372Z', '{soft}', '{inside}') +
      piece('M-140 200H112V372H-140Z', '{sheen}') +
      piece('M-144 196L-96 154H154L116 196Z', '{sleeve}') +
      piece('M116 196L154 154V186L116 230Z', '{soft}', '{inside}') +
      line('M-139 232H112', '#000', 5, 0.14) +
      piece('M-144 196H116V230H-144Z', '{sheen}'),
  ),
};
