/** How far a list renders beyond its visible rows. This is FlashList's default on phones; in a browser it is double. */
export const DRAW_DISTANCE = 250;
