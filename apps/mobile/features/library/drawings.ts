/** SVG paths on a 48 × 48 canvas. */
export interface Drawing {
  /** Outlined and filled, from back to front. */
  shapes: string[];
  lines?: string;
  solids?: string;
}

const drawCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const drawDots = (radius: number, ...centres: [number, number][]) =>
  centres.map(([x, y]) => drawCircle(x, y, radius)).join('');

const drawHeart = (x: number, y: number) =>
  `M${x} ${y + 6}c-4-3-7-5-7-8a3.7 3.7 0 0 1 7-1.5a3.7 3.7 0 0 1 7 1.5c0 3-3 5-7 8z`;

const drawCross = (x: number, y: number) => `M${x - 2} ${y - 6}h4v4h4v4h-4v4h-4v-4h-4v-4h4z`;

const drawVertebra = (y: number) => `M18 ${y}h12a4 4 0 0 1 0 8H18a4 4 0 0 1 0-8z`;

export const DRAWINGS = {
  stethoscope: {
    shapes: [drawCircle(38, 21, 5.5)],
    lines: 'M11 6H7v11a9.5 9.5 0 0 0 19 0V6h-4M16.5 27v5a10.75 10.75 0 0 0 21.5 0v-5',
    solids: drawDots(2.2, [11.5, 6], [21.5, 6], [38, 21]),
  },
  stomach: {
    shapes: [
      'M18 5v7c0 4 3 6 3 11 0 4-3 6-7 6-5 0-8 3-8 8v6h6v-4c0-2 2-3 4-2 3 2 6 4 11 4 9 0 15-8 15-17 0-7-4-12-10-12-3 0-4 2-6 2-1 0-2-1-2-3V5z',
    ],
    lines: 'M35 23c0 6-3 10-8 11',
  },
  baby: {
    shapes: [drawDots(3.5, [8, 27], [40, 27]), drawCircle(24, 26, 16)],
    lines: 'M19 32c3 3 7 3 10 0M25 6c-5 3-5 10 0 10 2 0 3-1 3-2',
    solids: drawDots(2, [18, 25], [30, 25]),
  },
  ear: {
    shapes: ['M12 19a13 13 0 0 1 26 0c0 9-8 10-9 17-1 5-4 7-8 7-5 0-8-3-8-7 0-3 2-4 2-8s-3-5-3-9z'],
    lines: 'M19 19a6 6 0 0 1 12 0c0 2-1 4-2 5M19 19c5 2 6 8 2 12',
  },
  skin: {
    shapes: ['M6 22c4-3 8-3 12 0s8 3 12 0 8-3 12 0v16a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4z'],
    lines: 'M24 33c-2-10-1-20 6-27M12 7v7M8.5 10.5h7',
    solids: drawCircle(24, 34, 3.2) + drawDots(1.4, [12, 29], [15, 36], [33, 36], [36, 29]),
  },
  bone: {
    shapes: [
      'M28 14a5.6 5.6 0 1 1 10-4 5.6 5.6 0 1 1-4 10L20 34a5.6 5.6 0 1 1-10 4 5.6 5.6 0 1 1 4-10z',
    ],
  },
  tooth: {
    shapes: [
      'M24 10c-4-3-7-4-10-3-5 2-6 7-5 12 1 4 3 6 3 11s2 12 5 12c4 0 2-13 7-13s3 13 7 13c3 0 5-7 5-12s2-7 3-11c1-5 0-10-5-12-3-1-6 0-10 3z',
    ],
    lines: 'M24 10c2 2 4 3 7 3',
  },
  eye: {
    shapes: [
      'M4 27c5-8 12-12 20-12s15 4 20 12c-5 8-12 12-20 12S9 35 4 27z',
      drawCircle(24, 27, 7.5),
    ],
    lines: 'M24 10V6M12 13l-2-3M36 13l2-3',
    solids: drawCircle(24, 27, 3.5),
  },
  female: {
    shapes: [drawCircle(24, 18, 13)],
    lines: 'M24 31v13M18 38h12',
    solids: drawHeart(24, 18.5),
  },
  mind: {
    shapes: ['M14 43v-8c-4-3-6-8-6-13C8 12 15 5 24 5c8 0 14 6 14 14l4 8-4 2v4a4 4 0 0 1-4 4h-4v6z'],
    solids: drawHeart(23, 20),
  },
  house: {
    shapes: ['M7 21 24 6l17 15v17a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4z'],
    solids: drawCross(24, 27),
  },
  kidneys: {
    shapes: [
      'M14 7C8 7 4 13 4 20s4 13 9 13c3 0 5-3 4-6-1-2-2-4-2-7s5-4 5-8c0-3-3-5-6-5z',
      'M34 7c6 0 10 6 10 13s-4 13-9 13c-3 0-5-3-4-6 1-2 2-4 2-7s-5-4-5-8c0-3 3-5 6-5z',
    ],
    lines: 'M15 20c4 0 6.5 3 6.5 8v15M33 20c-4 0-6.5 3-6.5 8v15',
  },
  brain: {
    shapes: [
      'M24 11a6 6 0 0 0-12 1 7 7 0 0 0-4 12 7 7 0 0 0 4 12 6 6 0 0 0 12 1z',
      'M24 11a6 6 0 0 1 12 1 7 7 0 0 1 4 12 7 7 0 0 1-4 12 6 6 0 0 1-12 1z',
    ],
    lines: 'M12 12c0 3 2 5 5 5M36 12c0 3-2 5-5 5M8 24c4-1 8 0 9 4M40 24c-4-1-8 0-9 4',
  },
  plaster: {
    shapes: ['M8 29 29 8a7.8 7.8 0 0 1 11 11L19 40A7.8 7.8 0 0 1 8 29z'],
    lines: 'M13 24l11 11M24 13l11 11',
    solids: drawDots(1.3, [24, 20], [20, 24], [28, 24], [24, 28]),
  },
  spine: {
    shapes: [6, 20, 34].map(drawVertebra),
    lines: 'M20 17h8M20 31h8M9 10h5M34 10h5M9 24h5M34 24h5M9 38h5M34 38h5',
  },
  walker: {
    shapes: [drawCircle(27, 9, 5)],
    lines: 'M25 18l-3 11 7 6v9M22 29l-3 8-6 6M25 18l-9 3-3 6M25 18l5 7 7 2',
  },
  bolt: { shapes: ['M28 4 10 27h12l-2 17 18-24H26z'], lines: 'M8 14l4 3M40 34l-4-3' },
  mirror: {
    shapes: ['M21 30h6v11a3 3 0 0 1-6 0z', drawCircle(24, 18, 14)],
    lines: 'M17 18l7-7M22 23l8-8',
  },
  heart: {
    shapes: ['M24 42C13 34 5 27 5 18a10 10 0 0 1 19-5 10 10 0 0 1 19 5c0 9-8 16-19 24z'],
    lines: 'M12 24h6l3-5 5 11 3-6h7',
  },
  siren: {
    shapes: ['M12 37V26a12 12 0 0 1 24 0v11z', 'M8 37h32v6H8z'],
    lines: 'M24 4v4M8 11l3 3M40 11l-3 3',
    solids: drawCross(24, 27),
  },
  leaf: {
    shapes: ['M41 7C20 6 9 14 9 26c0 8 6 13 13 13 13 0 20-12 19-32z'],
    lines: 'M6 43l25-25M19 30v-8M19 30h9',
  },
  lungs: {
    shapes: [
      'M16 13C9 15 5 26 5 37c0 4 3 5 6 4l5-2c2-1 3-2 3-5V16c0-2-1-3-3-3z',
      'M32 13c7 2 11 13 11 24 0 4-3 5-6 4l-5-2c-2-1-3-2-3-5V16c0-2 1-3 3-3z',
    ],
    lines: 'M24 5v15l-10 8M24 20l10 8',
  },
  liver: {
    shapes: [
      'M5 23c0-8 5-13 13-13 8 0 12 2 22 2 4 0 4 4 2 7-3 5-8 8-14 9-6 2-10 9-18 11-4 1-5-2-5-5z',
    ],
    lines: 'M28 12c-2 4-2 10 0 16M11 22c0-3 2-5 5-6',
  },
  colon: {
    shapes: [
      'M6 30V14a8 8 0 0 1 8-8c4 0 6 2 10 2s6-2 10-2a8 8 0 0 1 8 8v14a8 8 0 0 1-8 8h-5v7h-8v-8a7 7 0 0 1 7-7h6V15c-4 0-6 2-10 2s-6-2-10-2v15a4 4 0 0 1-8 0z',
    ],
    lines: 'M6 18h3M6 25h3M42 18h-3M42 25h-3M24 8v3',
  },
  ribbon: {
    shapes: [
      'M30 7c4 5 5 10 2 15L17 43l-7-5 17-23z',
      'M18 7c-4 5-5 10-2 15l15 21 7-5-17-23z',
      'M18 7c3-3 9-3 12 0l-2 6c-2-1-6-1-8 0z',
    ],
  },
  xRay: {
    shapes: ['M12 6h24a5 5 0 0 1 5 5v26a5 5 0 0 1-5 5H12a5 5 0 0 1-5-5V11a5 5 0 0 1 5-5z'],
    lines: 'M24 12v24M17 18q7-4 14 0M14 25q10-5 20 0M16 32q8-4 16 0',
  },
  flask: {
    shapes: ['M19 6h10v13l11 18a4 4 0 0 1-4 6H12a4 4 0 0 1-4-6l11-18z'],
    lines: 'M16 6h16M14 28h20',
    solids: drawDots(1.7, [20, 36], [28, 34]),
  },
  shield: {
    shapes: ['M24 5l16 6v12c0 10-6 17-16 21C14 40 8 33 8 23V11z'],
    solids: drawCross(24, 23),
  },
  capsule: {
    shapes: ['M9 26 26 9a9.2 9.2 0 0 1 13 13L22 39A9.2 9.2 0 0 1 9 26z'],
    lines: 'M28 15l2-2',
    solids: 'M17.5 17.5l13 13L22 39A9.2 9.2 0 0 1 9 26z',
  },
  apple: {
    shapes: ['M24 16C15 11 7 16 7 26c0 9 6 17 12 17l5-1 5 1c6 0 12-8 12-17 0-10-8-15-17-10z'],
    lines: 'M24 16c0-4-1-6-3-9M14 27c0-3 1-5 3-6',
    solids: 'M26 11c0-5 3-7 8-7 0 5-3 7-8 7z',
  },
} satisfies Record<string, Drawing>;
