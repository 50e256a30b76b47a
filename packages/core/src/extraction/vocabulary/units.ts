/** Words that have these meanings only directly after a number, by token type. */
export const UNITS = {
  /** The number counts what was bought, and can multiply a unit price. */
  countUnit: `
    night|nights|day|days|week|weeks|month|months|year|years|hour|hours|hr|hrs|h|people|person|persons|pax|ppl|guests
    adult|adults|kids|children|of us|ways|cup|cups|bottle|bottles|glass|glasses|can|cans|box|boxes|bag|bags|pack|packs
    pair|pairs|piece|pieces|pc|pcs|item|items|slice|slices|page|pages|copies|sheets|dozen|times|kg|kgs|kilo|kilos|lb|lbs|l|ltr|litre|litres|liter
    liters|gal|gallon|gallons|个|个人|人|位|名|杯|瓶|罐|听|碗|份|盘|笼|串|盒|箱|包|袋|桶|件|套|双|条|只|支|把|张|本|台|部|辆|间|盆
    束|片|根|颗|粒|卷|节|顿|次|趟|场|晚|个晚上|夜|天|周|个月|年|小时|个小时|斤|公斤|千克|升|道|样|大|小`,
  /** The number describes what was bought. */
  measureUnit: `
    st|nd|rd|th|min|mins|minute|minutes|km|kms|mile|miles|mi|cm|mm|inch|inches|g|gram|grams|mg|oz|ml|gb|tb|mb|mbps|kwh|°|m2|sqm|sqft
    mah|star|stars|stops|points|号|号线|路|楼|层|室|房|期|届|岁|月|月份|季度|年级|分钟|公里|米|厘米|寸|英寸|克|毫升|度|吨|码|星|站
    座|折|等|积分|人间|人份|人餐`,
  percent: '%|percent|per cent|pct',
  /** A tenth of a yuan. */
  jiao: '毛|角|毛钱|角钱',
  /** A hundredth of a currency unit. */
  cent: 'cent|cents|¢|p|pence|halala|halalas|分|分钱|美分|欧分|便士',
};

export type UnitType = keyof typeof UNITS;

/** The currency term that a word implies when the amount has no other. */
export const IMPLIED_CURRENCY_TERMS: Record<string, string> = {
  块: `${UNITS.jiao}|分钱`,
  $: 'cent|cents|¢',
  gbp: 'p|pence|便士|fiver|tenner',
  sar: 'halala|halalas',
  usd: '美分',
  eur: '欧分',
};

/** What keyboards and dictation write for a currency term. */
export const CURRENCY_HOMOPHONES: Record<string, string> = {块: '快', 镑: '磅'};
