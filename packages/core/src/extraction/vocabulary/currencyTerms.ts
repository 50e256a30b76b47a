/** Symbols and names that denote one currency. ISO 4217 codes are added to them. */
export const UNIQUE_CURRENCY_TERMS: Record<string, string> = {
  AED: 'dhs|uae dirham|uae dirhams|emirati dirham|emirati dirhams|阿联酋迪拉姆|迪拜币|د.إ',
  ARS: 'ar$|argentine peso|argentine pesos|阿根廷比索',
  AUD: 'a$|au$|aud$|australian dollar|australian dollars|aussie dollar|aussie dollars|dollars australian|澳元|澳币|澳刀|澳大利亚元',
  BDT: '৳|taka|塔卡',
  BHD: 'bahraini dinar|bahraini dinars|巴林第纳尔|د.ب',
  BRL: 'r$|reais|brazilian real|雷亚尔|巴西雷亚尔',
  CAD: 'c$|ca$|can$|cad$|canadian dollar|canadian dollars|dollars canadian|加元|加币|加刀|加拿大元',
  CHF: 'sfr|swiss franc|swiss francs|瑞郎|瑞士法郎|瑞法',
  CNY: 'rmb|cnh|cn¥|rmb¥|yuan|chinese yuan|renminbi|人民币|软妹币',
  COP: 'col$|colombian peso|colombian pesos|哥伦比亚比索',
  CZK: 'kč|koruna|korun|czech koruna|czech crowns|捷克克朗',
  DKK: 'danish krone|danish kroner|丹麦克朗',
  EGP: 'e£|l.e|egyptian pound|egyptian pounds|埃镑|埃及镑|ج.م|جم|جنيه',
  ETB: 'birr|比尔',
  EUR: '€|euro|euros|欧元|欧',
  GBP: '£|quid|sterling|pound sterling|pounds sterling|british pound|british pounds|英镑|英磅|镑',
  GEL: '₾|lari|拉里',
  GHS: '₵|gh₵|cedi|cedis|塞地',
  HKD: 'hk$|hkd$|hk dollar|hk dollars|hong kong dollar|hong kong dollars|港币|港元|港纸|港刀',
  HUF: 'forint|forints|福林',
  IDR: 'rp|rupiah|rupiahs|indonesian rupiah|印尼盾|印尼卢比',
  ILS: '₪|nis|shekel|shekels|谢克尔|新谢克尔',
  INR: '₹|indian rupee|indian rupees|印度卢比',
  IQD: 'iraqi dinar|iraqi dinars|伊拉克第纳尔',
  JOD: 'jordanian dinar|jordanian dinars|约旦第纳尔',
  JPY: 'jp¥|yen|japanese yen|円|日元|日币|日圆',
  KES: 'ksh|kshs|kenyan shilling|kenyan shillings|肯先令|肯尼亚先令',
  KHR: '៛|riel|riels|瑞尔',
  KRW: '₩|원|korean won|韩元|韩币|韩圆',
  KWD: 'kd|kuwaiti dinar|kuwaiti dinars|科威特第纳尔|د.ك',
  KZT: '₸|tenge|坚戈',
  LAK: '₭|kip|基普',
  MAD: 'moroccan dirham|moroccan dirhams|摩洛哥迪拉姆',
  MMK: 'kyat|kyats|缅币|缅元',
  MNT: '₮|tugrik|图格里克',
  MOP: 'mop$|pataca|patacas|澳门元|澳门币|葡币',
  MVR: 'rufiyaa|拉菲亚',
  MXN: 'mx$|mex$|mexican peso|mexican pesos|墨西哥比索',
  MYR: 'rm|ringgit|ringgits|malaysian ringgit|马币|令吉|林吉特',
  NGN: '₦|naira|奈拉',
  NOK: 'norwegian krone|norwegian kroner|挪威克朗',
  NZD: 'nz$|nz dollar|nz dollars|new zealand dollar|new zealand dollars|纽币|纽元|新西兰元',
  OMR: 'omani rial|omani rials|omani riyal|omani riyals|阿曼里亚尔|ر.ع',
  PEN: 'soles|索尔',
  PHP: '₱|philippine peso|philippine pesos|菲律宾比索|菲币',
  PKR: 'pakistani rupee|pakistani rupees|巴基斯坦卢比',
  PLN: 'zł|zl|zloty|złoty|zlotys|兹罗提',
  QAR: 'qatari riyal|qatari riyals|qatari rial|qatari rials|卡塔尔里亚尔|卡币|ر.ق',
  RON: 'lei|列伊',
  RUB: '₽|руб|ruble|rubles|rouble|roubles|卢布',
  SAR: 'sr|s.r|\u20c1|saudi riyal|saudi riyals|saudi rial|saudi rials|沙特里亚尔|沙币|沙特币|ر.س|رس|ريال سعودي',
  SEK: 'swedish krona|swedish kronor|瑞典克朗',
  SGD: 's$|sg$|sgd$|singapore dollar|singapore dollars|sing dollars|新币|新元|坡币|新加坡元|新加坡币',
  THB: '฿|บาท|baht|bahts|thai baht|泰铢|泰币|铢',
  TRY: '₺|tl|lira|liras|turkish lira|里拉|土耳其里拉',
  TWD: 'nt$|ntd|nt|taiwan dollar|taiwan dollars|new taiwan dollars|台币|新台币',
  TZS: 'tsh|tanzanian shilling|tanzanian shillings|坦先令',
  UAH: '₴|hryvnia|格里夫纳',
  USD: 'us$|usd$|us dollar|us dollars|u.s. dollars|american dollars|美元|美金|美刀|美币',
  UZS: '苏姆',
  VND: '₫|đ|vnđ|dong|vietnamese dong|越南盾|越盾',
  ZAR: 'rand|rands|south african rand|兰特',
};

/** Symbols and names of several currencies, with the most likely of them as the default, if there is one. */
export const SHARED_CURRENCY_TERMS: readonly [
  terms: string,
  currencies: string,
  defaultCurrency: string | null,
][] = [
  [
    '$|dollar|dollars|dolar|dolars|buck|bucks|刀',
    'USD CAD AUD NZD SGD HKD TWD MOP MXN ARS CLP COP UYU BND FJD JMD',
    'USD',
  ],
  ['¥', 'CNY JPY', 'CNY'],
  [
    'riyal|riyals|rial|rials|ryal|ryals|里亚尔|里亚|里尔|利亚尔|里雅尔|ريال|ریال',
    'SAR QAR OMR YER IRR',
    'SAR',
  ],
  ['dirham|dirhams|dirhems|dh|迪拉姆|迪拉母|迪纳姆|迪|درهم', 'AED MAD', 'AED'],
  ['rupee|rupees|rs|卢比', 'INR PKR LKR NPR MUR SCR IDR', 'INR'],
  ['pound|pounds', 'GBP EGP LBP SDG SYP', 'GBP'],
  ['franc|francs|法郎', 'CHF XOF XAF XPF RWF CDF DJF GNF', 'CHF'],
  ['蚊', 'HKD MOP', 'HKD'],
  [
    'kr|krona|kronor|krone|kroner|kronur|crowns|克朗',
    'SEK NOK DKK ISK CZK',
    null,
  ],
  ['peso|pesos|比索|披索', 'MXN PHP ARS CLP COP UYU DOP CUP', null],
  ['dinar|dinars|第纳尔|دينار', 'KWD BHD JOD IQD DZD TND LYD RSD', null],
  ['shilling|shillings|先令', 'KES TZS UGX SOS', null],
  ['manat|马纳特', 'AZN TMT', null],
  ['盾', 'VND IDR', null],
];

/** CNY, and also the written name of the currencies of `YUAN_CURRENCIES`. */
export const YUAN_TERMS = '元|圆|元钱|元整|圆整';
export const YUAN_CURRENCIES = ['CNY', 'TWD', 'HKD', 'MOP'];

/** CNY, and colloquially the local currency of any country. */
export const KUAI_TERMS = '块|块钱|快钱|大洋|kuai|kuai qian';

/** Abbreviations that are also ordinary words or initials. */
export const HOMOGRAPH_CURRENCY_TERMS: Record<string, string> = {
  BDT: 'tk',
  BHD: 'bd',
  EGP: 'le',
  HUF: 'ft',
  JOD: 'jd',
  KRW: 'won',
  OMR: 'ro',
  QAR: 'qr',
};

/** ISO 4217 codes that are also ordinary words, names or units. */
export const HOMOGRAPH_CURRENCY_CODES =
  'ALL AMD BAM BOB COP CUP DOP GEL KGS MAD MOP PEN RON RUB SOS TOP TRY';

/** Currencies whose amounts have no decimals, or are written with a dot or a space between the thousands. */
export const CONTINENTAL_CURRENCIES =
  'ARS BRL CLP COP CZK DKK EUR HUF IDR IQD IRR ISK JPY KHR KRW LAK NOK PLN PYG RON RSD RUB SEK TRY UYU UZS VND XAF XOF';
