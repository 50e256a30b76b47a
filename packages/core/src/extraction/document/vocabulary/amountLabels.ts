import {defineKeywords, type Keywords} from '../../keywordPatterns';

export type AmountRole =
  /** Not a part of the payment: a balance, a count, a rate or an identifier. */
  | 'unrelated'
  /** An account's balance in a payment, but what is due on a bill. */
  | 'balance'
  | 'subtotal'
  | 'tax'
  | 'includedTax'
  | 'charge'
  | 'tip'
  | 'discount'
  | 'rounding'
  /** An amount or a fare, which is the total only when nothing else is. */
  | 'amount'
  | 'total'
  /** A total that its label declares to include tax. */
  | 'taxedTotal'
  /** A total that its label declares final. */
  | 'grandTotal'
  /** What was paid, or what was tendered when change follows. */
  | 'paid'
  | 'cash'
  /** A card, a wallet or a deposit. */
  | 'card'
  | 'voucher'
  | 'refund'
  | 'change';

/** The first entry that matches a label gives its role, so a specific label precedes the words that it contains. */
export const AMOUNT_LABELS: readonly [Keywords, AmountRole][] = [
  // Cash drawn with a card purchase is a part of the tender, like change.
  [defineKeywords`^cash\sback$`, 'change'],
  [defineKeywords`(?:paid|pay) (?:by|with) balance|余额宝|余额支付`, 'card'],
  [defineKeywords`余额变动$`, 'amount'],
  [
    defineKeywords`^(?:fees?|tax|levy) charged$|transaction (?:cost|fee|charge)s?$`,
    'charge',
  ],
  [
    defineKeywords`
      \b(?:avl|avbl|avail|available|remaining|outstanding|opening|closing|previous|current|new|card|account|award) (?:cr |credit )?(?:bal|limit|lmt)|\blimit\b|\bavail(?:able)?$|(?:available|remaining) (?:credit|funds|amount)
      \bsaldo|baki (?:kad|akaun)|points?\b(?! of sale)|\bpoin\b|pontos|\bqty|quantit|^total (?:items?|pcs|units?)\b(?! disc)|item count|items? sold|\b(?:no|number) of\b|^items?\b(?! (?:total|disc|sub))|total de (?:pecas|artigos)
      (?:exchange|fx|conversion|daily|room) rate|unit price|^(?:distance|mileage|volume|weight)$|cap(?:ital)? soc|suggest|sugerid|\b(?:km|min)$|add a tip|no show fee|\bp[ae]r (?:guest|person|passenger|head|couvert)|(?:fares?|prices?|starting).{0,24}\bfrom$|\bup to$|estimated annual|year to date|average spend|total spent|spent (?:today|this|at)|[领返送]$|(?:exceed(?:s|ed|ing)?|above|\bover|(?:more|greater) than)(?: your| the)?$|instal+ments of$|\bmin(?:imum)? payment|(?:alert amount|threshold) of$|\bearned$|you (?:save|can)|\bref$|\btel\b|\bfax\b|(?:card|invoice|receipt|bill|order|ref|tax|vat|gst|reg) (?:no|number|id)\b
      余额|余$|额度|限额|还差|可用|剩余|[每首]期|保额|本[月年].{0,8}(?:消费|支出|产生)|面额|积分|汇率|单价|(?:件数|数量|点数|人数|号|码|满|[低高]于)$|累计|待还|رصيد|баланс|누적|잔액|残高|الحد|عدد|رقم`,
    'unrelated',
  ],
  [defineKeywords`\bbal(?:ance)?(?: (?:is|of|now))?$`, 'balance'],
  [
    defineKeywords`(?<!ex)chang(?:e(?! fee)|$)|\bchg due|^cg$|kembali|\bbaki\b|troco|\brendu|ruckgeld|zuruck|\bcambio|^resto\b|wisselgeld|reszta|para ustu|tien thua|找零|找回|退还?押金|找[续赎贖]|釣|钓$|거스름|เงินทอน|сдача|الباقي|المتبقي`,
    'change',
  ],
  [
    defineKeywords`(?:total|ttl|amount|amt).{0,12}(?:rounded|(?:after|aft|atf|with|incl) (?:round|rnd|adj))|round(?:ed|ing|d)? total|after (?:round|adj)`,
    'grandTotal',
  ],
  [
    defineKeywords`(?<![a-z])round(?! trip)|rounding|\brnd\b|\badj|pembulatan|pelarasan|bundar|arredond|arrondi|抹零|舍入`,
    'rounding',
  ],
  [
    defineKeywords`
      sub (?:total|ttl|tot)|\bs/total|\bsbtl|sous total|zwischensumme|subtotaal|ara toplam|jumlah kecil|excl|\bex (?:gst|vat|tax)|(?:before|without|w/o|pre|b4) (?:gst|vat|tax|disc|round)|after disc|taxable|vatable|\bgross
      items? total|merchandise|^(?:food|liquor|beverages?)$|\bh t$|^net$|\bnetto(?!t)|imponi[bv]|incidencia|total liq|\bs(?:/|em|in) iva|iliquido|(?:original|list) price|original (?:purchase|amount|payment)|order amount|base fare
      小计|原价|商品(?:总[额价]|金额|合计)|订单金额|不含税|税前|税抜|[对対]象|قبل الضريبة|غير شامل|الخاضع|الفرعي`,
    'subtotal',
  ],
  [
    defineKeywords`total includes|(?:gst|vat|tax).{0,12}(?:included|incl) in|\b(?:of which|dont|davon|di cui)\b|^incl|^(?:gst|vat|tax|iva) incl(?!.*total)|内消费税|其中|^含(?!税)`,
    'includedTax',
  ],
  [
    defineKeywords`
      (?:total|amount|amt|due|payable|pagar|sales).{0,16}(?:inc|\bwith|\bw/|after|\+|c/)|(?:gst|vat|tax) incl.{0,8}total|grand (?:total|ttl)|\bg total|\bttc\b
      价税合计|小写|含税(?:总|合计|金额)|税込|شامل|(?:مع|بعد) الضريبة`,
    'taxedTotal',
  ],
  [
    defineKeywords`gst|\b[hpsq]st\b|\bvat|vat\b|tax(?!i)|\b(?:i v a|t v a|v a t|p rest[o]?|ust|btw|kdv|ptu|dph|afa|ppn|pb|tps|tvq|moms|mva)\b|mwst|topkdv|imposto|pajak|cukai|(?<!退)税|부가세|ضريبة`,
    'tax',
  ],
  [
    defineKeywords`\bdisc(?!over)|discount|diskon|diskaun|saving|\bsaved|promo|coupon|rebate|cashback|descont|descuento|\bdesc$|remise|rabatt|sconto|korting|potongan|hemat|poupanca|优惠(?!后)|折扣|[立满已]减|减免|已省|补贴|抵扣|统筹|医保|insurance share|红包$|券|[值値割]引|할인|(?<!تم )خصم`,
    'discount',
  ],
  [
    defineKeywords`\btips?\b|gratuity|\bgrat\b|trinkgeld|pourboire|propina|gorjeta|小费`,
    'tip',
  ],
  [defineKeywords`voucher|titre restaurant`, 'voucher'],
  [defineKeywords`(?<!no )refund(?!able)|[实应]退|退款(?:金额)?$`, 'refund'],
  [
    defineKeywords`
      (?:total|amount|amt|balance|bal|payment) (?:due|to be paid)|payable|\bto pay\b|\bnett? (?:total|amount|amt)|total nett?\b|^nett$|^due$|final (?:total|amount)|\ba pagar|\ba payer|zu zahlen|te betalen|da pagare|totale complessivo|att betala|genel toplam|jumlah (?:besar|bersih|bayaran)|total (?:belanja|tagihan|bayar)
      应[付收缴]|个人(?:现金)?支付|patient share|优惠后|折后|请求[金额]|المستحق|الصافي|к оплате`,
    'grandTotal',
  ],
  [
    defineKeywords`cash(?!ier|ew|less)|tender|tunai|numerario|dinheiro|entreg|efectivo|especes|contant|^bar\b(?! [a-z])|gegeben|nakit|gotowka|tien mat|现金|预り|현금|เงินสด|наличны|نقد`,
    'cash',
  ],
  [
    defineKeywords`
      \bpaid|paid\b|^pay\b|^compra$|payment|received|charged|debited|\bspent|you sent|покупка|purchase|used for|transaction (?:amount|of|for)|total credit|accepted|bayar|diterima|\bpago\b|pagamento|pagato|thanh toan
      实[付收扣缴]|自[费付](?:支付|金额)|付款合计|实际支付|已支?付|(?:支付|付款|交易|消费|扣款|扣费|转账|缴费)金额|(?:消费|支出|支取|支付|扣款|付款|交易)$|결제|المدفوع`,
    'paid',
  ],
  [
    defineKeywords`servic|\b(?:serv|srv|svc|svr|sc)\b|\bs/c\b|surcharge|(?:^|\.\s)charges$|\bfees?\b|delivery|shipping|tourism|municipal|(?:服务|配送|打包|包装|附加|手续|餐盒|运)费|发展基金|利息|رسوم`,
    'charge',
  ],
  [
    defineKeywords`total|\b(?:ttl|tot|tl)\b|^.?otal|^tota|totaal|jumlah|\bsumm[ea](?!r)|gesamt|(?:rechnungs|end)betrag|toplam|\bsuma\b|razem|osszesen|yhteensa|celkem|tong (?:cong|tien)|合 计|总[计额价数]|总金额|总费用|共计|^计$|합 계|รวม|итог|جمالي|مجموع`,
    'total',
  ],
  [
    defineKeywords`
      visa|master|amex|american express|discover|maestro|union pay|card\b|credit|debit|kredit|\b(?:mada|span|knet|edc|nets|eftpos|cb|ec|pin|upi|qris|ovo|bca)\b|contactless|(?:apple|google|samsung|stc|ali|go|grab|pay) pay|paypal|wechat|wallet
      deposit|advance|anzahlung|acompte|acconto|caparra|anticipo|multibanco|cartao|\bcarte\b|(?<!fahr|tages|eintritts)karte|tarjeta|bancomat|微信|支付宝|银联|云闪付|[行用值员刷]卡|押金|预付|八达通|クレジット|카드|مدى|بطاقة|شبكة`,
    'card',
  ],
  [
    defineKeywords`amount|\bamt\b|\bfare\b|tambang|^price$|^sale$|betrag|montant|import[eo]\b|\bvalor\b|金 额|票价|车费|费用|收费|금액|مبلغ|بقيمة`,
    'amount',
  ],
  [defineKeywords`\bbal(?:ance)?\b`, 'balance'],
];

/** Words directly after an amount that is not a part of the payment: `a $510.42 balance`, `2元红包`. */
export const UNRELATED_SUFFIXES = defineKeywords`
  ^\s?(?:bal|limit|available|remaining|threshold)\w*(?:[.,](?!\s?[a-z$]{0,3}\s?\d)|\s?\(|$)|^\scash back (?:on|for)\b|^\s(?:so far|this (?:week|month|year)|today$)|^(?:红包|[\u4e00-\u9fff]{0,2}券)(?:[,。!]|$)`;

/** The heading of a table that splits the total by tax rate. Its own totals leave out the tax or the rounding. */
export const TAX_SUMMARY_HEADINGS = defineKeywords`(?:gst|tax|vat|sst) (?:summ|analysis|breakdown)|^tax code|^taxa\b|resumo d[eo] iva`;

/** A count that shares a row with an amount: `Total 4 items 27.48`. */
export const ITEM_COUNTS = defineKeywords`(?:qty|quantity|item count|items?|件数|数量)(?:\(s\))?[\s:.=]{0,4}\d+|\d (?:items?(?:\(s\))?|件)`;

/** The verb of a notice whose subject is the amount: `KES 900.00 sent to`. */
export const PAID_SUFFIXES = defineKeywords`^\s(?:(?:was|is|has been)\s)?(?:transferred|paid|sent|spent|debited|charged|deducted|withdrawn)\s(?:to|at|on|from)\b`;
