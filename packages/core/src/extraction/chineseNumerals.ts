/** Chinese numerals: ordinary, financial (大写), spoken short forms, and mixed with digits (`1万2`). */
import {
  addDecimals,
  createDecimal,
  type Decimal,
  multiplyDecimals,
} from './decimals';

const CHARACTERS_BY_DIGIT = [
  '零〇',
  '一壹幺',
  '二贰两俩',
  '三叁参仨',
  '四肆',
  '五伍',
  '六陆',
  '七柒',
  '八捌',
  '九玖',
];

const MULTIPLIERS: Partial<Record<string, number>> = {
  十: 10,
  拾: 10,
  百: 100,
  佰: 100,
  千: 1e3,
  仟: 1e3,
  万: 1e4,
  亿: 1e8,
};

const MAX_NUMERAL_LENGTH = 40;

function replaceChineseDigits(text: string): string {
  return text.replace(/\D/g, character => {
    const digit = CHARACTERS_BY_DIGIT.findIndex(characters =>
      characters.includes(character),
    );
    return digit < 0 ? character : String(digit);
  });
}

/** `text` has ASCII digits and multipliers. `parentMultiplier` is the multiplier that `text` follows, if any. */
function parseMixedNumber(
  text: string,
  parentMultiplier: number | null,
): Decimal | null {
  let multiplier = 1;
  let multiplierIndex = -1;
  for (let index = 0; index < text.length; index++) {
    const value = MULTIPLIERS[text.charAt(index)] ?? 0;
    if (value > multiplier) {
      [multiplier, multiplierIndex] = [value, index];
    }
  }
  if (multiplierIndex < 0) {
    const match = /^(\d*)(?:\.(\d+))?$/.exec(text);
    const decimal = match && createDecimal(match[1] ?? '', match[2] ?? '');
    // A last digit without 零 before it takes the next lower multiplier: 三百五 is 350, 三百零五 is 305.
    return decimal && parentMultiplier && text.length === 1
      ? multiplyDecimals(decimal, String(parentMultiplier / 10))
      : decimal;
  }
  if (multiplier === parentMultiplier) {
    return null;
  }
  const coefficient = parseMixedNumber(
    text.slice(0, multiplierIndex).replace(/^0$/, '') || '1',
    null,
  );
  const remainder = parseMixedNumber(
    text.slice(multiplierIndex + 1),
    multiplier,
  );
  return (
    coefficient &&
    remainder &&
    addDecimals(multiplyDecimals(coefficient, String(multiplier)), remainder)
  );
}

/** Reads a whole folded string such as `两千三`, `三十五点五` or `1.5万`, or returns null. */
export function parseChineseNumber(foldedText: string): Decimal | null {
  return foldedText === '' || foldedText.length > MAX_NUMERAL_LENGTH
    ? null
    : parseMixedNumber(
        replaceChineseDigits(foldedText)
          .replace('廿', '2十')
          .replace('卅', '3十')
          .replace('点', '.'),
        null,
      );
}

/** Reads a whole folded string with the units 圆, 角 and 分, such as `壹佰贰拾圆伍角整`, or returns null. */
export function parseChineseAmount(foldedText: string): Decimal | null {
  const match =
    /^(?:([^圆元块]+)[圆元块])?零?(?:(.)[角毛])?零?(?:(.)分)?[整正]?$/.exec(
      foldedText,
    );
  if (!match) {
    return null;
  }
  const [, yuanText = '0', jiaoText = '0', fenText = '0'] = match;
  const yuan = parseChineseNumber(yuanText);
  const fraction = parseChineseNumber(`0.${jiaoText}${fenText}`);
  return yuan && fraction && addDecimals(yuan, fraction);
}
