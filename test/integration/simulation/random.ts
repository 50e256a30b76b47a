import {createHash} from 'node:crypto';
import {v4 as createUuid} from 'uuid';

/** The same seed gives the same sequence. */
export function createRandom(seed: number | string) {
  let counter = 0;
  const generateBytes = () =>
    createHash('md5').update(`${seed}:${counter++}`).digest();
  const generateFraction = () => generateBytes().readUInt32BE() / 2 ** 32;
  const generateInteger = (limit: number) =>
    Math.floor(generateFraction() * limit);
  return {
    generateInteger,
    generateBoolean: (probability: number) => generateFraction() < probability,
    generateUuid: () => createUuid({random: generateBytes()}),
    pickElement: values => values[generateInteger(values.length)],
  };
}
