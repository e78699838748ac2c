import type { Colour } from './drawFind';
import type { Shape } from './shapes';

export type Find = [
  title: string,
  dollars: number,
  tags: string,
  shape: Shape,
  colour: Colour,
  units?: number,
];

export const CATALOGUE: Find[] = [
  ['Celadon table lamp', 85, 'lighting, mid-century', 'lamp', 'green'],
  ['Amber glass lamp with linen shade', 68, 'lighting, glass', 'lamp', 'amber'],
  ['Oxblood ginger jar lamp', 120, 'lighting', 'lamp', 'red'],
  ['Cobalt bedside lamp', 54, 'lighting', 'lamp', 'blue'],
  ['West German floor vase', 95, 'pottery, mid-century', 'vase', 'red'],
  ['Blue banded stoneware vase', 42, 'pottery', 'vase', 'blue'],
  ['Matte green art pottery vase', 74, 'pottery', 'vase', 'green'],
  ['Mustard bud vase', 16, 'pottery', 'vase', 'amber', 3],
  ['Enamel teapot with daisy', 34, 'kitchen, enamel', 'teapot', 'red'],
  ['English six-cup teapot', 38, 'kitchen, china', 'teapot', 'blue'],
  ['Jade green teapot', 46, 'kitchen, china', 'teapot', 'green'],
  ['Butterscotch mixing bowl', 28, 'kitchen, glass', 'bowl', 'amber'],
  ['Turquoise nesting bowl', 44, 'kitchen, glass, mid-century', 'bowl', 'blue'],
  ['Avocado daisy bowl', 24, 'kitchen, glass', 'bowl', 'green', 2],
  ['Walnut mantel clock, running', 145, 'clocks, decor', 'clock', 'amber'],
  ['Eight-day tambour clock', 110, 'clocks', 'clock', 'green'],
  ['Painted spindle-back chair', 65, 'furniture, farmhouse', 'chair', 'blue'],
  ['Barn red kitchen chair', 48, 'furniture, farmhouse', 'chair', 'red'],
  ['Maple schoolhouse chair', 58, 'furniture', 'chair', 'amber'],
  ['Cloth-bound classics, set of four', 36, 'books, decor', 'books', 'red'],
  ['1940s field guides, set of four', 32, 'books', 'books', 'green'],
  ['Blue readers, set of four', 26, 'books', 'books', 'blue'],
  ['Country & western LP', 12, 'records', 'record', 'amber', 4],
  ['1960s jazz LP', 22, 'records, mid-century', 'record', 'blue', 2],
  ['Mint green tube radio', 135, 'electronics, mid-century', 'radio', 'green'],
  ['Cherry red kitchen radio', 98, 'electronics', 'radio', 'red'],
  ['Aqua quart canning jar', 12, 'kitchen, glass, farmhouse', 'jar', 'blue', 6],
  ['Amber apothecary jar', 20, 'glass', 'jar', 'amber', 2],
  ['Mountain landscape in gilt frame', 165, 'art', 'painting', 'blue'],
  ['Desert sunset oil on board', 125, 'art, mid-century', 'painting', 'red'],
  ['Paint-by-number hills', 40, 'art', 'painting', 'green'],
  ['Leather suitcase with hotel labels', 72, 'luggage, decor', 'suitcase', 'amber'],
  ['Blue weekend case', 45, 'luggage, mid-century', 'suitcase', 'blue'],
  ['Hand-stitched star quilt', 185, 'textiles, farmhouse', 'quilt', 'red'],
  ['Feed-sack crib quilt', 78, 'textiles', 'quilt', 'green'],
  ['35 mm rangefinder camera', 88, 'cameras', 'camera', 'blue'],
  ['Brown leatherette camera', 52, 'cameras', 'camera', 'amber'],
];

export const SOURCES = ['Estate sale', 'Farm auction', 'Thrift store', 'Flea market', 'Church rummage sale'];

export const LOOSE_SALES = ['Postcards', 'Buttons and notions', 'Skeleton keys', 'Costume brooch'];
