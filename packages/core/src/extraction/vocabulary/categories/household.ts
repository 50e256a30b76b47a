import type {CategoryVocabulary} from './types';

export const HOUSEHOLD_VOCABULARY: CategoryVocabulary = {
  rent: {
    terms: `
      rent|landlord|tenancy|apartment rental|house rental|room rental|ejar|bed space|房租|租房|租金|交租|合租|房东
      宿舍费|床位费`,
    chains: '自如|链家|贝壳找房',
    weak: 'apartment|lease|housing|公寓|宿舍|月租|押一付三',
  },
  mortgage: {
    decisive:
      'mortgage|home loan|house loan|housing loan|房贷|住房贷款|房屋贷款|公积金贷款',
    terms: 'house payment|按揭|供楼|房子月供',
    weak: '月供',
  },
  car_payment: {
    decisive: `
      car payment|car loan|auto loan|vehicle loan|car installment|car instalment|car finance|auto finance
      car financing|car lease|auto lease|car emi|car repayment|车贷|汽车贷款|汽车分期|购车分期|车子月供|车月供
      车的月供|车子分期|车分期|汽车金融`,
    terms: 'car note|供车|车款',
  },
  utilities: {
    terms: `
      utility|utilities|electricity|electric bill|power bill|energy bill|water bill|gas bill|cooking gas
      gas cylinder|natural gas|heating|district cooling|chiller|sewage|trash collection|council tax|电费|水费|水电
      燃气|煤气|天然气|气费|暖气|取暖费|供暖|供电|电力|自来水|水务|物业|空调费|垃圾费|生活缴费|瓦斯
      كهرباء`,
    chains: `
      dewa|sewa|fewa|addc|kahramaa|marafiq|saudi electricity|national water company|british gas|octopus energy
      thames water|edf|e.on|engie|enel|iberdrola|vattenfall|pg&e|con edison|coned|duke energy|sp group
      tenaga nasional|tepco|meralco|国家电网|南方电网|国网`,
    weak: 'electric|power|empower',
  },
  internet: {
    terms: `
      internet|broadband|wifi|wi-fi|fibre|fiber|sim|esim|sim card|roaming|airtime|telecom|phone bill|phone plan
      phone credit|phone top up|phone top-up|phone topup|phone recharge|phone contract|mobile bill|mobile plan
      mobile data|mobile credit|mobile recharge|mobile top up|mobile top-up|cell plan|data plan|data pack
      data package|data bundle|postpaid|vpn|话费|电话费|手机费|手机充值|手机套餐|手机月租|手机卡|电话卡|上网|流量
      宽带|网费|网络费|光纤|漫游|通讯费|通信费|电信服务|梯子|寬頻`,
    chains: `
      stc|mobily|zain|lebara|etisalat|du|ooredoo|omantel|batelco|virgin mobile|vodafone|o2|giffgaff|lycamobile
      telekom|movistar|sfr|swisscom|verizon|at&t|t-mobile|mint mobile|comcast|xfinity|telstra|optus|airtel|jio
      singtel|starhub|maxis|celcom|telkomsel|docomo|safaricom|mtn|airalo|holafly|china mobile|china unicom
      china telecom|中国移动|中国联通|中国电信`,
    weak: 'data|recharge|mobile|sawa|移动|联通|电信',
  },
  healthcare: {
    terms: `
      doctor|dentist|dental|hospital|clinic|polyclinic|pharmacy|pharmacies|chemist|drugstore|apotheke|pharmacie
      farmacia|farmasi|klinik|medical|medicine|medication|meds|prescription|pill|painkiller|antibiotic
      panadol|paracetamol|ibuprofen|aspirin|tylenol|advil|cough syrup|eye drops|bandage|vitamin|supplement|vaccine
      vaccination|flu shot|checkup|check-up|health check|blood test|lab test|pcr test|eye test|eye exam|x-ray|mri
      surgery|physio|physiotherapy|therapy|therapist|chiropractor|dermatologist|optician|contact lenses|urgent care
      copay|healthcare|看病|看医生|医生|医院|诊所|门诊|急诊|住院|挂号|医疗|医药|药|体检|验血|化验|拍片|核酸|疫苗
      打针|输液|手术|牙医|牙科|口腔|看牙|洗牙|补牙|拔牙|眼科|配眼镜|隐形眼镜|理疗|针灸|中医|布洛芬|维生素|保健品
      创可贴|口罩|薬|صيدلية|مستشفى`,
    chains: `
      cvs|walgreens|rite aid|nahdi|al nahdi|al dawaa|aster|life pharmacy|mediclinic|nmc|sulaiman al habib
      apollo pharmacy|specsavers|同仁堂|大参林|海王星辰|叮当快药|美年大健康|京东健康`,
    weak: 'health|gp|boots|guardian|consultation|感冒|发烧|检查',
  },
  education: {
    decisive: 'tuition|school fee|exam fee|course fee|nursery fee|学费|培训费',
    terms: `
      course|lesson|tutor|tutoring|textbook|exam|training|certification|seminar|workshop|education|kindergarten
      preschool|daycare|school supplies|school uniform|school books|driving school|language class|arabic class
      english class|chinese class|ielts|toefl|hsk|pmp|学杂费|培训|课程|网课|语课|钢琴课|课时|补课|补习|辅导|家教
      兴趣班|语班|夏令营|教材|课本|教辅|书本费|考试|报名费|雅思|托福|考研|驾校|学车|幼儿园|托儿|早教|教育|校服`,
    chains:
      'coursera|udemy|duolingo|skillshare|italki|preply|kumon|british council|新东方|学而思|猿辅导|多邻国',
    weak: 'school|university|college|nursery|class|book|bookstore|学校|大学|学习|课|书',
  },
  insurance: {
    decisive: `
      insurance|takaful|versicherung|保险|保费|车险|医疗险|意外险|旅行险|旅游险|重疾险|寿险|健康险|交强险|财险
      航意险|延误险|三者险|تأمين`,
    terms: 'travel cover|health cover|社保|医保|续保|投保|保单',
    chains: `
      tawuniya|bupa|medgulf|daman|sukoon|axa|allianz|aviva|geico|state farm|allstate|aetna|cigna|metlife|prudential
      aia|manulife|中国人寿|中国平安|中国人保|泰康|友邦|众安`,
    weak: 'premium|policy',
  },
};
