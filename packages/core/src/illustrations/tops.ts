import {
  bothSides,
  type Drawing,
  fill,
  fold,
  line,
  oval,
  piece,
  ribbing,
  type Side,
  seam,
  slab,
  stitches,
  symmetric,
} from './pen';

// An adult large, laid flat: 21.5 in across the chest and 30 in long.
const UNITS_PER_INCH = 9.5;
const SHOULDER = 'M0 112C14 112 28 109 36 104C58 113 84 119 104 129C98 160 98 185 103 208';
const ARMHOLE = 'L103 204C98 185 98 160 104 129Z';

const DRAPE =
  fold(96, 214, 74, 330, -8) +
  fold(-98, 212, -80, 300, 4) +
  fold(-72, 290, -58, 372, -6) +
  fold(58, 318, 66, 374, 3);

const HEMMED_BODY =
  piece(symmetric(`${SHOULDER}C99 270 101 330 105 388C70 395 30 394 0 394`)) +
  DRAPE +
  stitches('M-104 379C-60 387 60 387 104 379M-104 382C-60 390 60 390 104 382') +
  bothSides(stitches('M40 110C60 118 84 124 102 133'));

const BANDED_BODY =
  piece('M-94 366H94L92 394C40 399-40 399-92 394Z') +
  ribbing('M-92 382C-40 386 40 386 92 382', 24) +
  piece(symmetric(`${SHOULDER}C104 260 108 320 104 352C103 362 99 368 94 370C60 374 30 374 0 374`)) +
  DRAPE +
  bothSides(fold(86, 340, 80, 370, 2) + stitches('M0 370C30 370 60 370 95 366M40 110C60 118 84 124 102 133'));

const SHORT_SLEEVES = bothSides(
  piece(`M104 129C128 140 156 176 180 208C166 221 150 232 134 239${ARMHOLE}`, '{sleeve}') +
    fold(106, 200, 132, 168, 4) +
    fold(112, 208, 146, 204, 2) +
    stitches('M175 201C161 214 145 225 128 232M173 199C159 212 143 223 126 230'),
);

const LONG_SLEEVES = bothSides(
  piece('M136 362L167 357L166 390L141 394Z', '{sleeve}') +
    ribbing('M139 380L166 376', 26) +
    piece(
      `M104 129C130 140 143 178 153 228C162 274 173 322 171 348C171 355 169 360 167 362L136 367C128 350 116 270 103 222${ARMHOLE}`,
      '{sleeve}',
    ) +
    fold(108, 206, 134, 172, 4) +
    fold(120, 268, 152, 246, 3) +
    fold(128, 296, 158, 282, -2) +
    fold(146, 364, 146, 326, 2) +
    fold(158, 362, 163, 330, 1),
);

function crewNeck(side: Side): string {
  const nape =
    piece('M-36 104C-20 113 20 113 36 104L42 107C26 123-26 123-42 107Z') +
    ribbing('M-38 106C-22 118 22 118 38 106', 7);
  if (side === 'back') return nape + stitches('M-45 109C-28 127 28 127 45 109');
  return (
    fill('M-35 106C-20 114 20 114 35 106C32 148-32 148-35 106Z', '{inside}') +
    nape +
    piece('M-35 104C-32 146 32 146 35 104L43 107C41 157-41 157-43 107Z') +
    ribbing('M-39 106C-36 151 36 151 39 106', 7) +
    stitches('M-46 109C-44 161 44 161 46 109')
  );
}

function hood(side: Side): string {
  if (side === 'back')
    return (
      fill('M-60 116C-58 170-20 194 0 198C20 194 58 170 60 116Z', '#000', 0.12) +
      piece(symmetric('M0 78C30 78 54 86 61 112C62 152 26 182 0 189')) +
      seam('M0 78V189') +
      bothSides(fold(46, 104, 16, 166, 8) + stitches('M3 80V186'))
    );
  return (
    fill('M-62 116C-52 152-16 166 0 166C16 166 52 152 62 116Z', '#000', 0.12) +
    piece(symmetric('M0 50C26 50 46 60 54 82C58 96 64 106 62 118C52 142 20 154 0 158')) +
    fill(symmetric('M0 68C20 68 36 74 38 90C38 116 14 136 0 148'), '{inside}') +
    fill('M-37 92C-36 60 36 60 37 92C22 78-22 78-37 92Z', '#000', 0.22) +
    seam('M0 80V122M-24 120C-10 126 10 126 24 120M0 148L-9 156') +
    bothSides(
      stitches('M0 61C24 61 43 69 45 90C45 118 22 140 6 153') +
        fold(56, 104, 30, 142, 4) +
        fill(oval(19, 143, 3), '#B9BDC2') +
        line('M19 144C23 168 17 190 21 216', '{edge}', 4.6, 0.8) +
        line('M19 144C23 168 17 190 21 216', '{cord}', 3.2) +
        line('M21 216L22 224', '#B9BDC2', 3),
    )
  );
}

const POUCH =
  piece(symmetric('M0 290L50 290C53 314 62 330 76 338L73 371C50 374 20 374 0 374'), '{sleeve}') +
  bothSides(
    stitches('M0 293H45C48 318 58 335 73 343L70 368') +
      line('M51 291C54 314 63 330 76 337', '#000', 2.4, 0.16),
  );

const zipper = (top: number, bottom: number): string =>
  line(`M0 ${top}V${bottom}`, '{inside}', 6) +
  line(`M0 ${top}V${bottom}`, '#B9BDC2', 3, 0.9, '1.2 0.9') +
  bothSides(stitches(`M6 ${top}V${bottom}`)) +
  piece(slab(top + 2, 6, 16, 2), '{round}', '#B9BDC2');

const standCollar = (side: Side): string =>
  side === 'back'
    ? piece('M-36 84C-16 88 16 88 36 84L41 108C20 118-20 118-41 108Z')
    : piece('M-36 84C-16 80 16 80 36 84L38 112H-38Z', '{soft}', '{inside}') +
      bothSides(piece('M36 84C30 98 14 106 0 108V136C18 134 36 124 42 107Z', '{sleeve}'));

function poloCollar(side: Side): string {
  const stand = piece('M-32 93C-14 97 14 97 32 93L46 114C20 123-20 123-46 114Z');
  if (side === 'back') return stand;
  return (
    stand +
    fill('M-29 101C-12 106 12 106 29 101L0 140Z', '{inside}') +
    piece(slab(134, 15, 62, 1), '{sleeve}') +
    stitches('M-7 187H7') +
    [146, 162, 178].map((y) => piece(oval(0, y, 2.8), '{round}', '{cord}')).join('') +
    bothSides(
      fill('M2 138L30 160L49 116Z', '#000', 0.14) +
        piece('M32 93C30 110 14 126 0 135C10 140 20 147 28 155C38 142 46 128 47 112Z', '{sleeve}'),
    )
  );
}

const AREAS: Drawing['areas'] = {
  front: [0, 168, 12, 16],
  back: [0, 150, 13, 17],
  leftChest: [46, 168, 4, 4],
  sleeve: [132, 172, 3.5, 3.5, -36],
  neck: [0, 127, 3, 2.5],
};
const LONG_SLEEVE_AREAS: Drawing['areas'] = { ...AREAS, sleeve: [128, 200, 3.2, 14, -10] };
const { front: _front, ...OPEN_FRONT_AREAS } = LONG_SLEEVE_AREAS;
const UNDER_HOOD: Drawing['areas'] = { back: [0, 202, 13, 15], neck: [0, 92, 2.5, 2.5] };

const top = (areas: Drawing['areas'], draw: Drawing['draw']): Drawing => ({
  unitsPerInch: UNITS_PER_INCH,
  areas,
  draw,
});
const onFront = (side: Side, markup: string): string => (side === 'front' ? markup : '');

function tank(side: Side): string {
  const neck = side === 'front' ? 172 : 132;
  const scoop = `M0 ${neck}C28 ${neck} 40 ${neck - 30} 40 100`;
  const arm = 'C62 160 72 204 98 218';
  return (
    fill('M-42 102C-36 138 36 138 42 102L44 180H-44Z', '{inside}') +
    piece(symmetric(`${scoop}L66 106${arm}C95 280 98 335 102 392C70 399 30 398 0 398`)) +
    fold(90, 226, 72, 330, -8) +
    fold(-72, 290, -58, 376, -6) +
    bothSides(seam(`M0 ${neck + 6}C32 ${neck + 6} 46 ${neck - 28} 46 102M60 105C56 162 68 210 97 225`)) +
    stitches('M-101 384C-60 392 60 392 101 384')
  );
}

export const TOPS = {
  tee: top(AREAS, (side) => SHORT_SLEEVES + HEMMED_BODY + crewNeck(side)),
  longSleeve: top(LONG_SLEEVE_AREAS, (side) => LONG_SLEEVES + HEMMED_BODY + crewNeck(side)),
  crewneck: top(LONG_SLEEVE_AREAS, (side) => LONG_SLEEVES + BANDED_BODY + crewNeck(side)),
  polo: top({ ...AREAS, front: [0, 204, 12, 14] }, (side) => SHORT_SLEEVES + HEMMED_BODY + poloCollar(side)),
  tank: top(
    {
      front: [0, 192, 11, 15],
      back: [0, 168, 11, 16],
      leftChest: [38, 190, 3.5, 3.5],
      neck: [0, 142, 3, 2.5],
    },
    tank,
  ),
  hoodie: top(
    { ...LONG_SLEEVE_AREAS, ...UNDER_HOOD, front: [0, 176, 12, 11.5], leftChest: [52, 176, 4, 4] },
    (side) => LONG_SLEEVES + BANDED_BODY + onFront(side, POUCH) + hood(side),
  ),
  zipHoodie: top(
    { ...OPEN_FRONT_AREAS, ...UNDER_HOOD, leftChest: [52, 176, 4, 4] },
    (side) =>
      LONG_SLEEVES + BANDED_BODY + onFront(side, POUCH) + hood(side) + onFront(side, zipper(152, 397)),
  ),
  quarterZip: top(
    { ...LONG_SLEEVE_AREAS, front: [0, 208, 12, 13] },
    (side) => LONG_SLEEVES + BANDED_BODY + standCollar(side) + onFront(side, zipper(108, 196)),
  ),
  jacket: top(
    OPEN_FRONT_AREAS,
    (side) =>
      LONG_SLEEVES +
      HEMMED_BODY +
      bothSides(seam('M0 146L100 156') + stitches('M0 149L100 159')) +
      standCollar(side) +
      onFront(
        side,
        zipper(108, 393) +
          bothSides(line('M64 288L76 348', '{inside}', 5) + stitches('M59 286L72 353L81 351L68 284Z')),
      ),
  ),
};
