/** Wording that tells what happened to the money of a notice or a payment screen. */
import {combineKeywords, defineKeywords} from '../../keywordPatterns';

/** Conditions and instructions, up to the end of their sentence. They do not report on the payment. */
export const ADVICE = defineKeywords`
  \b(?:if|in case|never|do not|don't|not (?:\w+\sby\s)?you|did(?:n't|\snot) (?:make|do) this|call\s|to (?:block|cancel|dispute|report|opt|unsubscribe))\b[^.!?\n]{0,100}
  (?:如[有非需果遇]|若[有非需您]|[请切]勿|谨防|任何)[^。!;\n]{0,60}`;

export const PAYMENT_REFUND_MARKERS = combineKeywords({
  refundOutsidePolicy: defineKeywords`
    (?<!(?:request|no|for|get) (?:a )?)refund(?!able| policy)
    (?<!申请|理由|无忧|发起|不|极速|(?:可|支持|如需|若|扫码)[^\n,。\d]{0,10})(?:退款|退货)(?!规则|政策|/售后|包运费|宝)
    退[回还汇费]|退票(?:款|成功)
    استرداد|استرجاع|[إا]رجاع|مسترد|مرتجع`,
  reversal: defineKeywords`
    \brevers(?:al|e)|\bpurchase cancel|冲[正账销]|(?<![不可])撤[销消]
    عكس|[إا]لغاء (?:عملية )?شراء`,
  creditToCard: defineKeywords`
    \b(?:credit (?:of|from)|return of)\b.{0,80}\bcard\b
    \b(?:credited|returned|credit (?:pending|posted)) (?:back )?(?:to|on)\b.{0,24}\bcard\b
    \bcard\b.{0,32}\bcredited|\b(?:merchant|statement) credit`,
});

export const REFUND_STATUSES = defineKeywords`
  (?:状态|类型|摘要|用途|status|type).{0,24}(?:退[款货回汇]|冲[正账销]|撤[销消]|refund|revers)|退款(?:成功|方式|时间|单号|原因)|已(?:全额|部分|原路)?退[款回还]
  (?:^|(?:was|been|is) )(?:refunded|reversed)|^refund(?: success| complete|$)`;

/** A document can report a completed debit and still record no expense. These words count anywhere in it. */
export const NON_EXPENSE_MARKERS = combineKeywords({
  failure: defineKeywords`
    declined|\bfail(?:ed|ure)|unsuccessful|insufficient|rejected|refused|denied|blocked|stopped|bounced|unpaid|voided|expired
    \bcancell?(?:ed|ation)(?! fee| policy)|could not|couldn't|unable to
    失败|[未不]成功|未能|未完成|未支付|未付款|无法|不足|拒绝|被拒|拦截|中止|密码错误|超时|(?:交易|订单|已)关闭|已取消
    مرفوض|رفض|فشل|تعذر|غير (?:كاف|ناجح)|لم (?:تتم|يتم)|[إا]لغاء|\bgagal|recusad|rechazad`,
  request: defineKeywords`
    \b(?<!\bas\s)request(?:ed|ing|s)\b|payment request|upcoming|scheduled (?:for|on)|\b(?:pay|send)\snow
    (?:confirm|review|approve|awaiting|pending) (?:your |this |the )?(?:payment|transfer|purchase)
    待(?:支付|付款|缴|扣)|等待.{0,2}付款|(?:立即|确认|去|继续)(?:支付|付款)|提交订单|欠费|剩余时间|缴费截止|预通知|续费提醒|[备存]足`,
  fraudCheck: defineKeywords`
    \b(?:reply|text) (?:yes|y|1)\b|(?:is|was) (?:this|it) you|do you recogni|unusual activity|\battempt|是否.{0,4}本人|可疑`,
  hold: defineKeywords`\bpre auth|\bhold\b|预授权(?!完成)|冻结|حجز مبلغ`,
  oneTimePassword: defineKeywords`
    \botp\b|\btac\b|one time (?:pass|pin|code)|(?:verification|security|secure|purchase) code|passcode
    验证码|校验码|短信码|动态(?:密?码|口令)|一次性密码|分钟内有效|رمز|كلمة (?:ال)?مرور`,
  statement: defineKeywords`
    \bmin(?:imum)? (?:amount |amt |payment )?due|\bstatement (?:is ready|for|of|bal|date)|billing (?:period|cycle)
    最低还款|应还|还款日(?!期)|账单已出|已出账`,
  cardRepayment: defineKeywords`
    payment.{0,40}\b(?:to|towards) your(?! bill).{0,24}\bcard|received.{0,70}\bcredit card|credit card :? (?:re)?payment|payment thank you
    感谢您的?还款|(?:信用卡|花呗|白条).{0,2}还款|卡.{0,24}还款(?:人民币|成功|\d)|سداد بطاقة`,
  ownAccountTransfer: defineKeywords`
    between (?:your|my|own) accounts|\bown account|\b(?:to|into)\s[^.\n]{0,24}\b(?:savings?|saver|vault)\b
    \bto\syour\s(?<!(?:charg|posted|debit|billed).{0,48})(?:\w+\s)?(?:account|acct|a/c)
    [向至到给]本人|同名账户|申购|(?:购买|买入).{0,12}(?:理财|基金)|定投|بين حسابات`,
  partialRefund: defineKeywords`partial(?:ly)? refund|部分退款|已退款 \(?¥`,
});

/**
 * Words for money that leaves the account. They exclude wallets and cards (支付宝, debit card), places (ATM), sums that
 * are owed (bill, 电费), and a payment or a transfer without a direction.
 */
export const DEBIT_WORDS = combineKeywords({
  spending: defineKeywords`
    purchas|\bbought|\bpaid|\bspen(?:t|ding)|charg(?:e|ing)|\bchrg|instal+ment|top(?:ped)? up|\bsale\b
    (?<!微信)支付(?![宝至])|付[款费\d]|[实已线]付|消费(?![贷券满限])|收取|结清|[实已]缴|[缴交][费纳]|购[买物票]|已购|还款|归还|充值|加油`,
  cardUse: defineKeywords`\bused\b|\busing\b|\bauthori[sz]|approved(?<!(?:loan|limit).{0,48})|^pos\b|刷卡|签账|快捷|预授权`,
  withdrawal: defineKeywords`
    \bdebit(?! card)|[\d:]\s?dr\b|\bdr amt|deducted|withdr|\bche(?:que|ck)\b
    支[出取]|取[出款现]|出账|扣`,
  outgoingTransfer: defineKeywords`
    outgoing|\bsent\b|remittance|transfer[\s\S]{0,80}\b(?:to|beneficiary|recipient)\b
    [转汇]出|转[账支]|汇款`,
  directedPayment: defineKeywords`
    (?:\byour\b.{0,24}|\b(?:bill|sadad|card|loan) )payment
    payment(?:s?[-\n]|[\s\S]{0,80}\b(?:to|at|towards|using|via|made|success|complete|processed|method))`,
  merchantTransaction: defineKeywords`
    \b(?:transaction|trx|txn)(?: (?:of|for|with|to)\b|[\s\S]{0,80}\b(?:at\s(?!\d\d?:)|merchant))
    \d\s(?:[a-z]{3}\s)?at\s(?!\d\d?:)
    在[^。\n]{2,30}有一[笔项].{0,20}交易|(?:网上|境外)[^。\n]{0,24}交易`,
  otherLanguages: defineKeywords`
    \bcompra|\bpag(?:o|amento)\b|paiement|zahlung|harcama|bayar|покупка|оплата|승인|결제|利用|支払
    شراء|مشتريات|خصم|سحب|سداد|دفع|حوالة|تحويل`,
});

/** Statuses and fields that only a debit has. */
export const DEBIT_STATUSES = defineKeywords`
  (?:支付|付款|扣[款费]|代扣|缴费|消费|充值|订单)已?(?:成功|完成)|(?:行程|充电|骑行)已?结束|transfer (?:complete|success)|已(?:成功)?(?:支付|扣)|[入出]口(?:站|时间)|\bpay again|^split (?:it|(?:this )?bill)|\bcharged to|\bpayee|لدى`;

export const INCOME_MARKERS = combineKeywords({
  credit: defineKeywords`
    \bcredited(?<!debited.{0,90})|\d\scredit\b(?! card)|\bcredit (?:of\b|transfer|alert)
    \.\d\d cr$(?<!bal.{0,24})|^cr (?:amt|:)|^(?:txn|type) : credit$
    收入|存入|[转汇]入|转存|解冻|入账(?:人民币|\d)`,
  source: defineKeywords`
    \bsalary|\bdeposit(?:ed|\sof|$)|^cash back$|工资|代发|结息|收益|[借放]款
    [إا]يداع|واردة|راتب`,
  receipt: defineKeywords`
    \byou(?:'ve|\shave)? (?:just )?(?:received|got)|\breceived from|money (?:received|in\b)|\b(?:incoming|inward)\b
    收到.{0,8}(?:返现|转账|红包)|收款(?:成功|到账|方式|\d)|查收|[你您]已?收款`,
  paymentToCustomer: defineKeywords`
    \d\sto you\b|\b(?:sent|paid) you\b|paid to (?:cheq|current|savings) a/c
    (?:sent|paid|transferred|added|received) (?:to|in|into) your\b
    [向给][你您](?:转账|付款)`,
  paymentFromThirdParty: defineKeywords`
    (?:payment|transfer)\b[^\n]{0,32}\d(?:\s[a-z]{3})?\sfrom\s(?!your|card|a/?c|\W{0,4}\d|.{0,60}\bto\b)
    (?:转账|红包) 来自`,
});
