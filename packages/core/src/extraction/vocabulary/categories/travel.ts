import type {CategoryVocabulary} from './types';

export const TRAVEL_VOCABULARY: CategoryVocabulary = {
  transport: {
    terms: `
      taxi|cab|minicab|rideshare|limo|limousine|chauffeur|shuttle|airport transfer|airport express|bus|metro|metrocard
      tube|underground|tram|train|rail|railway|monorail|shinkansen|mrt|lrt|bts|u-bahn|s-bahn|ferry|ferries|abra|tuk tuk
      tuk-tuk|tuktuk|rickshaw|scooter|bike share|bike rental|transit|transport|transportation|commute|travelcard
      parking|car park|valet|toll|congestion charge|car hire|hire car|car rental|rental car|rent a car|rented a car
      car wash|car service|car repair|car maintenance|oil change|tyre|tire|mechanic|auto parts|estacionamento|portagem
      fahrkarte|cable car|funicular|water taxi|speedboat|jr pass|rail pass|eurail|interrail|airport pickup
      airport pick-up|airport drop|airport ride|ride home|ride to|ride from|carpool|minibus|minivan|motorbike|moped
      e-bike|jeepney|matatu|boda boda|songthaew|subway ride|subway ticket|subway card|subway fare|coach ticket
      toll road|vignette|towing|tow truck|roadside assistance|car inspection|mot test|brake pads|car battery|wiper
      windshield|wheel alignment|engine oil|garage|péage|parcheggio|parkhaus|comboios|打车|打的|打了个车|打了车|叫车
      出租车|出租汽车|的士|计程车|网约车|快车|专车|顺风车|拼车|包车|代驾|车费|路费|车票|交通|客运|运输服务|乘车|坐车
      通勤|地铁|轻轨|公交|巴士|大巴|班车|电车|火车|高铁|动车|城际|铁路|新干线|磁悬浮|机场快线|二等座|一等座|商务座|硬卧
      软卧|硬座|轮渡|渡轮|船票|摩的|突突车|单车|骑行|接机|送机|停车|过路费|过桥费|高速费|通行费|租车|洗车|修车|汽车保养
      车保养|换机油|轮胎|补胎|捷運|港鐵|台鐵|公車|タクシー|号线|打了个的|打滴滴|约车|黑车|摩托|三轮车|电动车|电瓶车
      滑板车|小巴|中巴|校车|摆渡车|接驳|长途车|汽车票|快线|有轨|索道|快艇|坐船|接送|退票费|卧铺|交通卡|一卡通|乘车码
      etc充值|etc扣费|车位费|泊车|年检|验车|拖车|刹车片|雨刷|机油|汽修|汽配|4s店`,
    chains: `
      uber|lyft|careem|bolt|didi|gojek|ola|rapido|jeeny|yango|indrive|cabify|free now|blablacar|waymo|comfortdelgro
      hala taxi|dubai taxi|karwa|rta|salik|darb|nol|mawaqif|parkin|saptco|haramain|amtrak|greyhound|mta|bart|e-zpass
      ezpass|tfl|trainline|national express|heathrow express|eurostar|deutsche bahn|bvg|sncf|ratp|navigo|tgv|trenitalia
      italo|renfe|sbb|flixbus|via verde|irctc|fastag|suica|pasmo|mtr|ez-link|ktx|touch n go|touch 'n go|hertz|avis|sixt
      europcar|zipcar|theeb|yelo|ekar|udrive|citi bike|citibike|lime scooter|turo|enterprise rent-a-car|budget car
      alamo|sunpass|fastrak|parkmobile|spothero|caltrain|nj transit|lirr|wmata|via rail|lner|gwr|avanti|gatwick express
      stansted express|ouigo|thalys|öbb|ns international|blue bird|bluebird|kakao t|jr east|icoca|t-money|rabbit card
      opal card|myki|riyadh metro|dubai metro|doha metro|sayer|lumi|etcp|滴滴出行|滴滴|高德打车|曹操出行|t3出行|花小猪
      首汽约车|嘀嗒|哈啰|青桔|美团单车|神州租车|一嗨租车|中国铁路|铁路12306|优步|八达通|悠遊卡|享道出行|如祺出行
      阳光出行|e代驾|捷停车|途虎`,
    weak: `
      ride|fare|subway|coach|grab|lime|oyster|oyster card|octopus card|driver|car|bike|boat|airport|station|车|司机
      出行|高速|保养|高德|西瓜卡|机场|车站`,
  },
  fuel: {
    terms: `
      fuel|refuel|refueled|refuelled|petrol|gasoline|diesel|unleaded|gas station|filling station|service station
      tank of gas|full tank|fill up|filled up|fill-up|ev charging|supercharger|ron95|ron 95|ron97|gasolina|gasoleo
      gazole|benzin|tankstelle|lpg|cng|autogas|adblue|gas for the car|charging station|car charging|charging the car
      charged the car|tesla charging|carburant|carburante|combustível|benzina|加油|加满|加了油|加个油|油费|油钱
      油卡|汽油|柴油|燃油|充电桩|充电站|汽车充电|电车充电|92号|95号|98号|91号|加92|加95|加了一箱|加气|给车充电|车充电
      超充|换电|油站
      بنزين|وقود`,
    chains: `
      shell|bp|esso|exxon|exxonmobil|mobil|chevron|texaco|sunoco|valero|arco|caltex|totalenergies|aral|repsol|galp
      cepsa|eni|omv|adnoc|enoc|eppco|emarat|aldrees|al drees|sasco|naft|petromin|aramco|woqod|petronas|petron|bhpetrol
      pertamina|ptt|eneos|indian oil|hpcl|bpcl|sinopec|petrochina|citgo|phillips 66|conoco|speedway|quiktrip
      petro-canada|ampol|q8|agip|orlen|lukoil|opet|bapco|oman oil|al maha|petrolimex|idemitsu|chargepoint
      electrify america|ionity|中国石化|中国石油|中石化|中石油|壳牌|特来电|中海油|中化石油|星星充电|小桔充电|团油
      الدريس`,
    weak: 'gas|tank|pump|litre|liter|petroleum|充电|石油|石化|箱油|油',
  },
  hotels: {
    terms: `
      hotel|motel|hostel|inn|resort|guesthouse|guest house|homestay|b&b|bnb|bed and breakfast|ryokan|lodging|lodge
      accommodation|room charge|room rate|late checkout|late check-out|city tax|folio|serviced apartment|campsite
      campground|glamping|chalet|riad|pousada|albergo|auberge|aparthotel|dorm bed|room upgrade|early check-in
      early checkin|resort fee|tourist tax|tourism dirham|night stay|overnight stay|guest room|酒店|宾馆|旅馆|旅店|旅社
      客栈|民宿|青旅|招待所|度假村|住宿|房费|订房|续住|钟点房|大床房|标间|双床房|ホテル|开房|住店|退房|房钱|套房|单间
      青年旅舍|公寓式酒店|晚房
      فندق`,
    chains: `
      airbnb|booking.com|agoda|hotels.com|vrbo|hilton|marriott|sheraton|westin|hyatt|intercontinental|holiday inn
      crowne plaza|hampton inn|doubletree|ritz-carlton|ritz carlton|four seasons|fairmont|radisson|ramada|wyndham
      best western|premier inn|travelodge|motel one|ibis|novotel|mercure|sofitel|pullman|movenpick|swissotel|kempinski
      rotana|rove|shangri-la|mandarin oriental|citadines|toyoko inn|oyo|le meridien|st. regis|st regis|waldorf astoria
      conrad|w hotel|aloft|courtyard|residence inn|fairfield inn|four points|moxy|embassy suites|homewood suites
      staybridge|kimpton|ihg|accor|raffles|rosewood|peninsula hotel|banyan tree|anantara|dusit|langham|melia|nh hotel
      scandic|steigenberger|meininger|citizenm|yotel|la quinta|days inn|super 8|motel 6|atlantis the palm|burj al arab
      millennium hotel|rixos|voco|boudl|ascott|somerset|apa hotel|dormy inn|hostelworld|gathern|爱彼迎|希尔顿|万豪
      喜来登|威斯汀|凯悦|洲际|皇冠假日|香格里拉|宜必思|诺富特|如家|汉庭|全季|亚朵|华住|锦江之星|格林豪泰|维也纳酒店
      桔子酒店|途家|丽思卡尔顿|华尔道夫|康莱德|瑞吉|艾美|君悦|柏悦|索菲特|铂尔曼|美居|凯宾斯基|温德姆|华美达|福朋|万怡
      欢朋|智选假日|丽枫|希岸|喆啡|城市便捷|尚客优|7天连锁|速8|开元名都|小猪民宿`,
    weak: 'nights|per night|stay|room|suites|入住|住了|两晚|三晚|每晚|房间',
  },
  flights: {
    terms: `
      flight|airfare|air fare|air ticket|plane|airline|airways|boarding pass|baggage|checked bag|extra bag
      excess luggage|extra luggage|luggage fee|seat selection|seat upgrade|business class|economy class|legroom|red-eye
      redeye|overweight bag|overweight luggage|checked luggage|hold luggage|carry-on|cabin bag|priority boarding
      premium economy|airport lounge|lounge access|airport tax|机票|飞机|航班|航空|民航|升舱|选座|托运|行李费|行李额
      行李超重|超重行李|经济舱|商务舱|公务舱|头等舱|燃油附加费|廉航|航司|直飞|值机|机建|行李超|贵宾厅`,
    chains: `
      emirates|etihad|flydubai|air arabia|qatar airways|saudia|flynas|flyadeal|riyadh air|gulf air|oman air|egyptair
      turkish airlines|lufthansa|british airways|air france|klm|iberia|finnair|ryanair|easyjet|wizz air|wizzair|vueling
      aeroflot|delta air lines|united airlines|american airlines|jetblue|air canada|qantas|jetstar|singapore airlines
      scoot|airasia|air asia|vietjet|cathay pacific|cathay|korean air|air india|air china|china eastern|china southern
      kuwait airways|jazeera airways|salamair|royal jordanian|royal air maroc|ethiopian airlines|kenya airways|pegasus
      virgin atlantic|aer lingus|tap air portugal|ita airways|eurowings|transavia|jet2|norwegian air|alaska airlines
      spirit airlines|frontier airlines|westjet|aeromexico|latam|avianca|air new zealand|all nippon airways
      japan airlines|jal|asiana|eva air|thai airways|malaysia airlines|garuda|lion air|cebu pacific|spicejet
      hainan airlines|xiamen air|skyscanner|国航|东航|南航|海航|厦航|川航|深航|中国国际航空|东方航空|南方航空|海南航空
      春秋航空|吉祥航空|国泰航空|阿联酋航空|阿提哈德|卡塔尔航空|沙特航空|卡航|土航|汉莎|航旅纵横|山航|上航|首都航空
      四川航空|厦门航空|深圳航空|长荣航空|华航|港航|新航|亚航|全日空|日航|大韩航空|法航|英航|俄航|埃航|沙航`,
    weak: `
      fly|flew|delta|southwest|indigo|round trip|lounge|ticket to|tickets to|ticket home|return ticket|one way ticket
      one-way ticket|round trip ticket|expedia|trip.com|飞|往返|改签|携程|飞猪|去哪儿|回国`,
  },
};
