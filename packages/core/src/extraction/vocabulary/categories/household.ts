import type {CategoryVocabulary} from './types';

export const HOUSEHOLD_VOCABULARY: CategoryVocabulary = {
  rent: {
    terms: `
      rent|landlord|tenancy|apartment rental|house rental|room rental|ejar|bed space|flat share|flatshare|sublet
      apartment deposit|rental deposit|security deposit|apartment lease|flat rental|villa rental|studio rental|房租
      租房|租金|交租|合租|房东|宿舍费|床位费|房屋押金|租房押金|房子押金|续租|整租|短租|长租|房屋租赁`,
    chains: '自如|链家|贝壳找房',
    weak: 'apartment|lease|housing|villa|studio|flat|dorm|公寓|宿舍|月租|押一付三',
  },
  mortgage: {
    decisive: `
      mortgage|home loan|house loan|housing loan|home equity loan|home finance|home financing|apartment loan
      property loan|heloc|房贷|住房贷款|房屋贷款|公积金贷款|房子贷款|房子的贷款|房子的月供|房屋按揭|商贷`,
    terms: 'house payment|按揭|供楼|房子月供',
    weak: '月供',
  },
  car_payment: {
    decisive: `
      car payment|car loan|auto loan|vehicle loan|car installment|car instalment|car finance|auto finance|car financing
      car lease|auto lease|car emi|car repayment|truck payment|truck loan|vehicle payment|vehicle finance|vehicle lease
      auto payment|motorcycle loan|payment for the car|payment on the car|payment for my car|installment for the car
      instalment for the car|car monthly payment|车贷|汽车贷款|汽车分期|购车分期|车子月供|车月供|车的月供|车子分期
      车分期|汽车金融|车子贷款|车辆贷款|车的贷款|汽车月供|汽车按揭|车按揭|买车分期|车子的月供`,
    terms: 'car note|供车|车款',
    chains:
      'toyota financial|honda financial|ford credit|gm financial|bmw financial|ally auto|abdul latif jameel finance',
    weak: 'financing|lease payment',
  },
  utilities: {
    terms: `
      utility|utilities|electricity|electric bill|power bill|energy bill|water bill|gas bill|cooking gas|gas cylinder
      natural gas|heating|district cooling|chiller|sewage|trash collection|council tax|ac bill|cooling bill
      electrical bill|light bill|hydro bill|sewer|garbage fee|garbage collection|trash bill|waste collection
      water and power|water and gas|gas and electric|gas refill|propane|heating oil|prepaid meter|hoa
      building maintenance|电费|水费|水电|燃气|煤气|天然气|气费|暖气|取暖费|供暖|供电|电力|自来水|水务|物业|空调费
      垃圾费|生活缴费|瓦斯|电卡|水卡|电表|水表|买电|煤气罐|液化气|采暖|冷气费|制冷费|热水费|排污费|污水|卫生费|公摊
      كهرباء`,
    chains: `
      dewa|sewa|fewa|addc|kahramaa|marafiq|saudi electricity|national water company|british gas|octopus energy
      thames water|edf|e.on|engie|enel|iberdrola|vattenfall|pg&e|con edison|coned|duke energy|sp group|tenaga nasional
      tepco|meralco|taqa|tabreed|emicool|nama|nwc|ovo energy|scottish power|stadtwerke|endesa|naturgy|edp|national grid
      pse&g|comed|fpl|socalgas|bc hydro|agl|origin energy|tnb|pln|国家电网|南方电网|国网|中电|港灯|华润燃气|新奥燃气`,
    weak: 'electric|power|empower',
  },
  internet: {
    terms: `
      internet|broadband|wifi|wi-fi|fibre|fiber|sim|esim|sim card|roaming|airtime|telecom|phone bill|phone plan
      phone credit|phone top up|phone top-up|phone topup|phone recharge|phone contract|mobile bill|mobile plan
      mobile data|mobile credit|mobile recharge|mobile top up|mobile top-up|cell plan|data plan|data pack|data package
      data bundle|postpaid|vpn|landline|hotspot|data sim|data top up|data top-up|calling card|international call
      phone call|phone card|cell phone bill|cellphone bill|cell bill|cellular|topped up my phone|top up my phone
      recharged my phone|prepaid plan|cable tv|cable bill|话费|电话费|手机费|手机充值|手机套餐|手机月租|手机卡|电话卡
      上网|流量|宽带|网费|网络费|光纤|漫游|通讯费|通信费|电信服务|梯子|寬頻|国际长途|长途电话|5g套餐|4g套餐|套餐费
      月租费|座机|固话|网卡|电话充值|充手机|有线电视|加速器`,
    chains: `
      stc|mobily|zain|lebara|etisalat|du|ooredoo|omantel|batelco|virgin mobile|vodafone|o2|giffgaff|lycamobile|telekom
      movistar|sfr|swisscom|verizon|at&t|t-mobile|mint mobile|comcast|xfinity|telstra|optus|airtel|jio|singtel|starhub
      maxis|celcom|telkomsel|docomo|safaricom|mtn|airalo|holafly|china mobile|china unicom|china telecom|starlink
      spectrum|cox|cricket wireless|google fi|rogers|telus|virgin media|bouygues|free mobile|meo|wind tre|kpn|telia
      telenor|turkcell|salam mobile|friendi|e&|digi|unifi|dtac|truemove|viettel|indosat|globe telecom|softbank
      sk telecom|smartone|中国移动|中国联通|中国电信|中华电信|中国广电`,
    weak: 'data|recharge|mobile|sawa|移动|联通|电信',
  },
  healthcare: {
    terms: `
      doctor|dentist|dental|hospital|clinic|polyclinic|pharmacy|pharmacies|chemist|drugstore|apotheke|pharmacie
      farmacia|farmasi|klinik|medical|medicine|medication|meds|prescription|pill|painkiller|antibiotic|panadol
      paracetamol|ibuprofen|aspirin|tylenol|advil|cough syrup|eye drops|bandage|vitamin|supplement|vaccine|vaccination
      flu shot|checkup|check-up|health check|blood test|lab test|pcr test|eye test|eye exam|x-ray|mri|surgery|physio
      physiotherapy|therapy|therapist|chiropractor|dermatologist|optician|contact lenses|urgent care|copay|healthcare
      root canal|braces|orthodontist|tooth|teeth|filling|stitches|inhaler|insulin|band-aid|plasters|antihistamine
      antacid|ointment|lozenge|cough drops|nasal spray|melatonin|probiotic|first aid|thermometer|face masks|ultrasound
      ct scan|ecg|biopsy|endoscopy|blood work|covid test|pregnancy test|medical test|medical exam|ambulance|er visit
      emergency room|gp visit|physician|surgeon|nurse|midwife|pediatrician|paediatrician|gynecologist|cardiologist
      psychologist|psychiatrist|counseling|counselling|optometrist|osteopath|acupuncture|hearing aid|crutches
      prescription glasses|eyeglasses|apotek|apotik|allergy|headache|fever|看病|看医生|医生|医院|诊所|门诊|急诊|住院
      挂号|医疗|医药|药|体检|验血|化验|拍片|核酸|疫苗|打针|输液|手术|牙医|牙科|口腔|看牙|洗牙|补牙|拔牙|眼科|配眼镜
      隐形眼镜|理疗|针灸|中医|布洛芬|维生素|保健品|创可贴|口罩|薬|做ct|拍ct|b超|彩超|核磁|心电图|胃镜|肠镜|抽血|血常规
      退烧|止咳|止痛|消炎|过敏|体温计|血压计|血糖|产检|孕检|复查|复诊|就诊|就医|问诊|诊费|诊疗|治疗|检查费|康复|护工
      救护车|儿科|妇科|内科|外科|骨科|皮肤科|心理咨询|根管|正畸|牙套|种牙|矫正|拔罐|艾灸|钙片|鱼油|益生菌|阿莫西林|头孢
      板蓝根|连花清瘟|碘伏|纱布|卫生院
      صيدلية|مستشفى`,
    chains: `
      cvs|walgreens|rite aid|nahdi|al nahdi|al dawaa|aster|life pharmacy|mediclinic|nmc|sulaiman al habib
      apollo pharmacy|specsavers|同仁堂|大参林|海王星辰|叮当快药|美年大健康|京东健康`,
    weak: 'health|gp|boots|guardian|consultation|感冒|发烧|检查',
  },
  education: {
    decisive: `
      tuition|school fee|exam fee|course fee|nursery fee|school bus fee|university fee|college fee|enrollment fee
      enrolment fee|swimming lesson|tennis lesson|driving lesson|学费|培训费|游泳课|校车费`,
    terms: `
      course|lesson|tutor|tutoring|textbook|exam|training|certification|seminar|workshop|education|kindergarten
      preschool|daycare|school supplies|school uniform|school books|driving school|language class|arabic class
      english class|chinese class|ielts|toefl|hsk|pmp|gmat|gre|cfa|acca|mba|semester|diploma|bootcamp|webinar
      masterclass|conference fee|conference ticket|conference registration|lecture|academy|student loan|school trip
      school bus|summer camp|workbook|study guide|dictionary|online class|piano class|dance class|art class
      cooking class|math class|test prep|学杂费|培训|课程|网课|语课|钢琴课|课时|补课|补习|辅导|家教|兴趣班|语班|夏令营
      教材|课本|教辅|书本费|考试|报名费|雅思|托福|考研|驾校|学车|幼儿园|托儿|早教|教育|校服|考证|考级|考公|资料费|奥数
      学英语|学阿语|学钢琴|外教|口语|英语班|美术班|舞蹈班|书法班|托管班|托班|舞蹈课|美术课|编程课|数学课|上课|买课|报班
      讲座|研修|留学|游学|研学|学杂|班费|保育费|习题|练习册|绘本|字典|词典|买书|图书|书籍|本书|书店|论文`,
    chains: `
      coursera|udemy|duolingo|skillshare|italki|preply|kumon|british council|edx|udacity|pluralsight|babbel
      rosetta stone|cambly|berlitz|chegg|新东方|学而思|猿辅导|多邻国|作业帮|高途|粉笔|中公|得到app|新华书店`,
    weak: 'school|university|college|nursery|class|book|bookstore|conference|学校|大学|学习|课|书',
  },
  insurance: {
    decisive: `
      insurance|takaful|versicherung|health premium|applecare|extended warranty|保险|保费|车险|医疗险|意外险|旅行险
      旅游险|重疾险|寿险|健康险|交强险|财险|航意险|延误险|三者险|惠民保|商业险|养老险|责任险|财产险|家财险|境外险
      碎屏险|航班险
      تأمين`,
    terms:
      'travel cover|health cover|gosi|social security|社保|医保|续保|投保|保单|五险|新农合',
    chains: `
      tawuniya|bupa|medgulf|daman|sukoon|axa|allianz|aviva|geico|state farm|allstate|aetna|cigna|metlife|prudential|aia
      manulife|progressive|liberty mutual|blue cross|unitedhealthcare|generali|world nomads|safetywing|walaa|malath
      中国人寿|中国平安|中国人保|泰康|友邦|众安|太平洋保险|新华保险`,
    weak: 'premium|policy',
  },
};
