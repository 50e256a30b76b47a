import {
  currencySchema,
  type LocalDate,
  localDateSchema,
} from '@tallygoose/core';
import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';

interface EuroQuotes {
  date: LocalDate;
  /** Units of each currency per euro, as positive decimal strings. */
  quotes: Record<string, string>;
}

const POSITIVE_DECIMAL_PATTERN = /^(?=.*[1-9])\d+(\.\d+)?$/;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const fileSchema = z.object({
  Envelope: z.object({
    Cube: z.object({
      Cube: z.object({
        time: localDateSchema,
        Cube: z.array(z.object({currency: currencySchema, rate: z.string()})),
      }),
    }),
  }),
});

/** Throws unless `xml` is a complete daily file. A currency whose rate is not a positive number is left out. */
export function parseEcbFile(xml: string): EuroQuotes {
  const day = fileSchema.parse(parser.parse(xml, true)).Envelope.Cube.Cube;
  return {
    date: day.time,
    quotes: Object.fromEntries(
      day.Cube.filter(({rate}) => POSITIVE_DECIMAL_PATTERN.test(rate)).map(
        ({currency, rate}) => [currency, rate],
      ),
    ),
  };
}
