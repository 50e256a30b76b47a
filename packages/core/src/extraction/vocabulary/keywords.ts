/** The words that give a sentence its structure, by token type. Phrases are separated by `|` or a line break. */
export const KEYWORDS = {
  /** Dropped from both ends of a description. */
  filler: `
    um|umm|uh|uhh|er|erm|hmm|oh|ah|ok|okay|so|well|like|yeah|hey|hi|please|pls|thanks|lol|ugh|ouch|btw|just|just now
    earlier|again|only|about|around|approx|approximately|roughly|maybe|i think|i|i've|i'm|we|we've|me|us|my|our|it|it's
    its|this|that|that's|which|the|a|an|some|another|is|was|were|are|be|been|have|has|had|had to|got|get|took|grabbed
    went|went to|went for|went out|back to|almost|nearly|over|under|more than|less than|picked up|ordered|booked|bought|buy|purchased|spent|dropped|blew|spend|cost|costs|costing|price|amount
    worth|add|log|record|put|put down|mark|mark as|expense|expenses|forgot to add|forgot to log|need to add|need to log|can you|at|in|on|for|of
    to|from|with|by|via|as|near|but|both|all of it|all in all|this month|this week|@
    嗯|呃|啊|哦|噢|唉|哎|呀|吧|呢|啦|哈哈|那个|那个什么|对了|那天|不到|将近|超过|买咗|买咗杯|买咗个|这个|就是|就|我|我们|帮我|给我|请帮我|麻烦|记一下|记一笔|记一下账|记下|记账
    记个账|记录一下|记上|补记|补一笔|补录|一下|刚|刚刚|刚才|又|才|只|了|的|是|算|都是|都|全是|全部|用|用的|在|去|去了|到|从|飞|花了|花掉
    花费|用了|用掉|消费|消费了|支出|费用|金额|价格|要了|收了|收了我|交了|随了|补了|转了|还了|交的|缴了|扣了|扣款|充了|买了|买的|点了|点的|吃了|吃的|喝了
    喝的|订了|订的|定了|叫了|坐了|住了|买了个|买了张|买了件|买了杯|买了瓶|买了双|买了本|买了台|买了条|买了点|买了些|买个|点了个
    点了份|点了杯|吃了个|吃了顿|吃了碗|吃了份|喝了杯|喝了个|订了个|订了张|叫了个|大概|大约|约|差不多|左右|这个月|本月|这周|本周|整`,
  conjunction: 'and|&|then|also|和|跟|还有|然后|另外|以及|接着|后来',
  paymentMethod: `
    cash|in cash|by card|on card|with card|on my card|on the card|credit card|debit card|by visa|with visa|on visa
    on my visa|with my visa|visa card|mastercard|amex|mada|apple pay|google pay|samsung pay|stc pay|paypal|alipay
    wechat|wechat pay|现金|付现|刷卡|刷的|信用卡|储蓄卡|银行卡|visa卡|万事达|微信|微信支付|支付宝|花呗|云闪付|扫码`,

  business: `
    business|business trip|biz|biz trip|work trip|for work|work expense|work related|work-related|company expense
    company card|corporate card|company pays|on the company|reimbursable|reimburse|reimbursed|reimbursement
    not yet reimbursed|not reimbursed yet|claimable|claim|claim back|claim it back|expense it|expense this|expensed
    expensable|billable|出差|差旅|报销|可报销|可以报销|能报销|要报销|需报销|需要报销|待报销|未报销|没报销|还没报销|记得报销|走报销
    回去报销|公司报销|找公司报销|公司报|公司出|公司付|公司承担|可报|能报|公务|公费|因公|对公|公账|公司账|走公司账|走公司|商务|工作用|工作需要`,
  /** States the kind and also belongs to the description: `client dinner`. */
  businessContext: `
    client|clients|customer|customers|business lunch|business dinner|business meal|business meeting|work lunch
    work dinner|客户|请客户|招待|差旅费|商务宴请`,
  personal: `
    personal|private expense|own expense|my own money|own pocket|nonreimbursable|个人|自费|私人|私用|自用|因私|自付|自理
    自己的|自己出|自己付|自己掏|自己掏钱|自掏腰包|报销不了|报不了|不报|不能报|不给报|不用报`,
  negation: `
    not|non|no|never|isn't|isnt|wasn't|wasnt|can't|cant|cannot|won't|wont|don't|dont|no need|不|非|不是|不用|不能|不可
    不可以|不要|不需|不需要|不算|不走|不给|不予|无需|无法|没法`,

  refund: `
    refund|refunds|refunded|reversed|reversal|chargeback|money back|credited back|退款|退货|退回|退还|退钱|退费|退税|退票
    退了|退给我|退回来|已退|冲正`,
  /** Usually a refund, so the negative amount is flagged. */
  possibleRefund: `
    returned|gave back|paid me back|cashback|cash back|rebate|credited|credit note|返现|返还|返了|撤销|退`,

  total: `
    total|totals|totaled|totalled|totaling|totalling|in total|grand total|altogether|all together|all in|came to
    comes to|共|一共|总共|共计|合计|总计|总价|总额|加起来|加一起|算下来`,
  paid: `
    paid|pay|payed|charged|actually paid|ended up paying|now|down to|reduced to|on sale|sale price|discounted|discounted to|marked down to|final|final price
    after discount|after the discount|after coupon|after tax|with tip|with tax|my share|my part|my half|got it for
    got them for|gave|settled on|settled for|haggled to|给了|砍到|砍价到|讲到|还价到|成交|实付|实际|实际支付|实收|实花|付了|付的|付款|支付|只付|最后|到手|到手价|现价|折后|折后价|打折|打折后|特价|促销价|活动价|会员价|打完折|券后|优惠后
    用券后|退税后|我付|我出|我出了|我那份|我的那份`,
  correction: `
    no wait|wait no|wait|sorry|i mean|i meant|actually|make that|make it|不对|说错了|错了|应该是|改成|哦不|哦不对`,
  listPrice: `
    list price|original price|originally|regular price|full price|normally|usually|rrp|subtotal|instead of|down from
    reduced from|asked for|asking price|quoted|原价|标价|吊牌价|小计|本来|原来|要价|开价`,
  discount: `
    discount|off|half price|coupon|voucher|promo|minus|优惠|优惠了|优惠券|折扣|减|减了|立减|满减|抵扣|抵了|券`,
  surcharge: `
    tip|tips|tipped|gratuity|tax|vat|service|service charge|service fee|delivery|delivery fee|shipping|小费|税|税费|服务费|配送费
    运费|打包费|包装费|餐盒费`,
  plus: 'plus|+|加|加上|外加|另加|再加',
  included:
    'incl|inc|including|includes|included|of which|average|含|包含|包括|其中|内含|平均',
  change: 'change|找了|找零|找回|找我',
  /** Money that was not spent. */
  unrelated: `
    balance|bal|left|remaining|budget|limit|saved|saving|rate|exchange rate|余额|还剩|剩|剩下|剩余|预算|额度|省了|节省|便宜了
    贵了|涨了|汇率|满|income|earned|到账|收入|进账`,
  conversion: 'equivalent|equals|≈|约合|折合|合|相当于|约等于|换算|折算',
  each: `
    each|ea|apiece|a piece|per person|per head|a head|pp|per night|单价|人均|每人|每个人|每位|每晚|各`,
  per: 'per|/|每',
  times: 'x|×|*|乘|乘以',

  /** The number after it is never an amount. */
  label: `
    #|no.|number|num|ref|reference|id|code|pin|otp|ending|ending in|ending with|ends in|order|route|highway|building
    unit|apt|model|odometer|mileage|里程|尾号|单号|订单|订单号|编号|卡号|房号|房间号|桌号|航班号|车次|车牌|工号|发票号|手机号|验证码|取件码|型号|第`,
  /** A number of one or two digits after it is never an amount: `table 4` and `iPhone 16`, but `table 450`. */
  shortLabel: `
    seat|gate|table|terminal|platform|floor|level|line|exit|zone|pump|block|tower|pier|size|version|day|week|grade|year
    term|chapter|iphone|ipad|airpods|galaxy|pixel|windows|playstation|pro|series|mate|座位|尺码`,
  /** The number after it is an amount only at the end of a clause: `bus 3`, but `bus 42 to the airport`. */
  possibleLabel:
    'room|flight|bus|train|tram|card|invoice|receipt|booking|房间|航班|发票',
};

export type KeywordType = keyof typeof KEYWORDS;

/** Ordinary words that contain a numeral, a currency, a day or a keyword without meaning it. */
export const COMPOUND_WORDS = `
  business center|business centre|business bay|business lounge|business park|business hotel|customer service
  personal trainer|personal training|personal care|personal loan|insurance claim|baggage claim|refund fee
  returned the car|returned the rental|returned rental car|returned from|returned home|new balance|flight change
  date change|ticket change|room service|drop off|off peak|off-peak|day pass|day trip|day care|top up|top-up|check in|check-in|dine in
  dine-in|to go|one way|one-way|one time|one-time|one-off|black friday|cyber monday|sunday roast|sunday times|usa today|canada goose
  canada dry|singapore noodles|air jordan|fish and chips|mac and cheese|pound cake|dollar store|24/7|x-ray|add-on
  一起|一块儿|一些|一直|一般|一样|一次性|一日游|一卡通|十三香|十一假期|双十一|双十二|双11|双12|零食|零钱|零件|元旦|元宵|欧洲
  剪刀|个人护理|个人所得税|私人教练|私人医院|私人诊所|商务车|商务酒店|客户端|退房|退休|退烧|退票费|退票手续费|退货运费|退改签
  下午茶|中午饭|早上好|晚上好|疯狂星期四|黑色星期五|周年|周边|日本料理|日本菜|日本豆腐|含早|含税|共享|目的|的士|用品|用餐|在线|到付
  飞机|就餐|就医|就诊|酒吧|网吧|清吧|水吧|成都|首都|和牛|高跟|整理|调整|加班|加蛋|加急|工作|公司
  还信用卡|包邮|包月|包年|包间|大杯|小杯|大碗|小碗|大份|小份|年卡|月卡|周卡|次卡|套餐
  约会|预约|合约|大寿|618活动|618买|711买|比昨天|跟昨天一样|和昨天一样|than yesterday|same as yesterday`;

/** Payees whose names are also numbers, days or ordinary words. */
export const HOMOGRAPH_CHAIN_NAMES = `
  7-11|7/11|7-eleven|7 eleven|seven eleven|forever 21|motel 6|super 8|99 ranch|five guys|tgi friday's|tgi fridays
  ruby tuesday|dollar tree|dollar general|85度c|12306|九毛九|一点点|1点点|三只松鼠|7天酒店|七天酒店|58同城|今日头条
  noon|boots|target|subway|携程|飞猪|去哪儿|美团|大众点评`;
