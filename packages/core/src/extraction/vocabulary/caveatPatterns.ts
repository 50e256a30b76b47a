/** Remarks that make a value uncertain. Each pattern is tested against the result of `createTemplate`. */
import {combineKeywords, defineKeywords} from '../keywordPatterns';

/** The sender spent money, but more or less than the amount. */
export const PARTIAL_AMOUNT_PATTERNS = combineKeywords({
  share: defineKeywords`
    \bsplit\b(?<!(?:banana|\bto|\bin|from)\ssplit)(?!.{0,40}AMOUNT each)
    \bwent (?:dutch|halves)|\bshared (?:between|among|by|with)|'s\streat\b
    (?:\baa(?:制|的|了|$|,)|平摊|均摊|平分|分摊)(?!.{0,12}(?:每人|人均))`,
  partPayment: defineKeywords`
    \b(?:paid|pay|covered) (?:half|a third|part|the first)\b
    (?:[付出交]了?|人|各)一半|押.付.`,
  discount: defineKeywords`
    AMOUNT,? half (?:price|off)
    AMOUNT(?!.{0,24}after).{0,24}\d (?:%|percent) (?:off|discount)
    AMOUNT.{0,6}半价|AMOUNT.{0,8}打.{1,3}折`,
  surcharge: defineKeywords`
    \bbefore (?:tax|vat|tip|discount)
    不含(?:税|小费|服务费)`,
  repetition: defineKeywords`
    AMOUNT,? (?:(?:every|each) (?:day|night|week|way)|twice)
    per night.{0,12}TIME (?:to|until|-) TIME
    AMOUNT.了.[次趟回]|(?:来回|往返).{0,12}单程`,
  guess: defineKeywords`
    AMOUNT (?:something|odd\b)|(?:n't|not) (?:remember|sure)
    了小AMOUNT|AMOUNT(?:出头|多$)|好像|记不[清得]|忘了是`,
  unknownSuffix: defineKeywords`AMOUNT(?!pp|ea|x)[a-z]{1,2}\b`,
});

/** A refund word that reports no refund to the sender: one that is possible or awaited, or the fee for one. */
export const UNREALIZED_REFUND_PATTERNS = defineKeywords`
  \b(?:waiting (?:for|on)|ask(?:ed|ing)? for|appl(?:y|ied) for|requested) (?:an? |the |my )?refund
  \b(?:want|to|(?:can|will) (?:get|be)) (?:an? |the |my )?refund
  \b(?:i|we) refunded
  (?:可以?|能|想|要|申请了?|等|准备|还没|不肯|拒绝)退
  退.{0,12}剩.{0,6}AMOUNT|退.{0,8}手续费 AMOUNT`;

export const CURRENCY_CORRECTIONS = defineKeywords`
  (?:\b(?:i meant?|sorry|wait|actually|no)|不对|错了)[,\s]{0,2}(?:in |it was |是)?CURRENCY
  (?:\bnot|不是) CURRENCY`;

/** The stated day may be that of the journey, the stay or the event, and not that of the payment. */
export const SERVICE_TIME_PATTERNS = defineKeywords`
  \b(?:book(?:ed|ing)|reserv(?:ed|ation)|tickets?|prepaid|deposit)\b[^,A-Z]{0,30}\bfor TIME
  \b(?:for|booked) TIME's|\b(?:until|till|since|due|expires) TIME
  TIME before last|\bthe (?:day|night|week) (?:before|after)
  [订定买约抢][了的好]TIME(?:的|[去到飞回])`;
