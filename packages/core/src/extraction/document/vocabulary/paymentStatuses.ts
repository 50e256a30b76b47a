/** Wording that tells what happened to the money of a notice or a payment screen. */
import {defineKeywords, type Keywords} from '../../keywordPatterns';

/** Conditions and instructions, up to the end of their sentence. They do not report on the payment. */
export const ADVICE = defineKeywords`
  \b(?:if|in case|never|do not|don't|not (?:\w+\sby\s)?you|did(?:n't|\snot) (?:make|do) this|call\s|to (?:block|cancel|dispute|report|opt|unsubscribe))\b[^.!?\n]{0,100}
  (?:如[有非需果遇]|若[有非需您]|[请切]勿|谨防|任何)[^。!;\n]{0,60}`;

export const PAYMENT_REFUND_MARKERS = defineKeywords`
  (?<!申请|理由|无忧|发起|不|极速|(?:可|支持|如需|若|扫码)[^\n,。\d]{0,10})(?:退款|退货)(?!规则|政策|/售后|包运费|宝)|退[回还汇费]|退票(?:款|成功)|冲[正账销]|(?<![不可])撤[销消]
  (?<!(?:request|no|for|get) (?:a )?)refund(?!able| policy)|\brevers(?:al|e)|\b(?:credit (?:of|from)|return of)\b.{0,80}\bcard\b
  \b(?:credited|returned|credit (?:pending|posted)) (?:back )?(?:to|on)\b.{0,24}\bcard\b|\bcard\b.{0,32}\bcredited|\b(?:merchant|statement) credit|\bpurchase cancel
  عكس|استرداد|استرجاع|[إا]رجاع|مسترد|مرتجع|[إا]لغاء (?:عملية )?شراء`;

export const REFUND_STATUSES = defineKeywords`
  (?:状态|类型|摘要|用途|status|type).{0,24}(?:退[款货回汇]|冲[正账销]|撤[销消]|refund|revers)|退款(?:成功|方式|时间|单号|原因)|已(?:全额|部分|原路)?退[款回还]
  (?:^|(?:was|been|is) )(?:refunded|reversed)|^refund(?: success| complete|$)`;

/**
 * Negation, modality and questions. They are closed word classes, so they reveal wording that no list foresees. They
 * count only in the amount's sentence and in the title.
 */
export const NON_FACTUAL_WORDS = defineKeywords`
  \b(?:not(?! present)|cannot|will|shall|would|please|kindly|reminder|before|unless|until|avoid)\b(?<!\b(?:at|to)\s\w{1,8})|n't\b|\bdid you\b|\b(?:falls?|becomes?)\sdue
  没有?(?:通过|成功|完成)|未(?![来名央])|被限|请(?!求)|即可|可享|[共累]计?(?:消费|支出)|付款日(?!期)`;

/** The amount is not that of a completed payment. */
export const UNSETTLED_PAYMENT_MARKERS: readonly Keywords[] = [
  // Failed or cancelled
  defineKeywords`
    declined|\bfail(?:ed|ure)|unsuccessful|insufficient|not enough|\b(?:rejected|refused|denied|blocked|stopped|bounced|unpaid|voided|expired|timed out)\b|(?:incorrect|wrong|invalid) (?:pin|cvv)|\bcancell?(?:ed|ation)(?! (?:fee|policy))
    (?:not|n't|unable to) (?:be |been )?(?:complet|process|approv|authori|accept|success|go through|made|make|paid|pay\b|sent|charg|debit|honou?r)
    失败|[未不]成功|未能|未(?:完成|支付|付款|缴)|无法|不足|拒绝|被拒|拦截|超时|(?:交易|订单|已)关闭|已取消|مرفوض|رفض|فشل|تعذر|غير (?:كاف|ناجح)|لم (?:تتم|يتم)|[إا]لغاء|\bgagal|recusad|rechazad`,
  // Requested, or still to come
  defineKeywords`
    (?:will|'ll|to|would) be (?:auto(?:matically)? )?(?:debited|charged|deducted|taken|paid|collected|withdrawn)|(?:will|'ll) (?:auto(?:matically)? )?(?:debit|charge|deduct|take|renew)\b|\b(?:is|been) scheduled|scheduled (?:for|on)|upcoming|payment (?:is )?(?:processing|pending)|\brequest(?:ed|ing|s)\b|(?:payment|collect) request|\bpay\s(?:now|by\s\d|before)|please pay|(?:confirm|review|approve|awaiting|pending) (?:your |this |the )?(?:payment|transfer|purchase)|\battempt|did you try|(?:is|was) this you|\brenews\b
    将[^。\n]{0,32}(?:扣|支付|收取|续费)|即将到期|待(?:支付|付款|缴|扣)|等待.{0,2}付款|(?:立即|确认|去|继续)(?:支付|付款)|提交订单|欠费|剩余时间|缴费截止|请.{0,12}(?:缴[费纳]|支付|付款|还款)`,
  // Held as a security
  defineKeywords`\bpre auth|(?:temporary|authori[sz]ation|\bon|\ba) hold\b|\bhold of|预授权(?!完成)|冻结|حجز مبلغ`,
  // Awaiting a one-time password
  defineKeywords`\b(?:otp|tac)\b|one time (?:pass|pin|code)|(?:verification|security|secure|authentication) code|\bcode (?:is|for)\b|(?<!(?:auth|approval|ref|reference|merchant|branch|zip)\W{0,2})\bcode : \d{4,6}$|码[\s:]?\d{6}\b|分钟内有效|\b(?:use|enter) (?:the )?code|passcode|验证码|校验码|动态(?:密?码|口令)|一次性密码|رمز|كلمة (?:ال)?مرور`,
  // A statement, a card's repayment or a move between own accounts, which repeat other expenses or are none
  defineKeywords`
    \b(?:minimum|min) (?:amount |amt |payment )?due|\b(?:is|now|past|over) due\b(?<!next.{0,24})|\d\sdue (?:on|by)\b|\bstatement (?:is ready|for|of|bal|date)|payment.{0,40}\b(?:to|towards|for|on) your.{0,24}\bcard.{0,40}(?:received|credited)|payment (?:has |was )?(?:posted|applied) to your|received (?:your |a )?payment.{0,60}\bcredit card|credit card :? (?:re)?payment|payment thank you|(?:billing|statement) (?:period|cycle)|between your accounts|own account transfer
    最低还款|感谢您的?还款|应还|还款日(?!期)|账单已出|已出账|(?:本期|\d月)账单(?<!计入.{0,12})(?!可)|(?:信用卡|花呗|白条).{0,2}还款|卡.{0,24}还款(?:人民币|成功|\d)|سداد بطاقة`,
  // An offer
  defineKeywords`when you (?:spend|pay|shop)|\bmin(?:imum)? spend|pre approved|\b(?:off|loan(?: of)?) up to\b`,
  // Refunded in part
  defineKeywords`partial(?:ly)? refund|部分退款|已退款 \(?¥`,
];

/**
 * Words for money that leaves the account. They exclude wallets and cards (支付宝, debit card), places (ATM), sums that
 * are owed (bill, 电费), and a payment or a transfer without a direction.
 */
export const DEBIT_WORDS = defineKeywords`
  purchas|\bbought|\bdebit(?! card)|[\d:]\s?dr\b|\bdr amt|deducted|outgoing|\bpaid|(?:\byour\b.{0,24}|\b(?:bill|sadad|card|loan) )payment|payment(?:s?[-\n]|[\s\S]{0,80}\b(?:to|at|towards|using|via|made|success|complete|processed|method))
  \bspen(?:t|ding)|\bused\b|\busing\b|charg(?:e|ing)|\bchrg|withdr|\bsent\b|transfer[\s\S]{0,80}\b(?:to|beneficiary|recipient)\b|remittance|instal+ment|top(?:ped)? up|\bche(?:que|ck)\b|\bauthori[sz]|approved|^pos\b|\bsale\b
  \b(?:transaction|trx|txn)(?: (?:of|for|with)\b|[\s\S]{0,80}\b(?:at\s(?!\d\d?:)|merchant))|\d\s(?:[a-z]{3}\s)?at\s(?!\d\d?:)
  (?<!微信)支付(?![宝至])|付[款费\d]|[实已线]付|消费(?![贷券满限])|支[出取]|[转汇取]出|取[款现]|转[账支]|汇款|出账|在[^。\n]{2,30}有一[笔项].{0,20}交易|扣|收取|结清|[实已]缴|[缴交][费纳]|购[买物票]|已购|还款|充值|刷卡|加油|签账|快捷|(?:网上|境外)[^。\n]{0,24}交易|预授权
  شراء|مشتريات|خصم|سحب|سداد|دفع|حوالة|تحويل|\bcompra|\bpag(?:o|amento)\b|paiement|zahlung|harcama|bayar|покупка|оплата|승인|결제|利用|支払`;

/** Statuses and fields that only a debit has. */
export const DEBIT_STATUSES = defineKeywords`
  (?:支付|付款|扣[款费]|代扣|缴费|消费|充值|订单)已?(?:成功|完成)|(?:行程|充电|骑行)已?结束|transfer (?:complete|success)|已(?:成功)?(?:支付|扣)|[入出]口(?:站|时间)|\bpay again|^split (?:it|(?:this )?bill)|\bcharged to|\bpayee|لدى`;

export const INCOME_MARKERS = defineKeywords`
  \bcredited(?<!debited.{0,90})|\d\scredit\b(?! card)|\.\d\d cr$(?<!bal.{0,24})|^cr (?:amt|:)|\bsalary|\bdeposit(?:ed|\sof|$)|^(?:txn|type) : credit$
  \d\sto you\b|\byou(?:'ve|\shave)? (?:just )?(?:received|got)|\breceived from|(?:payment|transfer)\b[^\n]{0,32}\d(?:\s[a-z]{3})?\sfrom\s(?!your|card|a/?c|\W{0,4}\d|.{0,60}\bto\b)|paid to (?:cheq|current|savings) a/c|money (?:received|in\b)
  \b(?:sent|paid) you\b|\bcredit (?:of\b|transfer|alert)|\b(?:incoming|inward)\b|(?:sent|paid|transferred|added|received) (?:to|in|into) your\b|^cash back$
  收入|存入|[转汇]入|转存|工资|代发|结息|收益|收到.{0,8}(?:返现|转账|红包)|收款(?:成功|到账|方式|\d)|查收|解冻|[你您]已?收款|入账(?:人民币|\d)|[向给][你您](?:转账|付款)|(?:转账|红包) 来自|[إا]يداع|واردة|راتب`;
