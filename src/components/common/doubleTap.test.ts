import {createDoubleTapDetector} from './doubleTap';

const FIRST_TAP = {timeMs: 1000, pageX: 100, pageY: 500};

it.each([
  ['a quick touch nearby', {timeMs: 1200, pageX: 108}, true],
  ['the second click of a double click', {timeMs: 1200, clickCount: 2}, true],
  ['a separate click', {timeMs: 1200, clickCount: 1}, false],
  ['a later touch', {timeMs: 1400}, false],
  ['a quick touch elsewhere', {timeMs: 1200, pageY: 560}, false],
  ['a key press', {timeMs: 1200, pageX: undefined, pageY: undefined}, false],
])('classifies %s', (_name, overrides, expected) => {
  const detectDoubleTap = createDoubleTapDetector();
  expect(detectDoubleTap(FIRST_TAP)).toBe(false);
  expect(detectDoubleTap({...FIRST_TAP, ...overrides})).toBe(expected);
});
