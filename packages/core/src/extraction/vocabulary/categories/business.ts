import type {CategoryVocabulary} from './types';

export const BUSINESS_VOCABULARY: CategoryVocabulary = {
  fees: {
    decisive: `
      bank fee|bank charge|atm fee|transfer fee|wire fee|remittance fee|transaction fee|withdrawal fee|exchange fee
      conversion fee|fx fee|late fee|card fee|parking fine|traffic fine|speeding|手续费|罚款|罚单|滞纳金
      违约金`,
    terms: `
      visa fee|visa application|visa renewal|visa extension|visa on arrival|e-visa|evisa|tourist visa|business visa
      work visa|visit visa|entry visa|exit visa|residence visa|schengen|esta|iqama|emirates id|work permit
      residence permit|residency|passport|notary|attestation|apostille|embassy|consulate|customs|import duty
      stamp duty|government fee|legal fee|lawyer|annual fee|admin fee|processing fee|overdraft|penalty
      license renewal|licence renewal|car registration|签证|落地签|电子签|工签|续签|居留|居住证|暂住证
      工作许可|劳工证|护照|公证|认证费|使馆|领事|关税|清关|工本费|年费|中介费|律师费|账户管理费|利息|违章`,
    chains: 'vfs global|vfs|tlscontact|absher|muqeem|saher|western union',
    weak: 'fee|visa|fine|commission|permit|licence|license|服务费|管理费|佣金|驾照',
  },
  office: {
    terms: `
      office supplies|office supply|office chair|office equipment|stationery|stationary|printer|printing|photocopy
      photocopies|toner|ink|cartridge|a4|printer paper|copy paper|pen|pencil|marker|notebook|notepad|stapler|folder
      envelope|whiteboard|sticky notes|business cards|postage|courier|coworking|co-working|meeting room|software
      domain|hosting|办公用品|办公耗材|办公设备|办公桌|办公椅|办公费|文具|打印|复印|印刷|墨盒|硒鼓|墨粉|耗材|签字笔
      中性笔|圆珠笔|文件夹|订书机|白板|名片|快递|邮费|邮寄|会议室|工位|软件|域名|服务器|影印`,
    chains: `
      staples|office depot|officeworks|ryman|wework|regus|fedex|dhl|aramex|smsa|usps|microsoft 365|office 365
      google workspace|adobe|dropbox|github|chatgpt|顺丰|晨光文具|得力|阿里云|腾讯云|钉钉|飞书`,
    weak: `
      office|paper|print|desk|mouse|keyboard|monitor|usb|shipping|zoom|slack|notion|办公|鼠标|键盘|显示器|u盘|硬盘
      笔记本`,
  },
  other: {
    terms: `
      miscellaneous|misc|other expense|sundries|haircut|barber|hairdresser|salon|manicure|laundry|dry cleaning
      tailor|其他支出|其他费用|其它支出|杂费|杂项|理发|剪头发|剪发|美发|美甲|洗衣|干洗|保洁|家政`,
    weak: '其他|其它',
  },
};
