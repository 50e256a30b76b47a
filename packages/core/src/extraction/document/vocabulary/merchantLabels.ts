import {defineKeywords, type Keywords} from '../../keywordPatterns';

/** Labels that start a cell and precede the payee. */
export const MERCHANT_LABELS = defineKeywords`
  (?:销售?方(?:信息)? 名称|销售方(?=:)|商户(?:名称|全称|简称|名)|(?:交易|服务|消费|收款)(?:商户|商家|门店)|收款(?:方全称|方(?!式|备注|服务|账)|单位)|交易对[象方]|对方户名|填开单位|(?:商家|店铺|[店站场])名称|^停车场(?=:)|商[户家](?=:|$)|^商[户家](?=\s)|店名)(?:\(merchant name\))?
  \b(?:merchant|seller|supplier|vendor|payee|biller|beneficiary|recipient|trading partner|counterparty)(?: name)? (?=:|$)|^(?:paid to|sold by|payment to)\b|^at (?=:)|^(?:لدى|التاجر|اسم (?:التاجر|المورد|البائع))`;

/** Labels that name the payee only in a payment, the most specific first. */
export const PAYMENT_MERCHANT_LABELS: readonly Keywords[] = [
  defineKeywords`^at\b|^(?:to|location|where|store|service) (?=:|$)|^to\s(?!\S+\s(?:this|your|out)\b)|支付场景|交易地[点址]|消费地点|门店(?=:)|[缴收]费单位|收款人|^(?:من|عند|إلى|الى)(?=:|\s)|^ل\u0640`,
  defineKeywords`交易(?:说明|摘要)|\b(?:description|info) (?=:)|^(?:from|transaction) (?=:)`,
];

/** Field values and interface texts that name no payee. */
export const PLACEHOLDER_NAMES = defineKeywords`
  点击|查看|[买卖]家已|详情$|账单$|成功|通知$|提醒$|凭证$|金额|^(?:主页|返回|完成|微信支付分?|支付宝|云闪付|数字人民币|支出|消费|已支付)$|^使用.*支付$|尾号|您|¥|盖章|^\(?章|\d月\d|\d:\d\d|^تفاصيل
  ^(?:your|the|a|an)$|\byour\b|(?:credit|debit) card|\b(?:card|account|a/c|checking|savings) (?:ending|no|[*x\d])|^[*x]{0,12}\d{3}[\d*]*(?![\d*]|\s[a-z])|details$|transaction$|^alipay|\bago$|success|berhasil|points$|purchase(?: amount)?$|^(?:visa|mastercard) \d{4}$|^available|completed?$|^(?:done|back|sale|debit|amount|total|paid|you paid|receipt|payment|transaction)$`;

/** Senders that report a payment to someone else. */
export const PAYMENT_PROVIDERS = defineKeywords`银行|[工农中建交招]行|信用|农[信商金]|银联|支付|[闪月]付|白条|花呗|钱包|余额|零钱|金融|人民币|助手|卡$|^中国(?:移动|联通|电信)`;

/** Payment processors that banks print before the payee: `支付宝-某某公司`, `SQ *BLUE DOOR`. */
export const PROCESSOR_PREFIXES = defineKeywords`
  ^(?:(?:消费|支付宝|财付通|微信支付|美团支付|京东支付|抖音支付|网银在线|银联|云闪付)(?:\([^)]{1,8}\))?[-,]|美团app|消费(?=[^者金]{2})|退款(?=支付宝|财付通|[a-z]))+|^(?:sq|tst|pp|paypal|sumup|zettle) \*\s?|^(?:\d{6,24}|0\d\d)\s`;

/** Legal forms of countries where a bill is issued in the company's name. */
export const LEGAL_FORMS = defineKeywords`
  s[do0][nh] [b8][hk]|\bbhd\b|berhad|corporation|\bs/b\b|\bplt\b|\bltd\b|limited\b|\bl l c\b|\bw l l\b|\bfz(?:e|co)\b|\bp?jsc\b|有限(?:责任)?公司`;

/** Words that mark a row as the name of a business. */
export const BUSINESS_WORDS = defineKeywords`
  \b(?:inc|corp|co|est|plc)\b|company|enterprise|trading|perniagaan|syarikat|\bkedai|restaurant|restoran|\bcafe|coffee|bistro|bakery|kitchen|\bgrill|pizz|hotel|resort|market|mart\b|\bstores?$|\bshop$|hardware|pharmacy|stationer|\bbooks?\b
  公司|[酒饭药书商分]店|店\)?$|宾馆|超市|餐厅|医院|商场|加油站|株式会社|مطعم|شركة|مؤسسة`;

/** Short kinds of business that are no part of another word. */
export const BUSINESS_NOUNS = defineKeywords`^(?:hotel|hostel|resort|cafe|coffee|bakery|bistro|burger|grill|pizza|sushi|kebab|noodle|taxi|petrol|clinic|cinema|museum)$`;

/** Words that stand beside a chain's name without changing its trade. */
export const NAME_QUALIFIERS = defineKeywords`^(?:the|stores?|shop|marke?t|mart|express|city|extra|local|station|wholesale|retail|online|trip|ride|com)?(?:llc|ltd|inc|gmbh)?$`;

/** Greetings and labels that lead into the name. */
export const NAME_PREFIXES = defineKeywords`
  ^\W{0,9}(?:welcome to|thanks? (?:you )?for (?:shopping|dining|choosing|visiting|riding|staying|flying)(?: (?:at|with))?|willkommen (?:bei|im)|bienvenue (?:chez|au?)\b|bem vindo ao?\b|(?:your )?receipt from|欢迎光临|欢迎惠顾)
  ^(?:(?:own(?:ed)?|operated|managed) by|by(?=\s.*(?:bhd|ltd|l l c))|dimiliki(?: oleh)?|de(?=:))\W*|^#\d+\s`;

/** Registration, branch and telephone numbers and titles that follow the name in its row. */
export const NAME_SUFFIXES = defineKeywords`
  [([]\s?(?:co\W|no\W|[a-z\d\s]{0,4}\d{4})|#\s?\d|\b[a-z]{0,2}\d{5,10} [a-z]\b|\s(?:tel|phone|co (?:no|reg))\b|(?<=bhd\.?)(?!\s?[\d,]{1,9}\.\d\d)(?:\s|[(\d])|(?<=\sco\.)\s(?!.*(?:bhd|ltd|limited|l l c|inc))|-?行程单$`;

/** Rows that are a name only together with the row above. */
export const NAME_CONTINUATIONS = defineKeywords`
  ^&|^(?:of|and|enterprise|trading)\b|^[^(]*\)|^(?:co )?(?:\([a-z\s.]{1,16}\) |(?:enterprises?|trading|marketing|holdings?|services?|restaurants?|centre|suppl(?:y|ies)|industries|international|group|ventures?|resources|retail|stores?|hardware|engineering|corporation) )?(?:sdn bhd|bhd|s/b|l l c|pte ltd|ltd)\W*$
  ^(?:enterprise|trading|restaurant|tavern|cafe|grill|hotel|supermarket|hypermarket|(?:bar|restaurant) (?:&|and) (?:grill|bar)|有限公司)$`;

/** Titles, greetings and fields in the head of a bill. */
export const HEADER_BOILERPLATE = defineKeywords`
  invoice|receipt|\bfolio\b|\bcopy\W*$|reprint|duplica|^\W*original\W*$|^\W*(?:cash|sales?|bill|order|check|table|store|ticket|cash (?:sales?|bill)|guest check|posted|paid|refund|credit note|us|logo)\W*$|\blogo$|welcome|thank|\btq\b|come again|please|goods sold|returnable|formerly|^(?:mada|visa)$|bill to|buy one|survey|tell us|^w/|expires|licensee
  \b(?:dine|eat) in\b|^\W*(?:take (?:away|out)|to go|drive thr|carry out|(?:delivery|pick up)\W*$)|\byour\b|\b(?:order|check|table|guest|store|ticket|bill|room|queue) (?:#|:|no\b|number|\d)|cashier|server|^\W*(?:date|time)\b|\b(?:tel|fax|ph|trn|nif|gstin|abn)\b|\b(?:gst|vat|tax|co|company|br|roc|cr) (?:id|no|reg|#|number)|www\.|@\w+\.|https?:
  fac?tura|rechnung|quittung|kassenbon|\bbeleg|documento|contribuinte|^\W*(?:销售|购物|收银|消费|结账|结算|预结|宾客)?(?:小票|单|账单|凭证|收据)\W*$|发票|领[収收]|签购单|存根|行程单|税务|监制|电话|单号|فاتورة`;

export const ADDRESS_WORDS = defineKeywords`
  \b(?:jalan|jln|jl|lorong|taman|lot|level|floor|flr|suite|unit|p o box)\b|\b(?:rua|avenida|calle|rue)\b(?!$)|^no\W{0,2}\d|^\d{1,5}[a-z]?,?\s.*\b(?:st|street|rd|road|ave|avenue|blvd|dr|drive|hwy|highway|way|lane)\b|\b(?:road|street|district)\b(?:,|$)|^(?:av|r|urb|bandar)\b[.\s]|^c/|stra(?:ss|ß)e|\b\d{5}\b|\b\d{4}-\d{3}\b
  地址|[路街道]\d+号`;

/** Rows that introduce the customer, whose name can look like the merchant's. */
export const BUYER_LABELS = defineKeywords`^(?:bill(?:ed)?|sold|ship|invoice|deliver) to|^(?:customer|client|buyer|guest|company)(?: name)? (?::|$)|^to (?::|$)|^m/s|^m(?:r|s|rs)\b.*\broom|arrival|购买方|付款方|客户|抬头`;
