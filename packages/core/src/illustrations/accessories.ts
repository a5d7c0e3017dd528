import {
  bothSides,
  type Drawing,
  fill,
  fold,
  ground,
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

function waistband(top: number, halfWidth: number, side: Side): string {
  const cord = `M5 ${top + 12}C14 ${top + 30} 8 ${top + 44} 14 ${top + 62}`;
  return (
    piece(slab(top, 2 * halfWidth, 22, 4)) +
    ribbing(`M${2 - halfWidth} ${top + 11}H${halfWidth - 2}`, 20) +
    (side === 'front' ? bothSides(line(cord, '{edge}', 4.4, 0.8) + line(cord, '{cord}', 3)) : '')
  );
}

const CROWN = symmetric('M0 138C70 138 122 176 128 282C90 296 40 298 0 298');

function cap(side: Side): string {
  const crown =
    piece(slab(130, 24, 14, 6), '{round}') +
    piece(CROWN, '{round}') +
    bothSides(
      seam('M4 139C50 152 86 200 90 291') +
        stitches('M10 140C56 152 90 200 94 290') +
        line(oval(92, 196, 2.4, 3.4), '{edge}', 2),
    );
  if (side === 'back')
    return (
      ground(312, 150) +
      crown +
      seam('M0 140V232') +
      piece('M-46 297C-46 210 46 210 46 297Z', '{soft}', '{inside}') +
      piece(slab(280, 104, 17, 4), '{sleeve}') +
      [-24, -12, 0, 12, 24].map((x) => fill(oval(x, 288.5, 2.4), '{edge}')).join('')
    );
  return (
    ground(364, 160) +
    fill('M-140 346C-90 296 90 296 140 346C80 340-80 340-140 346Z', '{inside}') +
    crown +
    piece(
      symmetric('M0 274C50 274 100 274 128 282C140 302 148 330 144 350C104 344 66 326 0 326'),
      '{round}',
    ) +
    stitches(
      'M-136 340C-70 310 70 310 136 340M-134 329C-70 300 70 300 134 329M-131 317C-70 291 70 291 131 317',
    ) +
    line('M-126 282C-80 272 80 272 126 282', '#000', 3, 0.18)
  );
}

const TOTE_HANDLE = 'M-48 206V150C-48 36 48 36 48 150V206';

export const ACCESSORIES = {
  joggers: {
    unitsPerInch: 10,
    areas: { front: [50, 140, 4, 10, -3], back: [-44, 100, 4, 4] },
    draw: (side) =>
      bothSides(piece('M42 424H82L80 456H46Z', '{sleeve}') + ribbing('M45 442H81', 26)) +
      piece(
        symmetric(
          'M0 64L76 64C92 110 98 160 97 220C96 290 94 370 88 414C87 422 85 428 82 430L42 430C30 390 18 260 0 184',
        ),
      ) +
      seam('M0 66V184') +
      bothSides(
        fold(6, 180, 52, 160, 4) +
          fold(34, 300, 80, 282, 3) +
          fold(44, 404, 82, 388, -3) +
          fold(58, 428, 54, 380, 2),
      ) +
      (side === 'front'
        ? bothSides(seam('M62 68C66 100 76 120 91 130') + stitches('M58 68C62 102 73 124 92 135'))
        : stitches('M24 100H68V142L46 150L24 142Z')) +
      waistband(46, 77, side),
  },
  shorts: {
    unitsPerInch: 12,
    areas: { front: [78, 272, 4.5, 4.5, -7], back: [-54, 186, 4, 4] },
    draw: (side) =>
      piece(symmetric('M0 150L98 150C120 200 136 280 144 352C104 366 60 370 20 368L0 284')) +
      seam('M0 152V284') +
      bothSides(
        fold(6, 278, 60, 250, 4) +
          fold(70, 156, 78, 226, 2) +
          fold(34, 156, 34, 196, 1) +
          stitches('M143 343C104 357 60 361 18 359'),
      ) +
      (side === 'front'
        ? bothSides(seam('M82 154C88 190 102 214 121 226'))
        : stitches('M30 184H82V232L56 240L30 232Z')) +
      waistband(132, 99, side),
  },
  bodysuit: {
    unitsPerInch: 18,
    areas: {
      front: [0, 166, 6, 7],
      back: [0, 150, 6, 7],
      leftChest: [38, 166, 2, 2],
      neck: [0, 118, 2, 1.5],
    },
    draw: (side) =>
      bothSides(
        piece('M84 116C110 128 134 152 152 176L118 208L84 184Z', '{sleeve}') + stitches('M146 169L111 203'),
      ) +
      piece(
        symmetric(
          'M0 106C16 106 32 102 42 96L86 116C82 146 82 168 88 188C86 240 90 290 94 326C58 332 36 364 30 404L0 406',
        ),
      ) +
      (side === 'front'
        ? fill('M-42 97C-22 110 22 110 42 97C34 150-34 150-42 97Z', '{inside}') +
          line('M-62 106C-40 100-40 138 0 138S40 100 62 106', '{edge}', 6, 0.3)
        : '') +
      bothSides(
        fold(82, 196, 66, 300, -6) + seam('M93 319C52 326 30 360 23 404M46 98C56 118 68 130 83 138'),
      ) +
      [-16, 0, 16].map((x) => piece(oval(x, 395, 3.6), '{round}', '#B9BDC2')).join(''),
  },
  cap: { unitsPerInch: 34, areas: { front: [0, 188, 4, 2.25], back: [0, 186, 3, 1.1] }, draw: cap },
  beanie: {
    unitsPerInch: 29,
    areas: { front: [0, 294, 4, 2.25], back: [0, 294, 4, 2.25] },
    draw: () =>
      piece(symmetric('M0 118C70 118 112 176 114 290L0 290'), '{round}') +
      bothSides(
        [10, 28, 46, 64, 82, 100]
          .map((x) => line(`M${x / 6} 120C${x * 0.8} 130 ${x} 190 ${x} 284`, '{edge}', 1.6, 0.25))
          .join(''),
      ) +
      line('M-112 279H112', '#000', 6, 0.14) +
      piece(slab(280, 240, 94, 14), '{round}') +
      line('M-114 327H116', '{edge}', 88, 0.2, '2 5'),
  },
  tote: {
    unitsPerInch: 16,
    areas: { front: [0, 226, 11, 11], back: [0, 226, 11, 11] },
    draw: () =>
      line('M-40 184V150C-40 50 56 50 56 150V184', '{inside}', 15) +
      piece(symmetric('M0 178L118 176C120 260 123 350 121 430C80 435 40 434 0 434')) +
      line(TOTE_HANDLE, '{edge}', 17, 0.8) +
      line(TOTE_HANDLE, '{color}', 15) +
      stitches('M-118 196H118') +
      bothSides(stitches('M42 184H54V208H42ZL54 208M54 184L42 208') + fold(116, 426, 88, 360, 4)) +
      fold(-104, 204, -96, 320, 4),
  },
  apron: {
    unitsPerInch: 11,
    areas: { front: [0, 146, 9, 11] },
    draw: (side) =>
      line('M-46 126C-52 24 52 24 46 126', '{inside}', 9) +
      bothSides(line('M116 236C164 236 140 310 160 372', '{inside}', 7)) +
      piece(symmetric('M0 122L54 122C56 180 76 222 120 230L124 446C80 451 40 450 0 450')) +
      bothSides(
        stitches('M0 132H50C52 184 74 227 116 234L120 442C80 447 40 446 0 446') +
          fold(104, 250, 100, 430, -5),
      ) +
      (side === 'front' ? piece(slab(300, 156, 80, 5), '{sleeve}') + stitches('M-78 308H78M0 300V380') : ''),
  },
} satisfies Record<string, Drawing>;
