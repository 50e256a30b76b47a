/** The word classes that tell whether a clause reports the sender's spending, and whether it names a time. */

/** The evidence of an expense. */
const SPENDING_WORDS = {
  /** The subject has spent money. */
  spentVerb: `
    paid|paid out of|payed|prepaid|actually paid|ended up paying|spent|bought|purchased|ordered|booked|blew|splurged
    shelled out|forked out|chipped in|picked up|grabbed|covered|settled|settled on|settled for|treated|tipped|donated
    contributed|sent|gave|transferred|wired|repaid|topped|recharged|reloaded|loaded|filled|refilled|refuelled|refueled
    stocked|renewed|extended|upgraded|subscribed|signed up|joined|registered|enrolled|rented|hired|ate|drank|stayed
    parked|rode|flew|caught|visited|watched|played|stopped|printed|posted|mailed|shipped|fixed|repaired|replaced
    serviced|washed|cleaned|got it for|got them for
    花了|花掉|花费|用了|用掉|消费了|付了|付的|实付|我出了|买的|交了|交的|缴了|充了|补了|随了|转了|还了|给了|刷的|点的
    订的|吃的|喝的|定了|坐了|住了|砍到|买了|点了|吃了|喝了|订了|叫了`,
  /** The subject spends money. In Chinese, a following `completion` particle makes it a `spentVerb`. */
  spendingVerb: `
    pay|paying|pays|spend|spending|buy|buying|purchase|book|order|send|renew|charge|go through
    付款|支付|付|买|花|交|缴|充|订|请|刷|扣|垫|汇|转|下单|入手|结账|买单|请客|出钱|出的`,
  /** These imply spending only when completed: `修了`, `配的`. */
  serviceVerb: `
    点|吃|喝|住|坐|租|扫|团|购|续|办|报|补|捐|随|包|寄|加|换|修|洗|剪|理|做|配|拔|烫|染|拍|印|叫|雇|停|囤|淘|逛|玩|唱
    泡|按|贴|搞|弄|结|给|发|打`,
  completion: '了|的',
  /** The sender has paid or been refunded, whatever the subject is. */
  chargedVerb: `
    charged|overcharged|billed|fined|debited|deducted|came to|comes to|came out to|set me back|set us back|cost me
    cost us|refunded
    收了我|要了|扣了|罚了|退了|退回|退回来|退给我`,
  /** Before a `spentVerb`, these are its object: `electricity bill paid`. */
  billNoun:
    'bill|bills|fee|fees|deposit|instalment|installment|subscription|membership|screen',
  /** Beside a `spentVerb`, these reverse its direction: `paid me`, `给我转了`. */
  recipient: 'me|us|you|给我',
};

/** Function words. These classes are closed, so they reveal verbs that no list has. */
const FUNCTION_WORDS = {
  /** An unknown word before one of these is a verb: `raised the rent`, `赔了`. */
  verbComplement: `
    a|an|the|my|our|his|her|their|your|some|me|us|him|them|it|through
    了|过|着`,
  /** Makes a later participle a service: `got my shoes resoled`. */
  causative: 'get|got|have|had',
  /** Makes the verb after it a plan, a condition or a denial. */
  modal: `
    will|i'll|we'll|would|i'd|we'd|shall|should|could|might|must|can i|can we|gonna|gotta|wanna|going to|have to
    has to|about to|yet to|need|needs|want|wants|wanted|plan to|planning|thinking|considering|forgot to|remember
    remind|if|unless|didn't|didnt|doesn't|haven't|havent|hasn't|couldn't|wouldn't
    要|想|得|该|再|待|应|需|没|未|别|没有|需要|应该|打算|准备|计划|考虑|如果|要是|可能|估计|预计|差点|差点儿|记得|忘了
    提醒|舍得|不起`,
  /** A `modal` only before a verb: `almost bought`, but not `almost 50`. */
  nearMiss: 'almost|nearly',
  /** Can stand between a verb and its modal or its subject. */
  adverb: `
    to|be|been|being|get|has|have|had|is|was|just|already|only|also|even|yet|still|actually|accidentally|online|auto
    去|已|已经|刚|又|也|都|还|先|才|就|帮我`,
  /** Makes the noun after it an object, and so not the subject. */
  objectMarker: `
    with|for|to|at|in|on|from|of|and
    给|给我|和|跟|与|请|帮|帮我|替|陪|带|送|为|找|接|看|见|在|去|到|回`,
  determiner: 'my|our|the|a|我|我们|这|那|老|小',
  /** What precedes these words is only the reason for what follows. */
  consequence: 'so|but|finally|结果|所以|终于|只好|但是',
  /** After an amount, these start a remark: `because I didn't want to walk`, `太甜了`. */
  remarkOpener: 'because|cos|as|which|when|while|though|因为|太|真|很|有点',
};

/** Verbs and nouns that their form or position does not reveal. */
const NON_SPENDING_WORDS = {
  /** Irregular verbs, verbs of speech, and words of a question or a generalization. */
  predicate: `
    won|lent|sold|selling|saw|seen|found|lost|stole|stolen|withdrew|made|came|said|says|told|heard|quotes|asks|asking
    offers|charges|sells|starts|goes|going for|went up|went down|looking|seems|how|what|what's|why|where|does|do i
    estimated|increased|deposited|suggested|demanded|cheapest|so far|rents for|to pay|requests|your|keep|kept|save
    saving up|checked|viewed|reckons|estimates|typically|apparently|convert
    说|问|查|卖|借|赚|挣|赔|亏|赢|涨|降|值|收|领|奖|有|听说|据说|存了|取了|提取|开口|看中|看上|看到|现在|一般|通常
    起码|至少|最低|最多|多少|怎么|您|把|每天|最便宜|目标|还差|明年`,
  /** Directly before an amount, these say that it is owned, received or asked. */
  stativeVerb: `
    got|get|getting|have|has|had|took|is|are|be|it's|costs|worth|now|to|from|by|aside|under|max|me|us
    到|来|成|至|在|够|入|进|回|价|存|取|留|还有|改成|换了|报了|我|给我`,
  /** Directly after an amount, these make it the subject of a remark: `3000 is coming up`. */
  copula: 'is|are|has',
  /** Money that is received, held or only priced, unless the clause has a `spentVerb`. */
  nonExpenseNoun: `
    paycheck|payday|payout|dividend|dividends|interest|profit|winnings|prize|compensation|stipend|scholarship|pension
    per diem|overtime|commission|allowance|raise|savings|debt|quote|estimate|offer|hold|pre auth|preauth|pre-auth
    withdrawal
    年终奖|稿费|提成|分红|利息|收益|利润|理赔|赔偿|赔付|补偿|补贴|津贴|补助|奖学金|加班费|报销款|收款|入账|存款|提现
    报价|售价|预授权|换汇|抢红包|抢了红包|抢了个红包|抢到红包`,
  /** Income, unless the clause names an `employee`. */
  wage: 'salary|wage|wages|bonus|工资|薪水|奖金',
  employee:
    "maid|maid's|nanny|nanny's|driver|driver's|cleaner|helper|staff|给|阿姨|保姆|司机|工人|钟点工",
  /** In the amount's clause or a later one, these deny the payment or make the message a question or a command. */
  denial: `
    ?|owe|owes|owed|owing|due|overdue|outstanding|unpaid|pending|declined|failed|waived|was free|for free|got paid
    get paid|paid out|on the house|hold on|on hold|received|delete|undo|not yet|didn't go
    没舍得|舍不得|欠|冻结|失败|免单|吗|要不要|有没有|是不是|贵不贵|删|还没|没去|没抢到|再说|自己卡|犹豫|基金|股票|理财
    余额宝`,
  /** A `denial`, unless it is the reason for a refund. */
  cancellation: 'cancelled|canceled|取消',
  /** Who can pay in place of the sender. Chinese names end with a surname after 老 or 小, or with a title. */
  thirdParty: `
    he|she|they|someone|company|employer|work|boss|manager|buyer|client|customer|insurance|airline|landlord|tenant
    他|她|他们|她们|别人|人家|对方|同事|同学|朋友|室友|邻居|老板|领导|经理|客户|供应商|甲方|公司|单位|房东|租客|老公
    老婆|爷爷|奶奶|爸|妈|哥|姐|弟|妹|叔|总|王|李|张|刘|陈|杨|赵|吴|徐|孙|朱|胡|郭|何|郑|梁`,
};

/** Words that name a time from which no day can be derived. */
const TIME_WORDS = {
  timeAdverb: `
    ago|during|recently|previously|lately|sometime|a while|back in|back when|when i|when we|before i|before we|after i
    after we|long after|soon after|shortly after|the day of|the night of|the week of|earlier this week
    earlier this month|new year's eve|fortnight|old receipt|forgot to add|forgot to log
    补记|补录|很早|个月前|放假|那趟|时候|那天|那晚|那次|那会|那阵|那周|那个星期|那个月|当天|当时|期间|上次|上回|之前
    以前|早前|前不久|前阵子|前段时间|前些|最近|刚来|刚到|农历|上旬|中旬|下旬|年初|年中|年底|年前|年后|月前|周前|天前
    节前|节后|前一天|前一晚|后一天`,
  /** Names a time only as the head of a phrase: `over the holidays` and `夏天买的`, but not `summer dress` or `月饼`. */
  periodNoun: `
    day|days|night|nights|morning|afternoon|evening|week|weeks|weekend|weekends|month|months|year|years|time|term
    semester|spring|summer|autumn|fall|winter|holiday|holidays|vacation|break|trip|visit|birthday|christmas|xmas
    thanksgiving|easter|halloween|anniversary|eid|ramadan|diwali|black friday|january|february|march|april|may
    june|july|august|september|october|november|december
    周|月|年|季|节|假|前|时|星期|礼拜|学期|假期|春天|夏天|秋天|冬天|国庆|元旦|中秋|端午|清明|五一|除夕|圣诞|黑五
    双十一|双十二|双11|双12`,
  /** Makes a counted period a time: `第一周`, `头两天`. */
  ordinalPrefix: '第|头|前|那',
  countedPeriod: '天|晚|周|个月|年',
  /** Makes the `periodNoun` after it the time of the expense. */
  timeMarker: `
    in|on|at|over|around|before|after|since|from|last|other|that|early|mid|start of|beginning of|middle of|end of
    couple of|couple|few|several`,
  /** Makes the `periodNoun` before it the time of the expense. */
  timeComplement: 'i|we|before|after|back|earlier|here',
};

export const CLAUSE_WORDS = {
  ...SPENDING_WORDS,
  ...FUNCTION_WORDS,
  ...NON_SPENDING_WORDS,
  ...TIME_WORDS,
  /** Ordinary words that contain a word of another class without meaning it. */
  compound: `
    充值|增值|小说|烧卖|寄存|内存|回来|来回|半价|差价|其他|吉他|按月|按年|月租|月付|年付|小时|临时|及时|免得|懒得|觉得
    特别|主要|欠费|due to`,
};
