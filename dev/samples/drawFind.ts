import sharp from 'sharp';
import { SHAPES, type Shape } from './shapes';

const COLOURS = {
  green: { main: '#6f9f82', dark: '#41694f', wall: '#ece3d3' },
  blue: { main: '#4f80ad', dark: '#2c5078', wall: '#e9e4dc' },
  red: { main: '#bb5444', dark: '#7f3329', wall: '#dfe3dc' },
  amber: { main: '#d99a3d', dark: '#94601c', wall: '#d8dfe3' },
} as const;

export type Colour = keyof typeof COLOURS;

/** A picture of a find on a shelf, as a JPEG. */
export function drawFind(shape: Shape, colour: Colour, pixels: number): Promise<Buffer> {
  const { main, dark, wall } = COLOURS[colour];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 400 400">
    <style>
      .main { fill: ${main} } .dark { fill: ${dark} }
      .cream { fill: #fbf4e2 } .brass { fill: #c9a24d } .wood { fill: #7a5134 }
      .ink { fill: none; stroke: #2e2825 }
      .handle { fill: none; stroke: ${dark}; stroke-width: 14; stroke-linejoin: round }
      .petals { fill: none; stroke: #fbf4e2; stroke-width: 12; stroke-dasharray: 8 4.6 }
      .shine { fill: none; stroke: #fff; opacity: 0.45; stroke-width: 7; stroke-linecap: round }
    </style>
    <radialGradient id="light" cx="0.35" cy="0.25" r="0.9">
      <stop stop-color="#fff" stop-opacity="0.35"/><stop offset="1" stop-opacity="0.14"/>
    </radialGradient>
    <path fill="${wall}" d="M0 0h400v400H0z"/><path fill="#c4a482" d="M0 308h400v92H0z"/>
    <path fill="url(#light)" d="M0 0h400v400H0z"/>
    <ellipse opacity="0.16" cx="206" cy="331" rx="128" ry="10"/>
    ${SHAPES[shape]}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();
}
