/** Wording that identifies a kind of document. */
import type {Category} from '../../../categories';
import {defineKeywords, type Keywords} from '../../keywordPatterns';

/** Wording that only a bank or a wallet writes. */
export const DECISIVE_NOTICE_MARKERS = defineKeywords`
  [【[][^】\]\n]{0,10}(?:银行|农信|农商|农金|信用社|信用卡|银联|云闪付|支付宝|微信支付|月付|白条|花呗)[^】\]\n]{0,4}[】\]]
  (?:您|你(?=的?尾)|贵(?=[账卡])|閣下).{0,16}(?:尾号|尾数|末四位|账户|账号|卡号|信用卡|借记卡|储蓄卡|银行卡|贷记卡)|本次(?:消费|交易|扣款|支付)(?:金额)?:
  (?:交易|扣款|扣费|动账|消费|付款|支付|退款)(?:成功|结果|完成|到账)?(?:提醒|通知|凭证)|交易(?:金额|单号|时间)|商户单号|可用(?:余额|额度)|[你您].{0,20}有一笔\d|^微信支付\n
  \b(?:avl|avbl|avail|available) (?:cr |credit )?(?:bal|limit|lmt)|\b(?:reply|txt|text) (?:stop|help|yes or no)\b|\b(?:transaction|txn) id\b|\bstop to (?:end|opt|cancel)|\bdear (?:customer|card ?(?:holder|member))
  \b(?:transaction|purchase|card|account) alert|^you(?:'ve|\shave)? (?:just )?(?:paid|sent|spent)\b|\bupi ref|الرصيد المتاح|عملية شراء|نقاط (?:ال)?بيع`;

/** A typed sentence can have one of these traits. A notice has several. */
export const NOTICE_TRAITS: readonly Keywords[] = [
  // A masked card or account number
  defineKeywords`
    \bending (?:in |with )?[:(]? [*x]{0,12}\d{3}|[*•]\d{4}\b|\b\d{4}\*|xx\d{3}|\bx\d{4}\b|尾[号数]为?\d{3}|(?:卡|账户)\d{4}(?![\d.元块])
    \b(?:card|account|acct|a/c) (?:no|number)?[:#(]? \(?[a-z]{0,2}\d{4}\b|^by: \d{4}|\.\.\d{4}|\b(?:final|terminada en|visa|ecmc|mir)[\s-]\d{4}\s(?:de|por|\d\d:)|카드\(?\d{4}`,
  // The form of address
  defineKeywords`\byour\b.{0,40}\b(?:card|account|acct|a/c|wallet|payment|purchase|transaction|order|receipt)|\byou(?:'ve|\shave)? (?:just )?(?:made|paid|sent|spent|bought|received|withdr[ae]w|transferred|authori[sz]ed)|\byour\s(?:\S+\s){0,2}balance|\b(?:sent|paid) you\b|thank you for using|\breply\s|您|حسابك|بطاقتك|عزيزي|عميلنا`,
  // A bank's verbs
  defineKeywords`
    \bdebited|\b(?:was|been|is) (?:successfully )?(?:used|sent|spent|transferred|posted|deducted|withdrawn|made|approved|authori[sz]ed|declined|processed|credited|charged|reversed|refunded|returned|completed)|\bauthori[sz]ed for\b
    \b(?:purchase|transaction|trx|txn|payment|charge|refund|debit|credit|withdrawal) (?:of|for|amount)\b|\.\d\d\s(?:[a-z]+\s)?(?:purchase|transaction|transfer|withdrawal)\b|\b(?:pos|online|internet|card|international|local|outgoing) (?:purchase|transaction|transfer|withdrawal|charge)
    (?:payment|transaction|transfer) (?:is |was )?(?:successful|completed)|(?:支付|付款|交易|消费|扣款|扣费|退[款票]|缴费)成功|(?:消费|支出|支取)(?:人民币|rmb)|快捷支付|成功(?:支付|扣款)|已支付¥|\bspent today|\b(?:trx|txn)\b|(?:charge|purchase|transaction) approved|\bpurchase\s[a-z]{3}\s\d
    \bpurchase\s-|\d\s(?:paid|sent) to\b|compra aprovada|покупка|승인|شراء|مشتريات|سداد|حوالة|سحب|تم خصم|مرتجع|استرداد`,
  // An amount with its cents, directly before the payee
  defineKeywords`\d\.\d\d\d?\s(?:[a-z]{3}\s)?(?:(?:spent|paid|charged)\s(?:at|to)|at(?!\s\d))\b`,
  // A labelled field
  defineKeywords`\b(?:amount|amt) :|金额:|مبلغ|بقيمة|القيمة :`,
  defineKeywords`^(?:at|from|by|via|merchant|biller|beneficiary|card|account) :|商户|收款方|(?:支付|付款)(?:方式|时间)|لدى|بطاقة|^(?:من|عبر|[إا]لى) :`,
  // A balance, or a sender
  defineKeywords`\bbal(?:ance)? (?:is|:|(?:[a-z]{2,3}|\$) [\d,]+\.\d\d)|\b(?:bal|avail|avl)\b|\b(?:remaining|current|new) (?:balance|limit)|余额[为:]?(?:人民币)?\d|\bavailable (?:credit|funds)|outstanding (?:amount|bal)|total amount due|\bmin(?:imum)? payment|رصيد|баланс|\bsaldo|الحد\s|\bnot you\b|\bref (?:no|#|:|\d{6})`,
  defineKeywords`^[a-z\s.]{0,20}(?:bank|alert|amex|chase|citi|bofa|paypal|venmo|revolut|capital one|wells fargo|discover)[a-z\s]{0,16}:|^[a-z][a-z\d\s.&]{1,19}:\s(?:you|(?:an?\s)?transaction)|^【[^】\n]{2,10}】`,
];

/** Details that no one types: a full date with its time, a reference code, a masked number. Receipts have them too. */
export const GENERATED_TEXT_TRAITS: readonly Keywords[] = [
  defineKeywords`\d[-/]\d\d?[-/]\d{2,4},?\s(?:[a-z]{1,3}\s)?\d\d?:\d\d`,
  defineKeywords`^(?=[a-z\d]{10,12}\s)\d{0,3}[a-z]+\d+[a-z]+\d|\d[*x]{3,12}\d|\[web발신\]`,
];

/** Banks print dates. A screen's "Yesterday" has a clock time after it. */
export const CONVERSATIONAL_DAYS = defineKeywords`
  (?:yesterday|[昨前][天晚])(?!\W{0,3}(?:at )?\d\d?:\d\d)|\blast (?:night|week|[a-z]{3,6}day)|days ago|上周|上个?(?:星期|礼拜)`;

/** The title of a service message, in its first rows. */
export const NOTICE_TITLES = defineKeywords`(?<![\s\S])(?:.*\n){0,2}.{2,8}(?:成功|完成)(?:通知|提醒)$`;

export const PAYMENT_SCREEN_MARKERS = defineKeywords`
  (?:账单|交易|消费|支付|订单|转账|退款)详情|当前状态|(?:交易|订单)状态|(?:支付|付款|交易|扣款|扣费|退款|转账|缴费|充值)成功|已支付|收单机构|商户全称|商家订单号|转账单号|^微信支付$|通知$|提醒$|^we(?:ixin|chat) pay$|全部账单|订单已完成|再来一单
  退款(?:到账|方式)|(?:支付|付款|创建|到账)时间|等待(?:发货|确认收货)|^(?:立即|确认|去)(?:支付|付款)|支付剩余时间|商品说明|交易对象
  (?:payment|transaction|transfer|refund) (?:was )?(?:(?:un)?successful|success|complete|sent|failed|processing)|card transaction$|(?:transaction|transfer|bill) details|transfer receipt|umsatzdetails|^(?:apple|google|samsung) wallet|\bpaid to\b|\byou (?:paid|sent)|\bacquirer|^status\W{1,3}(?:approved|completed|pending|paid|success|failed|declined)|upi transaction|^(?:refunded|completed|successful)$|report (?:a problem|an issue)|\bpay again|\bsplit (?:this )?bill|(?:pembayaran|transaksi) berhasil|تفاصيل (?:العملية|المعاملة)`;

/** Wording of a printed bill, which can also say that a payment succeeded. */
export const BILL_MARKERS = defineKeywords`
  sub total|cashier|\bqty\b|\bchange\b|tax invoice|\bserver\b|\btable\b|(?:customer|merchant) copy|^tip\b|\bfolio\b|come again|invoice date|^arrival|room charge|فاتورة ضريبية
  收银|找零|小票|小计|单价|桌号|台号|惠顾|光临|签购单|发票号码|价税合计`;

/** Till receipts are also titled "tax invoice" in many countries, so an invoice needs a buyer or payment terms. */
export const INVOICE_MARKERS = defineKeywords`
  发票(?:号码|代码|联)|(?:普通|专用|定额|机打|统一)发票|^电子发票|价税合计|客票行程单|\bfolio\b|information invoice`;
export const INVOICE_TITLES = defineKeywords`invoice|rechnung|facture|fac?tura|fattura|فاتورة|请求书`;
export const TILL_MARKERS = defineKeywords`
  simplifi|مبسطة|cashier|\bchange\b|\btable\b|\bserver\b|\btill\b|\bpos\b|\bcash\b|come again|troco|recibo|\bmesa\b`;

export const REFUND_TITLES = defineKeywords`
  ^\W{0,9}(?:(?:sales? |tax |customer )?(?:refund|credit note)|(?:sales? )?return)(?: (?:receipt|invoice|slip|voucher|transaction))?(?:[^a-z\n]{0,30}$| (?:no\b|#))
  ^\W{0,9}(?:gutschrift|retoure|avoir|remboursement|devolucion|devolucao|reembolso|reso|rimborso|iade|返品|返金)[\s*=-]{0,9}$
  nota d[ei] credito|退[款货]单|退[款货]小票|退款成功|红字发票|销项负数|\(负数\)|红冲|اشعار دائن|إشعار دائن`;

/** The title, status or button of a bill, a card slip or a checkout page that records no payment. */
export const UNPAID_BILL_MARKERS = defineKeywords`
  ^\W{0,9}(?:(?:sales |price |repair )?(?:quot(?:e|ation)|estimate)|pro forma(?: invoice)?|purchase order|place (?:your )?order|(?:proceed|continue|go) to (?:checkout|payment)|add to (?:cart|basket)|(?:book|buy) now|reserve|confirm and pay|complete (?:booking|order|purchase)|(?:transaction )?(?:declined|not approved|cancell?ed|voided)|void sale|pre auth(?:ori[sz]ation)?|angebot|devis|presupuesto)\W{0,9}$
  ^购物车|去结算|结算\(\d|提交订单|立即(?:购买|预订)|报价单|^预授权$|交易失败|^作废$`;

/** Forms whose layout gives the category, whatever the merchant's name suggests. */
export const CATEGORY_MARKERS: readonly [Keywords, Category][] = [
  [
    defineKeywords`\bfolio\b(?! fiscal)|room (?:charge|rate)|\*住宿服务|离店|入住(?:日期|时间)`,
    'hotels',
  ],
  [
    defineKeywords`航空运输|民航发展基金|boarding pass|\bflight (?:no|number)\b`,
    'flights',
  ],
  [
    defineKeywords`铁路电子客票|限乘当日|[一二]等座|\d\d车\d\d[a-f]?号|^上车|^里程|收费站|[入出]口站|通行(?:时间|费)`,
    'transport',
  ],
  [defineKeywords`\bpump (?:no|#|:|\d)|油枪|枪号|\*汽油`, 'fuel'],
  [defineKeywords`\*餐饮服务`, 'food'],
];

export const RESTAURANT_MARKERS = defineKeywords`\b(?:table|tbl|tisch|mesa|tavolo|meja|pax|guests|covers|waiter|gratuity)\b|\b(?:dine|eat) in\b|\btake (?:away|out)\b|桌号|台号|取餐|菜品`;

export const RAILWAY_TICKET_MARKERS = defineKeywords`铁路电子客票|限乘当日|中国铁路|\d\d车\d\d[a-f]?号`;
