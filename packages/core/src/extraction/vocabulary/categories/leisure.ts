import type {CategoryVocabulary} from './types';

export const LEISURE_VOCABULARY: CategoryVocabulary = {
  shopping: {
    terms: `
      shopping|clothes|clothing|apparel|fashion|shirt|t-shirt|tshirt|jeans|trousers|pants|shorts|dress|skirt|suit
      jacket|coat|sweater|hoodie|scarf|hat|gloves|sock|underwear|abaya|thobe|shoe|sneaker|trainers|sandals|slippers
      handbag|backpack|suitcase|purse|belt|sunglasses|jewelry|jewellery|necklace|earrings|bracelet|perfume
      cosmetics|makeup|lipstick|skincare|sunscreen|shampoo|toothpaste|toiletries|razor|umbrella|electronics|laptop
      macbook|ipad|iphone|airpods|kindle|new phone|phone case|headphones|earphones|earbuds|charger|power bank
      adapter|camera|television|furniture|sofa|mattress|pillow|bedding|towel|curtain|lamp|kettle|microwave|fridge
      rice cooker|coffee machine|air fryer|appliance|toy|lego|hardware|department store|duty free|duty-free
      boutique|购物|网购|海淘|代购|逛街|衣服|服装|服饰|外套|大衣|羽绒服|毛衣|卫衣|衬衫|衬衣|t恤|西装|内衣|裤|裙|鞋
      袜|帽子|围巾|皮带|包包|背包|行李箱|手表|首饰|项链|耳环|墨镜|太阳镜|香水|化妆品|护肤|口红|面膜|防晒|洗面奶
      洗发水|沐浴露|牙膏|牙刷|剃须刀|日用品|生活用品|雨伞|数码|电脑|平板|耳机|音箱|相机|手机壳|充电器|充电宝|充电线
      数据线|插头|家电|电器|电视|冰箱|洗衣机|电饭煲|电饭锅|咖啡机|吹风机|家具|家居|沙发|床垫|床单|被子|枕头|毛巾
      台灯|水杯|保温杯|玩具|乐高|五金|百货|免税店|奥特莱斯`,
    chains: `
      amazon|amzn|ebay|etsy|aliexpress|temu|shein|best buy|home depot|lowe's|macy's|nordstrom|tj maxx|dollar tree
      apple store|ikea|zara|h&m|uniqlo|muji|primark|nike|adidas|lululemon|decathlon|sephora|john lewis
      marks & spencer|argos|currys|asos|zalando|harrods|mediamarkt|media markt|fnac|worten|leroy merlin
      galeries lafayette|el corte inglés|rossmann|louis vuitton|gucci|chanel|noon.com|namshi|jarir|sharaf dg
      centrepoint|home centre|saco|dragon mart|flipkart|myntra|shopee|lazada|tokopedia|coupang|rakuten|daiso
      don quijote|bic camera|miniso|watsons|mr diy|mr. d.i.y|taobao|tmall|jd.com|淘宝|天猫|京东|拼多多|唯品会|苏宁
      闲鱼|得物|抖音商城|抖音电商|亚马逊|宜家|优衣库|无印良品|名创优品|屈臣氏|丝芙兰|迪卡侬|耐克|阿迪达斯|李宁|安踏
      海澜之家|泡泡玛特|小米之家|老佛爷`,
    weak: `
      mall|mall of the emirates|outlet|store|shop|retail|target|noon|apple|samsung|huawei|xiaomi|phone|tablet|tv
      watch|bag|luggage|cable|battery|batteries|glasses|cigarettes|商场|商城|商店|旗舰店|手机|眼镜|华为|小米|龙城
      买东西|锅|烟`,
  },
  entertainment: {
    terms: `
      cinema|movie|film|imax|theatre|theater|musical|opera|ballet|concert|gig|festival|comedy|museum|gallery
      exhibition|zoo|aquarium|theme park|water park|waterpark|amusement park|safari|sightseeing|tour|cruise
      admission|entrance fee|entry fee|entry ticket|observation deck|karaoke|ktv|nightclub|clubbing|bowling
      billiards|arcade|escape room|video game|gaming|football|soccer|basketball|baseball|tennis|padel|badminton
      golf|ski|skiing|ski pass|skating|karting|diving|snorkeling|surfing|swimming|gym|fitness|yoga|pilates|spa
      massage|sauna|shisha|entertainment|电影|影院|影城|演唱会|音乐会|音乐节|音乐剧|话剧|歌剧|脱口秀|演出|展览|看展
      博物馆|美术馆|动物园|水族馆|海洋馆|游乐园|游乐场|乐园|景点|景区|门票|观光|一日游|冲沙|跳伞|热气球|游船|唱歌
      唱k|酒吧|蹦迪|剧本杀|密室|桌游|麻将|网吧|游戏|台球|保龄球|羽毛球|网球|足球|篮球|高尔夫|球赛|球票|打球|滑雪
      潜水|游泳|健身|瑜伽|按摩|足疗|温泉|水烟|视频会员|娱乐`,
    chains: `
      netflix|spotify|disney+|disneyland|disney|hulu|hbo|youtube|apple music|prime video|shahid|osn|anghami
      playstation|xbox|nintendo|ticketmaster|bookmyshow|klook|amc|odeon|cineworld|vox cinemas|vox|muvi|pvr
      universal studios|legoland|ferrari world|global village|louvre|fitness first|fitness time|爱奇艺|腾讯视频
      优酷|芒果tv|哔哩哔哩|b站|网易云音乐|网易云|qq音乐|猫眼|淘票票|大麦|万达影城|迪士尼|环球影城|欢乐谷|王者荣耀
      原神|奈飞|网飞`,
    weak: 'ticket|game|show|match|club|park|steam|music|subscription|burj khalifa|会员|玩|旅游|哈利法塔',
  },
  gifts: {
    decisive: `
      gift|birthday present|christmas present|wedding present|present for|presents|礼物|礼品|送礼|伴手礼|手信`,
    terms: `
      souvenir|flowers|bouquet|florist|donation|donated|charity|zakat|eidiya|red packet|red envelope|hongbao|红包
      份子|随礼|礼金|礼盒|压岁钱|人情|纪念品|特产|鲜花|买花|束花|花店|捐款|孝敬`,
    weak: 'present|birthday|wedding|anniversary|送给|送客户|送朋友|生日|结婚',
  },
};
