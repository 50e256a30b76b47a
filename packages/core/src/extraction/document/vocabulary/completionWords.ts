/** The wording with which a notice says that its payment took place. */
import {combineKeywords, defineKeywords} from '../../keywordPatterns';
import {defineWords} from '../../phraseMatcher';

/** An alert for an amount above the customer's threshold (`exceeds`, `over`) also reports a completed payment. */
export const COMPLETION_WORDS = defineWords`
  paid|spent|bought|purchased|used|charged|debited|deducted|billed|withdrawn|withdrew|sent|transferred|remitted|made
  taken|collected|processed|posted|approved|authorised|authorized|initiated|conducted|performed|executed|done|settled
  cleared|renewed|recharged|topped|received|confirmed|placed|applied|occurred|earned|left your|went through|gone through
  complete|completed|success|successful|successfully|berhasil|thank you|thanks|had|has a|there was|pending at
  not present|exceeded|exceeds|over|above|more than|greater than`;

/** A record without a verb (`Purchase of AED 33 with card ending 4469 at LULU`) has no other lower-case words. */
export const RECORD_WORDS = defineWords`
  purchase|payment|transaction|txn|trx|trxn|charge|chrg|debit|credit|withdrawal|transfer|spending|bill|fee|cash|amount
  card|account|acct|acc|wallet|checking|savings|current|ending|number|ref|online|international|contactless|new|approx
  available|avl|balance|bal|limit|date|time|merchant|the|your|and|for|from|with|via|using|through|towards|alert`;

/** The words before a predicate, which says what happened: `was declined`, `is being reviewed`. */
export const AUXILIARY =
  /\b(?<!which )(?:was|were|been|is|are) (?:(?:being|just|now|automatically) )?(?![a-z]{2,3}\.? ?\d|an? )(?=[a-z])/;

/** In a title, the predicate follows the noun: `Purchase Under Review`, `Transfer Scheduled`. */
export const TITLE_NOUN =
  /\b(?:payment|purchase|transaction|transfer|order|bill) (?=[a-z]{3,20}(?:ed|ing)\b|under|due)/;

/** A Chinese notice marks its payment as past with a time, a word of completion, or a bare verb before the amount. */
export const CHINESE_COMPLETION_MARKERS = defineKeywords`
  \d[日时](?!前)|\d:\d\d|\d[-/]\d|于\d{4}
  已|了|成功|完成|本次|[有生]一[笔项]
  (?:消费|支出|支付|付款|扣款|扣费)(?:金额)?(?:人民币|[a-z]{3}|¥)? \d`;

/** What can follow the amount in the clause of a Chinese notice. Anything else says more than that it was paid. */
export const CHINESE_CLAUSE_ENDINGS = combineKeywords({
  nothing: defineKeywords`^$`,
  payee: defineKeywords`^(?:于|用于|给|商户)`,
  balance: defineKeywords`^(?:可用|当前|账户|活期|交易后)?[余额]`,
  paymentNoun: defineKeywords`^[^于]{0,12}(?:交易|消费|支出|支付|扣款|业务)$`,
  completion: defineKeywords`(?:成功|完成)$|^已.{0,32}(?:扣[款除缴费收]|支付|[入到]账|[转汇]出|[结缴]清)$`,
});

export const STATUS_FIELD =
  /^(?:(?:payment |transaction |transfer )?status|(?:当前|交易|支付)?状态)[ :]+(.+)/m;

/** A pending card transaction and an order on its way have been paid. */
export const COMPLETED_STATUSES = defineKeywords`^pending$|delivered|成功|完成|已(?:支付|付|扣|入账|收|到账|送达|存入)|[发收]货`;

/** These outweigh a word of completion. They count only in the amount's sentence and in the title. */
export const NON_FACTUAL_WORDS = combineKeywords({
  negation: defineKeywords`\b(?:can)?not\b(?! present)|n't\b|没有?(?:通过|成功|完成|能)|未(?![来名央])|被限`,
  future: defineKeywords`
    \b(?:will|shall|would|gets)\b(?<!\b(?:at|to)\swill)|'ll\b|\bto\sbe\b
    将(?!军)|正在|预计|预约转|付款日(?!期)|开通|签约`,
  request: defineKeywords`\b(?:please|kindly|reminder|did you)\b|请(?!求)|邀[你您]|[需应][于在支付扣缴交]`,
  condition: defineKeywords`\b(?:before|unless|until|avoid|when you)\b|即可|可享|消费[满达奖]`,
  sumOrLimit: defineKeywords`
    \bso far\b|\b(?:this|last)\s(?:week|month|year)\b|\bof your (?:credit )?limit|\bfor\sa\slimit
    [共累]计?(?:消费|支出)|[本上每当][月周年]已?(?:消费|支出|扣)|限额`,
});
