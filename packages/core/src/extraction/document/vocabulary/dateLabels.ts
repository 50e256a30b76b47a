import {defineKeywords, type Keywords} from '../../keywordPatterns';

/** Labels of dates on which nothing was paid. */
export const UNRELATED_DATE_LABELS = defineKeywords`
  \bdue\b|expir|\bexp\b|valid|valable|gultig|until|\btill\W*$|\bbefore\b|(?:pay|return|use|redeem) by|\bby $|\bthru\b|effective|starting|\bsince\b|birth|\bdob\b|warranty|promo(?!ter)|\bptu\b|permit|accred|next (?:bill|pay)|will appear|orig(?:inal)? (?:invoice|order|purchase|receipt|rcpt|sale|trans)|vencimento|\bate\b|fallig|echeance
  有效|期限|到期|截止|起至|还款日(?!期)|最[后迟]还款|账单日|出生|生产日期|预计|下[次期]|原(?:订单|交易|发票)`;

/** Words directly after a date that make it a deadline. */
export const DEADLINE_SUFFIXES = defineKeywords`^(?:之?前|到期|截止)`;

/** The first entry that matches a date's label scores it. An unlabelled date scores 0. */
export const DATE_LABEL_SCORES: readonly [Keywords, number][] = [
  [
    defineKeywords`
      (?:invoice|inv|issue|transaction|trans|txn|payment|receipt|bill|purchase|sale|booking|order) date|order time|\b(?:booked|purchased|ordered|sold) (?:on|at)\b|gebucht|gekauft|bezahlt|acquist|achete|comprado|emesso|fecha de compra|date (?:of (?:issue|purchase|payment|booking)|paid|issued)|\bissued|paid on|pagamento|rechnungsdatum|date de factur|emissao
      (?:开票|[发発]行|下单|填开|申请|交易|支付|付款|消费|扣款|扣费|结账|退款|转账|缴费|还款|充值)(?:日期|时间)|تاريخ (?:الفاتورة|الإصدار)`,
    6,
  ],
  [
    defineKeywords`arriv|\bentr(?:y|ada|ee)|einfahrt|rented|check in|\bprint|\bprn\b|deliver|period|(?:trip|travel|visit|journey) date|date of (?:journey|travel)|期间|posting|posted|value date|supply|入住|入[场口]|开始|[抵到]店|打印|送达|入账`,
    -3,
  ],
  [defineKeywords`depart|check out|离店|退房`, 2],
  [
    defineKeywords`\bdat[ea]|datum|fecha|tarikh|tanggal|\btgl\b|日期|时间|日时|تاريخ`,
    3,
  ],
];

/** In a refund, the other labels can belong to the original payment. */
export const REFUND_DATE_LABELS = defineKeywords`refund|revers|credited|退[款货回]|到账`;

export const TIME_LABELS = defineKeywords`time|\bhora|\bheure|\bora\b|zeit|\bjam\b|\bmasa\b|\bsaat\b|(?<!营业)时间|上车|وقت`;

/** Opening hours and other ranges. */
export const TIME_RANGES = defineKeywords`\d (?:[ap]m)?\s?(?:-|~|to)\s?\d\d?[:.]\d\d|hours|营业`;

/** Month names in German, French, Spanish, Portuguese, Italian, Dutch, Malay and Indonesian, and misread English ones. */
export const FOREIGN_MONTH_NAMES = {
  jan: 'januar|janvier|janv|enero|ene|janeiro|gennaio|gen|januari',
  feb: 'februar|fevrier|fevr|fev|febrero|fevereiro|febbraio|februari',
  mar: 'marz|mars|marzo|marco|maart|maret|mac',
  apr: 'avril|avr|abril|abr|aprile',
  may: 'mai|mayo|maio|maggio|mag|mei',
  jun: 'juni|juin|junio|junho|giugno|giu',
  jul: 'juli|juillet|juil|julio|julho|luglio|lug|julai|ju1',
  aug: 'aout|agosto|ago|augustus|agustus|agu|ogos',
  sep: 'septembre|septiembre|setembro|settembre|set',
  oct: 'oktober|okt|octobre|octubre|outubro|out|ottobre|ott|0ct',
  nov: 'novembre|noviembre|novembro|n0v',
  dec: 'dezember|dez|decembre|diciembre|dic|dezembro|dicembre|desember|des|disember',
};
