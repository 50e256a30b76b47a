import {CLAUSE_WORDS} from './clauseWords';

/** Words that rules test by their spelling, whatever their token type. A word can be in several classes. */
export const WORD_CLASSES = {
  ...CLAUSE_WORDS,
  /** Before the place where money was spent. */
  locative: 'in|at|在',
  /** Before a payee. */
  venue: 'at|@|from|在',
  /** Before the start and the end of a journey. */
  origin: 'from|从',
  destination: 'to|back to|near|去|到|飞|回|寄',
  preposition: 'to|from|at|in|near',
  /** Between an amount and what it bought. */
  purpose: 'on|for',
  companion: '和|跟',
  /** Before the number of people. */
  headCount: 'for|of|with|by|between',
  /** Between a count and its unit price. */
  rate: 'at|@|x|×|*',
  one: 'a|an|一|1',
  range: '-|~|to|or|到|至|或',
  /** Before a number that is not the amount itself. */
  bound: 'almost|nearly|over|under|more than|less than|不到|将近|超过',
  negativeSign: 'minus|negative|负',
  approximation: '(|~|=|about|around|approx|roughly|大概|大约|约|差不多',
  /** Between a currency and the number after it. */
  prefixPunctuation: '.|:|-',
  /** Currency terms that also measure goods: `一块蛋糕`, `2 pounds of apples`. */
  measuringCurrency: '块|刀|磅|pound|pounds',
  /** Between a number and the currency after it: `2个里亚尔`. */
  suffixLink: '个|)',
  /** Inside a proper name. */
  nameConnector: "&|and|of|the|-|'|.",
  /** With `back`, these state a refund. */
  receiving: 'got|received|gave|sent',
  /** Labels that also name a purchase: `amazon order 43`. */
  orderLabel: 'order|订单',
  /** In a list, a long number after these is more likely their identifier than their price. */
  numberedItem: 'room|card|invoice|receipt|booking|房间|航班|发票',
  /** State the kind only as a clause of their own: `taxi 25, work`, but not `taxi to work`. */
  businessTag: 'work|company|corporate|official|工作|公司',
  personalTag: 'private|mine',
};

export type WordClass = keyof typeof WORD_CLASSES;

/** The first characters of Chinese verbs of buying and consuming. */
export const PURCHASE_VERB = /^[买吃喝点订住看加充交打剪做办修洗理请给花]/;

/** The ending of a Chinese name that denotes a shop. */
export const SHOP_SUFFIX =
  /(?:店|馆|厅|铺|摊|超市|市场|菜场|食堂|医院|诊所|油站)$/;

/** Places that are no payee. */
export const GENERIC_PLACE =
  /^(?:work|home|school|office|airport|mall|station|gate|terminal|机场|公司|家里?$|楼下|路边|网上|路上|外面|学校|商场|工地|车站|一起|一块)/;
