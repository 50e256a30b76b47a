/** Remarks that make a value uncertain. Each pattern is tested against the result of `createTemplate`. */
import {defineKeywords, type Keywords} from '../keywordPatterns';

/** The sender may not have spent the amount. */
export const NON_EXPENSE_PATTERNS: readonly Keywords[] = [
  // Income
  defineKeywords`
    \b(?:got paid|paycheck|sold(?! out)|selling|(?:won|found|made|received:?) AMOUNT|(?:paid|sent|gave|lent|(?!charged|overcharged|billed|fined|refunded)[a-z]{3,12}ed(?= (?:me|us) AMOUNT)) (?:me|us|you)|AMOUNT to (?:me|you)|(?:my|got|received) (?:salary|bonus))\b|^(?:salary|bonus)\b
    收到(?!.{0,4}(?:账单|罚单|通知|货))|(?:^|TIME|[我刚])发了?(?:工资|奖金)|^(?:工资|奖金)|年终奖|[转打寄交汇发送]来.{0,4}AMOUNT|AMOUNT到[手账]|[领抢][了到].{0,6}(?:红包|补[贴助]|津贴)|(?<!外)卖[了掉]|收款 AMOUNT|赚了|挣了|中奖|(?:[还转借赔]给?|[发打]给|给了)我(?![妈爸弟妹哥姐儿女老朋同家们])|给我[转发打]了?AMOUNT`,
  // A debt, a hold or an exchange
  defineKeywords`\b(?:owes?|owed|borrowed|pre auth\w*|hold on|on hold|exchanged AMOUNT)\b|欠(?!费)|预授权|冻结|换汇|[兑换]了AMOUNT`,
  // A plan or a price inquiry
  defineKeywords`
    \b(?:(?:need|have|going|want|plan|planning|about|yet|remember) to|gonna|will|should|might|must) (?:pay|buy|book|spend|cost)\b|\b(?:thinking (?:of|about)|(?:almost|nearly) (?:bought|paid|booked)|would (?:have )?cost|is due|remind me|(?:wants?|requests|asks|quotes|set aside) AMOUNT)\b
    (?:打算|准备|计划|考虑|(?<!没)想|(?<!主)要)去?[买订交付花缴换]|报价|预计|别忘|记得[交付缴还]|如果|犹豫|提醒我|待[付缴]`,
  // A payment that did not happen, or that another person made
  defineKeywords`
    (?:n't|\b(?:not|never|didnt|havent)) (?:yet |been |actually )?(?:pay|paid|buy|bought|charged?|go through)\b|\bbut (?:i |we )?didn'?t$|\b(?:declined|cancell?ed (?:the |my |a )?AMOUNT|AMOUNT.{0,24}cancell?ed|unpaid|was free|payment failed)\b
    [没未]有?(?:[付交缴扣](?![完清])|支付|花钱|[买订](?:成|$|,))|不买了|差点儿?[花付买]|取消了AMOUNT|AMOUNT.{0,12}取消了|(?:老.|小.|他们?|她|同事|朋友|老板|客户|对方)(?:付|请|出|买单|结账?)的|^(?!(?:i|we|just|already|only|also|finally|TIME)\s)[a-z]+\spaid\sfor\b|(?:支付|付款|刷卡|扣款)失败`,
  // A question, or an instruction about another expense
  defineKeywords`
    \b(?:how much|too much for|what(?:'s|\sis)|convert|delete|undo)\b|\bchange (?:it|that|the last)
    多少|有没有|是不是|贵不贵|吗|删[掉除了]|(?:那|上一)[笔条].{0,8}改`,
];

/** What precedes these words is only the reason for the payment: `想买很久，终于买了`, `sold out so`. */
export const OUTCOME_MARKERS = defineKeywords`(?<!差点儿?)[花付买交缴充还]了(?!我)|\b(?:so|finally)\s`;

/** The amount may be more or less than the sender's cost: before a share, a count or a discount, or a guess. */
export const PARTIAL_AMOUNT_PATTERNS = defineKeywords`
  \bsplit\b(?<!(?:banana|\bto|\bin|from)\ssplit)(?!.{0,40}AMOUNT each)|\bwent (?:dutch|halves)|\bshared (?:between|among|by|with)|AMOUNT,? (?:half (?:price|off)|(?:every|each) (?:day|night|week))|\b(?:paid|pay|covered) (?:half|a third|part|the first)\b|AMOUNT(?!.{0,24}after).{0,24}\d (?:%|percent) (?:off|discount)|\bbefore (?:tax|vat|tip|discount)
  AMOUNT(?:(?!pp|ea|x)[a-z]{1,2}\b| (?:something|odd\b|each way|twice|\?))|(?:n't|not) (?:remember|sure)|per night.{0,12}TIME (?:to|until|-) TIME
  (?:\baa(?:制|的|了|$|,)|平摊|均摊|平分|分摊)(?!.{0,12}(?:每人|人均))|(?:[付出交]了?|人|各)一半|AMOUNT.{0,6}半价|AMOUNT.{0,8}打.{1,3}折|押.付.|不含(?:税|小费|服务费)
  了小AMOUNT|AMOUNT(?:出头|多$|.了.[次趟回])|好像|记不[清得]|忘了是|(?:来回|往返).{0,12}单程`;

/** A refund word that reports no refund to the sender: one that is possible or awaited, or the fee for one. */
export const UNREALIZED_REFUND_PATTERNS = defineKeywords`
  \b(?:waiting (?:for|on)|ask(?:ed|ing)? for|appl(?:y|ied) for|requested|want|to|can (?:get|be)|will (?:get|be)) (?:an? |the |my )?refund|\b(?:i|we) refunded
  (?:可以?|能|想|要|申请了?|等|准备|还没|不肯|拒绝)退|退.{0,12}剩.{0,6}AMOUNT|退.{0,8}手续费 AMOUNT`;

export const CURRENCY_CORRECTIONS = defineKeywords`(?:\b(?:i meant?|sorry|wait|actually|no)|不对|错了)[,\s]{0,2}(?:in |it was |是)?CURRENCY|(?:\bnot|不是) CURRENCY`;

/** The stated day may be that of the journey, the stay or the event, and not that of the payment. */
export const SERVICE_TIME_PATTERNS = defineKeywords`
  \b(?:book(?:ed|ing)|reserv(?:ed|ation)|tickets?|prepaid|deposit)\b[^,A-Z]{0,30}\bfor TIME|TIME before last|\b(?:for|booked) TIME's|\bthe (?:day|night|week) (?:before|after)|\b(?:until|till|since|due|expires) TIME
  [订定买约抢][了的好]TIME(?:的|[去到飞回])`;

/** The expense is in the past, on a day that cannot be derived. */
export const UNRESOLVED_TIME_PATTERNS = defineKeywords`
  \b(?:ago|(?:while|days|weeks|months) back|on my birthday|earlier this (?:week|month)|(?:start|beginning|end|middle) of the (?:week|month)|that (?:day|morning|afternoon|evening|night)|last (?:trip|spring|summer|autumn|fall|winter|[a-z]{3,6}(?:uary|ber)|march|april|may|june|july|august)|(?:on|at|over|during) (?:christmas|new year|thanksgiving|easter|eid|ramadan)(?!\s(?!day|eve|for|at|with)[a-z]))\b
  的时候[买交订付办]的|月[上中下]旬|年[初中底][买交订付办]的|[天周月年][之以]?前|[前后]一[天晚]|农历|那[天晚次会]|(?<![比和跟])上[次回]|前(?:阵子|段时间)|[之以]前[买交订付办]的|(?:国庆|春节|过年|元旦|中秋|端午|清明|五一|圣诞|双十[一二]|双1[12]|黑五|[暑寒]假)节?(?:的?时候|期间|当天|[买交订付]的)`;
