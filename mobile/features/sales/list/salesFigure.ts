/** The amount that a list of sales shows for each sale, each day and the whole period. */
export type SalesFigure = 'salesCents' | 'feeCents' | 'costCents' | 'netCents';

export const countsCosts = (figure: SalesFigure): boolean => figure === 'costCents' || figure === 'netCents';
