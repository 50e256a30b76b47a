/** The side of the square in which the shapes are drawn. */
export const LOGO_SIZE = 100;

export const LOGO_CORNER_RADIUS = 22;

/** A wild goose in flight, whose three feathers rise like the bars of a chart. */
export const LOGO_SHAPES = [
  {
    path: 'M13.2 72.1C19.6 71.2 25.2 67 32.5 63.8C39.9 60.6 47.2 60.6 53.7 57.5C61 54 66.6 49.8 72.5 45.7C75.8 43.5 79 43 81.3 44.5L87.7 44.8L82.2 48.5C79.4 50.4 76.9 50 73.9 51.8C67.5 55.9 63.8 61.5 57.8 67.1C50.3 74.2 39.9 76.2 29.8 75.1C23.3 74.4 17.8 74.4 13.2 72.1Z',
    opacity: 1,
  },
  {
    path: 'M52.8 55.2C54.6 41.7 47.2 28.4 31.6 21.5C33.4 33 39.9 41.7 42.2 58.5C45.9 57.7 49.5 56.7 52.8 55.2Z',
    opacity: 1,
  },
  {
    path: 'M39.7 59C38 48.6 32.1 39.4 21 34.4C22.9 43.6 28.4 50 32.3 61.2C34.7 60.2 37.1 59.6 39.7 59Z',
    opacity: 0.8,
  },
  {
    path: 'M30 62.2C27.5 56 22.4 50.7 14.6 48.4C16.9 54.6 20.6 59.2 23.8 65.5C25.8 64.4 27.9 63.2 30 62.2Z',
    opacity: 0.6,
  },
];
