import type {CategoryVocabulary} from './types';

export const TRAVEL_VOCABULARY: CategoryVocabulary = {
  transport: {
    terms: `
      taxi|cab|minicab|rideshare|limo|limousine|chauffeur|shuttle|airport transfer|airport express|bus|metro
      metrocard|tube|underground|tram|train|rail|railway|monorail|shinkansen|mrt|lrt|bts|u-bahn|s-bahn|ferry
      ferries|abra|tuk tuk|tuk-tuk|tuktuk|rickshaw|scooter|bike share|bike rental|transit|transport|transportation
      commute|travelcard|parking|car park|valet|toll|congestion charge|car hire|hire car|car rental|rental car
      rent a car|rented a car|car wash|car service|car repair|car maintenance|oil change|tyre|tire|mechanic
      auto parts|estacionamento|portagem|fahrkarte|打车|打的|打了个车|打了车|叫车|出租车|出租汽车|的士|计程车
      网约车|快车|专车|顺风车|拼车|包车|代驾|车费|路费|车票|交通|客运|运输服务|乘车|坐车|通勤|地铁|轻轨|公交|巴士
      大巴|班车|电车|火车|高铁|动车|城际|铁路|新干线|磁悬浮|机场快线|二等座|一等座|商务座|硬卧|软卧|硬座|轮渡|渡轮
      船票|摩的|突突车|单车|骑行|接机|送机|停车|过路费|过桥费|高速费|通行费|租车|洗车|修车|汽车保养|车保养|换机油
      轮胎|补胎|捷運|港鐵|台鐵|公車|タクシー`,
    chains: `
      uber|lyft|careem|bolt|didi|gojek|ola|rapido|jeeny|yango|indrive|cabify|free now|blablacar|waymo|comfortdelgro
      hala taxi|dubai taxi|karwa|rta|salik|darb|nol|mawaqif|parkin|saptco|haramain|amtrak|greyhound|mta|bart
      e-zpass|ezpass|tfl|trainline|national express|heathrow express|eurostar|deutsche bahn|bvg|sncf|ratp|navigo
      tgv|trenitalia|italo|renfe|sbb|flixbus|via verde|irctc|fastag|suica|pasmo|mtr|ez-link|ktx|touch n go
      touch 'n go|hertz|avis|sixt|europcar|zipcar|theeb|yelo|ekar|udrive|滴滴出行|滴滴|高德打车|曹操出行|t3出行
      花小猪|首汽约车|嘀嗒|哈啰|青桔|美团单车|神州租车|一嗨租车|中国铁路|铁路12306|优步|八达通|悠遊卡`,
    weak: `
      ride|fare|subway|coach|grab|lime|oyster|oyster card|octopus card|driver|car|bike|boat|车|司机|出行|高速|保养
      高德|西瓜卡`,
  },
  fuel: {
    terms: `
      fuel|refuel|refueled|refuelled|petrol|gasoline|diesel|unleaded|gas station|filling station|service station
      tank of gas|full tank|fill up|filled up|fill-up|ev charging|supercharger|ron95|ron 95|ron97|gasolina|gasoleo
      gazole|benzin|tankstelle|加油|加满|加了油|加个油|箱油|油费|油钱|油卡|汽油|柴油|燃油|充电桩|充电站
      汽车充电|电车充电|بنزين|وقود`,
    chains: `
      shell|bp|esso|exxon|exxonmobil|mobil|chevron|texaco|sunoco|valero|arco|caltex|totalenergies|aral|repsol|galp
      cepsa|eni|omv|adnoc|enoc|eppco|emarat|aldrees|al drees|sasco|naft|petromin|aramco|woqod|petronas|petron
      bhpetrol|pertamina|ptt|eneos|indian oil|hpcl|bpcl|sinopec|petrochina|中国石化|中国石油|中石化|中石油|壳牌
      特来电|الدريس`,
    weak: 'gas|tank|pump|litre|liter|petroleum|充电|石油|石化',
  },
  hotels: {
    terms: `
      hotel|motel|hostel|inn|resort|guesthouse|guest house|homestay|b&b|bnb|bed and breakfast|ryokan|lodging
      lodge|accommodation|room charge|room rate|late checkout|late check-out|city tax|folio|serviced apartment|酒店
      宾馆|旅馆|旅店|旅社|客栈|民宿|青旅|招待所|度假村|住宿|房费|订房|续住|钟点房|大床房|标间|双床房
      ホテル|فندق`,
    chains: `
      airbnb|booking.com|agoda|hotels.com|vrbo|hilton|marriott|sheraton|westin|hyatt|intercontinental|holiday inn
      crowne plaza|hampton inn|doubletree|ritz-carlton|ritz carlton|four seasons|fairmont|radisson|ramada|wyndham
      best western|premier inn|travelodge|motel one|ibis|novotel|mercure|sofitel|pullman|movenpick
      swissotel|kempinski|rotana|rove|shangri-la|mandarin oriental|citadines|toyoko inn|oyo|爱彼迎|希尔顿|万豪
      喜来登|威斯汀|凯悦|洲际|皇冠假日|香格里拉|宜必思|诺富特|如家|汉庭|全季|亚朵|华住|锦江之星|格林豪泰|维也纳酒店
      桔子酒店|途家`,
    weak: 'nights|per night|stay|room|suites|入住|住了|两晚|三晚|每晚|房间',
  },
  flights: {
    terms: `
      flight|airfare|air fare|air ticket|plane|airline|airways|boarding pass|baggage|checked bag|extra bag
      excess luggage|extra luggage|luggage fee|seat selection|seat upgrade|business class|economy class|机票|飞机
      航班|航空|民航|升舱|选座|托运|行李费|行李额|行李超重|超重行李|经济舱|商务舱|公务舱|头等舱|燃油附加费`,
    chains: `
      emirates|etihad|flydubai|air arabia|qatar airways|saudia|flynas|flyadeal|riyadh air|gulf air|oman air
      egyptair|turkish airlines|lufthansa|british airways|air france|klm|iberia|finnair|ryanair|easyjet|wizz air
      wizzair|vueling|aeroflot|delta air lines|united airlines|american airlines|jetblue|air canada|qantas|jetstar
      singapore airlines|scoot|airasia|air asia|vietjet|cathay pacific|cathay|korean air|air india|air china
      china eastern|china southern|国航|东航|南航|海航|厦航|川航|深航|中国国际航空|东方航空|南方航空|海南航空
      春秋航空|吉祥航空|国泰航空|阿联酋航空|阿提哈德|卡塔尔航空|沙特航空|卡航|土航|汉莎|航旅纵横`,
    weak: 'fly|flew|delta|southwest|indigo|round trip|lounge|飞|往返|改签|携程|飞猪|去哪儿',
  },
};
