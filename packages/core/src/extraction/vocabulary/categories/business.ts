import type {CategoryVocabulary} from './types';

export const BUSINESS_VOCABULARY: CategoryVocabulary = {
  fees: {
    decisive: `
      bank fee|bank charge|atm fee|transfer fee|wire fee|remittance fee|transaction fee|withdrawal fee|exchange fee
      conversion fee|fx fee|late fee|card fee|parking fine|traffic fine|speeding|atm charge|transfer charge
      bank commission|parking ticket|traffic ticket|account fee|cash advance fee|currency exchange|手续费|罚款|罚单
      滞纳金|违约金|汇款费|电汇费|换汇`,
    terms: `
      visa fee|visa application|visa renewal|visa extension|visa on arrival|e-visa|evisa|tourist visa|business visa
      work visa|visit visa|entry visa|exit visa|residence visa|schengen|esta|iqama|emirates id|work permit
      residence permit|residency|passport|notary|attestation|apostille|embassy|consulate|customs|import duty|stamp duty
      government fee|legal fee|lawyer|annual fee|admin fee|processing fee|overdraft|penalty|license renewal
      licence renewal|car registration|income tax|property tax|road tax|tax return|tax bill|translation|translator
      police clearance|background check|legalization|legalisation|notarization|birth certificate|re-entry|reentry
      transit visa|student visa|family visa|umrah visa|immigration|biometrics|green card|id card|driving license
      driving licence|driver's license|trade license|application fee|registration fee|filing fee|court fee|agency fee
      agent fee|broker fee|cancellation fee|handling fee|interest charge|accountant|attorney|solicitor|签证|落地签
      电子签|工签|续签|居留|居住证|暂住证|工作许可|劳工证|护照|公证|认证费|使馆|领事|关税|清关|工本费|年费|中介费
      律师费|账户管理费|利息|违章|个税|所得税|房产税|车船税|购置税|契税|印花税|交税|缴税|报税|税费|税款|办证|换证|补证
      翻译费|翻译件|无犯罪|加急费|代办费|申请费|注册费|登记费|诉讼费|咨询费|过户费|入境费|出境税|通行证|返签|商务签
      旅游签|工作签|美签|日签|申根|滞留费`,
    chains: 'vfs global|vfs|tlscontact|absher|muqeem|saher|western union',
    weak: 'fee|visa|fine|commission|permit|licence|license|tax|interest|服务费|管理费|佣金|驾照|税',
  },
  office: {
    terms: `
      office supplies|office supply|office chair|office equipment|stationery|stationary|printer|printing|photocopy
      photocopies|toner|ink|cartridge|a4|printer paper|copy paper|pen|pencil|marker|notebook|notepad|stapler|folder
      envelope|whiteboard|sticky notes|business cards|postage|courier|coworking|co-working|meeting room|software|domain
      hosting|scanning|scanner|copies|laminating|lamination|binding|binder|paper clip|paperclip|highlighter|eraser
      ruler|scissors|glue|sticky tape|post-it|clipboard|calculator|shredder|projector|flip chart|flipchart|lanyard
      name badge|name card|letterhead|brochure|flyer|banner|poster|rubber stamp|company stamp|stamps|post office|parcel
      conference room|hot desk|webcam|docking station|cloud storage|antivirus|saas|papelaria|papeterie|alat tulis
      办公用品|办公耗材|办公设备|办公桌|办公椅|办公费|文具|打印|复印|印刷|墨盒|硒鼓|墨粉|耗材|签字笔|中性笔|圆珠笔
      文件夹|订书机|白板|名片|快递|邮费|邮寄|会议室|工位|软件|域名|服务器|影印|扫描|装订|标书|图文|彩印|刻章|印章|公章
      印泥|买笔|支笔|铅笔|钢笔|记号笔|马克笔|荧光笔|橡皮|尺子|剪刀|胶带|胶水|便签|便利贴|回形针|信封|档案袋|文件袋
      记事本|本子|计算器|碎纸机|工牌|宣传册|海报|易拉宝|横幅|展位|运费|寄件|寄文件|物流|闪送|网盘|云服务|云盘`,
    chains: `
      staples|office depot|officeworks|ryman|wework|regus|fedex|dhl|aramex|smsa|usps|microsoft 365|office 365
      google workspace|adobe|dropbox|github|chatgpt|canva|figma|openai|anthropic|aws|google cloud|google one|icloud
      godaddy|atlassian|jetbrains|docusign|grammarly|linkedin premium|zoom pro|zoom subscription|royal mail|ups store
      saudi post|emirates post|wps|顺丰|晨光文具|得力|阿里云|腾讯云|钉钉|飞书|中通|圆通|申通|韵达|德邦|极兔|菜鸟
      中国邮政|腾讯会议|企业微信`,
    weak: `
      office|paper|print|desk|mouse|keyboard|monitor|usb|shipping|zoom|slack|notion|办公|鼠标|键盘|显示器|u盘|硬盘
      笔记本`,
  },
  other: {
    terms: `
      miscellaneous|misc|other expense|sundries|haircut|barber|hairdresser|salon|manicure|laundry|dry cleaning|tailor
      pet food|cat food|dog food|cat litter|vet|veterinarian|grooming|maid|nanny|babysitter|cleaner|housekeeping
      house cleaning|gardener|plumber|electrician|handyman|locksmith|key cutting|pest control|movers|moving company
      renovation|luggage storage|left luggage|locker|self storage|shoe repair|phone repair|laptop repair|screen repair
      alterations|ironing|laundromat|pedicure|waxing|hair cut|beard trim|tattoo|其他支出|其他费用|其它支出|杂费|杂项
      理发|剪头发|剪发|美发|美甲|洗衣|干洗|保洁|家政|猫粮|狗粮|猫砂|宠物|保姆|钟点工|月嫂|阿姨工资|搬家|装修|开锁
      配钥匙|疏通|修手机|修电脑|修鞋|修空调|换屏|寄存|烫发|染发|洗头|美容|改裤脚|证件照|公厕`,
    weak: 'repair|tip|gratuity|其他|其它|维修|小费',
  },
};
