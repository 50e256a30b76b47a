import {defineKeywords, type Keywords} from '../../keywordPatterns';

/** Tax identifiers, legal forms, calling codes, address formats and till wording, by their country's currency. */
export const REGION_MARKERS: Record<string, Keywords> = {
  AED: defineKeywords`\btrn\D{0,9}100\d{12}|(?:\+|\b00)971|\.ae\b|tourism dirham|\bfz(?:e|co| llc)\b`,
  AUD: defineKeywords`\baud\b|\babn\W{0,3}\d\d|\+61|\.com\.au\b|\b(?:nsw|vic|qld)\s\d{4}\b`,
  BHD: defineKeywords`\+973|\.bh\b`,
  BRL: defineKeywords`\bcnpj|\bcpf\b|\bnfc-e|cupom fiscal|\.com\.br\b`,
  CAD: defineKeywords`\bcad\b|\b[a-z]\d[a-z]\s\d[a-z]\d$|\b(?:hst|tvq|tps)\b|\drt0001`,
  CHF: defineKeywords`\bche \d{3}|\+41|\.ch\b|\bchf\b`,
  CNY: defineKeywords`发票[号代]码|价税合计|开票|纳税人|微信|支付宝|财付通|花呗|零钱|余额宝|银联|储蓄卡|尾号|实[付收]|找零|收银员|惠顾|订单号|(?:支付|交易)(?:成功|时间)|[一二]等座`,
  EGP: defineKeywords`\+20\s|\.eg\b`,
  EUR: defineKeywords`
    \bmwst|\bust id|steuer nr|\bsumme\b|\btva\b|\bsiret|\bttc\b|\biva\b|\b[nc]if\b|contribuinte|(?<!arsiv )\bfatura|\bbtw\b|\btotaal|\btotale\b|\balv\b|φπα
    \+(?:3[0-49]|35[138]|4[39])|\w\.(?:de|fr|it|es|pt|nl|ie)$`,
  GBP: defineKeywords`\bvat\D{0,16}gb \d|\+44|\.co\.uk\b|\b[a-z]{1,2}\d[a-z\d]?\s\d[abd-hjlnp-uw-z]{2}$`,
  HKD: defineKeywords`\bhkd\b|\+852|\.hk\b|八达通|\boctopus (?:card|no)|alipayhk`,
  IDR: defineKeywords`\bkembali(?:an)?\b|\bppn\b|\bpb 1\b|\bnpwp|\bpajak|\+62|\.co\.id\b`,
  INR: defineKeywords`\bgstin|\b[cs]gst|\bfssai|\+91|\bupi\b`,
  JPY: defineKeywords`\bjpy\b|消费税|领[収收]|税[込抜]|[内外]税|お?釣り?|お预|株式会社|登[录録]番号|[ぁ-ヿ]{3}|[对対]象额`,
  KRW: defineKeywords`[가-힣]{2}|\+82`,
  KWD: defineKeywords`\+965|\.kw\b|\bk net\b`,
  MXN: defineKeywords`\bmxn\b|\brfc\b|\bde c v\b|\.mx\b|\bm\.n\.`,
  MYR: defineKeywords`sdn bhd|\bs/b\b|\bsst\b|gst summary|\.my\b|\+60|\btaman\b|\bjln\b|\d{5}-[a-z]\b`,
  NZD: defineKeywords`\bnzd\b|\+64|\.co\.nz\b`,
  OMR: defineKeywords`\+968|\.om\b|\bom\d{10}`,
  PHP: defineKeywords`\+63|\.ph\b|vatable sales`,
  QAR: defineKeywords`\+974|\.qa\b`,
  SAR: defineKeywords`(?<!\d)3\d{13}3(?!\d)|(?:\+|\b00)966|\.com\.sa\b|\bmada\b|\bsadad\b|مدى`,
  SGD: defineKeywords`\bsgd\b|pte ltd|\buen\b|\+65|\.sg\b|singapore \d{6}`,
  THB: defineKeywords`[ก-ฮ]{2}|\+66|\.co\.th\b`,
  TRY: defineKeywords`kdv\b|\btutar|\btoplam|\+90`,
  TWD: defineKeywords`\btwd\b|[统統]一?[编編]|证明联|[随隨]机码|\+886`,
  USD: defineKeywords`
    [a-z,.]\s?\b(?:a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[aln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy])[.,]?\s?\d{5}(?:-\d{4})?$
    \([2-9]\d\d\) \d{3}-\d{4}\b|(?<![\d-])[2-9]\d\d[-.]\d{3}[-.]\d{4}\b|sales tax|,\s(?:ca|fl|il|la|nj|ny|tx|wa)$`,
  VND: defineKeywords`tong cong|thanh toan|tien mat|\+84|\.vn\b`,
};

/** Currency symbols that are one letter. They count only in their own country, beside a price. */
export const LETTER_SYMBOLS: Partial<Record<string, RegExp>> = {
  NGN: /\bn(?=\d{1,9}[.,]\d\d)/g,
  PHP: /\bp(?= ?\d{1,9}[.,]\d\d)/g,
  RUB: /р(?<=\d ?.)(?![а-я])/g,
  ZAR: /\br(?= ?\d{1,9}[.,]\d\d)/g,
  ZMW: /\bk(?= ?\d{1,9}[.,]\d\d)/g,
};
