import type {CategoryVocabulary} from './types';

export const LEISURE_VOCABULARY: CategoryVocabulary = {
  shopping: {
    terms: `
      shopping|clothes|clothing|apparel|fashion|shirt|t-shirt|tshirt|jeans|trousers|pants|shorts|dress|skirt|suit
      jacket|coat|sweater|hoodie|scarf|hat|gloves|sock|underwear|abaya|thobe|shoe|sneaker|trainers|sandals|slippers
      handbag|backpack|suitcase|purse|belt|sunglasses|jewelry|jewellery|necklace|earrings|bracelet|perfume|cosmetics
      makeup|lipstick|skincare|sunscreen|shampoo|toothpaste|toiletries|razor|umbrella|electronics|laptop|macbook|ipad
      iphone|airpods|kindle|new phone|phone case|headphones|earphones|earbuds|charger|power bank|adapter|camera
      television|furniture|sofa|mattress|pillow|bedding|towel|curtain|lamp|kettle|microwave|fridge|rice cooker
      coffee machine|air fryer|appliance|toy|lego|hardware|department store|duty free|duty-free|boutique|wallet
      smartwatch|apple watch|wristwatch|usb cable|charging cable|hdmi cable|sd card|memory card|hard drive
      screen protector|speaker|headset|console|controller|ps5|drone|gopro|tripod|router|smartphone|frying pan|saucepan
      cookware|cutlery|kitchenware|tableware|mug|thermos|blender|toaster|oven|dishwasher|washing machine|vacuum
      hair dryer|hairdryer|ironing board|heater|humidifier|air purifier|air conditioner|light bulb|extension cord|plug
      padlock|tools|screwdriver|drill|paint|plywood|timber|rug|carpet|duvet|blanket|bed sheet|bedsheet|cushion|wardrobe
      bookshelf|shelf|mirror|hanger|candle|vase|decor|stroller|pram|car seat|crib|doll|puzzle|swimsuit|swimwear|bikini
      necktie|blazer|blouse|cardigan|jumper|vest|polo|leggings|pajamas|pyjamas|lingerie|bra|raincoat|tracksuit
      sportswear|uniform|outfit|hijab|shemagh|kandura|sari|cap|beanie|heels|loafers|flip flops|tote|duffel|briefcase
      ring|pendant|cologne|fragrance|oud|mascara|moisturizer|moisturiser|serum|lotion|face cream|sun cream|face wash
      cleanser|lip balm|nail polish|deodorant|shower gel|body wash|conditioner|soap|toothbrush|floss|comb|tampons
      sanitary pads|tent|sleeping bag|yoga mat|dumbbell|racket|bicycle|helmet|guitar|vape|cigar|tobacco|lighter
      home improvement|bricolage|ferragens|drogaria|drogerie|knife|knives|coffee cup|coffee table|购物|网购|海淘|代购
      逛街|衣服|服装|服饰|外套|大衣|羽绒服|毛衣|卫衣|衬衫|衬衣|t恤|西装|内衣|裤|裙|鞋|袜|帽子|围巾|皮带|包包|背包
      行李箱|手表|首饰|项链|耳环|墨镜|太阳镜|香水|化妆品|护肤|口红|面膜|防晒|洗面奶|洗发水|沐浴露|牙膏|牙刷|剃须刀
      日用品|生活用品|雨伞|数码|电脑|平板|耳机|音箱|相机|手机壳|充电器|充电宝|充电线|数据线|插头|家电|电器|电视|冰箱
      洗衣机|电饭煲|电饭锅|咖啡机|吹风机|家具|家居|沙发|床垫|床单|被子|枕头|毛巾|台灯|水杯|保温杯|玩具|乐高|五金|百货
      免税店|奥特莱斯|买包|个包|钱包|皮包|书包|挎包|手提包|双肩包|箱子|戒指|手链|手镯|吊坠|耳钉|金饰|黄金|珠宝|手环
      睡衣|泳衣|上衣|风衣|雨衣|冲锋衣|夹克|背心|短袖|长袍|童装|女装|男装|运动服|文胸|领带|手套|腰带|丝巾|面霜|眼霜|乳液
      精华|爽肤水|粉底|粉饼|散粉|眼影|眉笔|唇膏|卸妆|彩妆|美妆|护手霜|护发素|肥皂|香皂|洗手液|卫生巾|洗漱|梳子|镜子
      拖把|扫把|衣架|收纳|垃圾桶|脸盆|炒锅|平底锅|高压锅|锅碗|餐具|厨具|碗筷|筷子|菜刀|砧板|水壶|杯子|茶具|空调|风扇
      取暖器|加湿器|净化器|吸尘器|扫地机|微波炉|烤箱|电磁炉|空气炸锅|热水器|饮水机|榨汁机|豆浆机|熨斗|灯泡|插座|插排
      转换器|电池|路由器|内存卡|移动硬盘|贴膜|钢化膜|手机膜|游戏机|手柄|无人机|镜头|投影仪|音响|桌子|椅子|柜子|衣柜
      书架|窗帘|地毯|毯子|被套|四件套|蚊帐|香薰|蜡烛|绿植|婴儿车|安全座椅|奶瓶|积木|盲盒|手办|娃娃|帐篷|睡袋|瑜伽垫
      球拍|头盔|吉他|香烟|买烟|包烟|条烟|电子烟|打火机|工具|建材|免税|旅行箱|拉杆箱|咖啡杯|茶杯|茶壶`,
    chains: `
      amazon|amzn|ebay|etsy|aliexpress|temu|shein|best buy|home depot|lowe's|macy's|nordstrom|tj maxx|dollar tree
      apple store|ikea|zara|h&m|uniqlo|muji|primark|nike|adidas|lululemon|decathlon|sephora|john lewis|marks & spencer
      argos|currys|asos|zalando|harrods|mediamarkt|media markt|fnac|worten|leroy merlin|galeries lafayette
      el corte inglés|rossmann|louis vuitton|gucci|chanel|noon.com|namshi|jarir|sharaf dg|centrepoint|home centre|saco
      dragon mart|flipkart|myntra|shopee|lazada|tokopedia|coupang|rakuten|daiso|don quijote|bic camera|miniso|watsons
      mr diy|mr. d.i.y|taobao|tmall|jd.com|old navy|banana republic|levi's|ralph lauren|tommy hilfiger|calvin klein
      massimo dutti|bershka|pull&bear|stradivarius|c&a|victoria's secret|bath & body works|the body shop|ulta|kohl's
      jcpenney|marshalls|ross dress for less|bloomingdale's|saks|dollar general|five below|foot locker|jd sports
      sports direct|skechers|new balance|puma|under armour|north face|crocs|rei|wayfair|newegg|gamestop|ace hardware
      canadian tire|bunnings|kmart|jb hi-fi|harvey norman|selfridges|tk maxx|poundland|superdrug|b&q|screwfix|obi
      bauhaus|hornbach|darty|printemps|pandora|swarovski|tiffany|cartier|rolex|dior|prada|hermès|burberry|michael kors
      ounass|6thstreet|max fashion|brands for less|virgin megastore|emax|extra stores|home box|mothercare|toys r us
      dubai duty free|king power|lotte duty free|takashimaya|isetan|yodobashi|nitori|olive young|parkson|padini
      trendyol|jumia|mercado libre|croma|nykaa|淘宝|天猫|京东|拼多多|唯品会|苏宁|闲鱼|得物|抖音商城|抖音电商|亚马逊
      宜家|优衣库|无印良品|名创优品|屈臣氏|丝芙兰|迪卡侬|耐克|阿迪达斯|李宁|安踏|海澜之家|泡泡玛特|小米之家|老佛爷|国美
      当当|小红书|快手小店|网易严选|考拉海购|日上|中免|万宁|莎莎|银泰|王府井百货|波司登|太平鸟|森马|特步|鸿星尔克|斐乐
      周大福|老凤祥|周生生|香奈儿|迪奥|爱马仕|古驰|兰蔻|雅诗兰黛|欧莱雅|戴森|大疆|红星美凯龙`,
    weak: `
      mall|mall of the emirates|outlet|store|shop|retail|target|noon|apple|samsung|huawei|xiaomi|phone|tablet|tv|watch
      bag|luggage|cable|battery|batteries|glasses|cigarettes|tie|fan|iron|pan|pot|chair|table|bed|gold|gap|cream|plant
      商场|商城|商店|旗舰店|手机|眼镜|华为|小米|龙城|买东西|锅|烟`,
  },
  entertainment: {
    terms: `
      cinema|movie|film|imax|theatre|theater|musical|opera|ballet|concert|gig|festival|comedy|museum|gallery|exhibition
      zoo|aquarium|theme park|water park|waterpark|amusement park|safari|sightseeing|tour|cruise|admission|entrance fee
      entry fee|entry ticket|observation deck|karaoke|ktv|nightclub|clubbing|bowling|billiards|arcade|escape room
      video game|gaming|football|soccer|basketball|baseball|tennis|padel|badminton|golf|ski|skiing|ski pass|skating
      karting|diving|snorkeling|surfing|swimming|gym|fitness|yoga|pilates|spa|massage|sauna|shisha|entertainment
      boat trip|boat ride|boat tour|yacht|dhow|gondola|kayak|kayaking|rafting|jet ski|parasailing|paragliding|skydiving
      skydive|bungee|zipline|hot air balloon|balloon ride|camel ride|horse riding|quad bike|dune bashing|day trip
      excursion|tour guide|hiking|climbing|camping|fishing|scuba|snowboarding|ice rink|trampoline|paintball|laser tag
      mini golf|snooker|pool table|darts|board game|casino|lottery|bingo|circus|cabaret|broadway|stand-up|planetarium
      botanical garden|national park|ferris wheel|playground|soft play|beach club|pool pass|stadium|grand prix
      formula 1|f1|nba|cricket|rugby|hockey|boxing|squash|volleyball|crossfit|zumba|personal trainer|marathon|hammam
      onsen|hot spring|facial|hookah|streaming|audiobook|magazine|novel|comic|vinyl|in-app purchase|电影|影院|影城
      演唱会|音乐会|音乐节|音乐剧|话剧|歌剧|脱口秀|演出|展览|看展|博物馆|美术馆|动物园|水族馆|海洋馆|游乐园|游乐场|乐园
      景点|景区|门票|观光|一日游|冲沙|跳伞|热气球|游船|唱歌|唱k|酒吧|蹦迪|剧本杀|密室|桌游|麻将|网吧|游戏|台球|保龄球
      羽毛球|网球|足球|篮球|高尔夫|球赛|球票|打球|滑雪|潜水|游泳|健身|瑜伽|按摩|足疗|温泉|水烟|视频会员|娱乐|看球|看剧
      看戏|看秀|钓鱼|露营|野餐|爬山|登山|徒步|攀岩|漂流|冲浪|浮潜|出海|游艇|邮轮|游轮|划船|骑马|骑骆驼|蹦极|滑翔伞|滑冰
      溜冰|滑沙|卡丁车|射箭|蹦床|乒乓球|排球|踢球|拳击|马拉松|私教|普拉提|跳舞|洗浴|足浴|泡澡|搓澡|汗蒸|桑拿|推拿|采耳
      相声|京剧|马戏|表演|剧场|剧院|展馆|科技馆|植物园|古镇|故宫|长城|卢浮宫|金字塔|缆车|摩天轮|观景台|导游|讲解|跟团
      团费|夜店|清吧|棋牌|网咖|电竞|电玩|抓娃娃|点卡|点券|氪金|打赏|彩票|小说|漫画|杂志`,
    chains: `
      netflix|spotify|disney+|disneyland|disney|hulu|hbo|youtube|apple music|prime video|shahid|osn|anghami|playstation
      xbox|nintendo|ticketmaster|bookmyshow|klook|amc|odeon|cineworld|vox cinemas|vox|muvi|pvr|universal studios
      legoland|ferrari world|global village|louvre|fitness first|fitness time|audible|apple tv|paramount+|peacock
      crunchyroll|twitch|deezer|tidal|dazn|bein|starzplay|epic games|roblox|fortnite|pubg|stubhub|eventbrite|fandango
      regal cinemas|cinemark|reel cinemas|novo cinemas|cgv|getyourguide|viator|kkday|webook|platinumlist|six flags
      seaworld|madame tussauds|london eye|eiffel tower|colosseum|ski dubai|wild wadi|aquaventure|img worlds
      riyadh season|topgolf|planet fitness|anytime fitness|puregym|gymnation|equinox|classpass|peloton|爱奇艺|腾讯视频
      优酷|芒果tv|哔哩哔哩|b站|网易云音乐|网易云|qq音乐|猫眼|淘票票|大麦|万达影城|迪士尼|环球影城|欢乐谷|王者荣耀|原神
      奈飞|网飞|喜马拉雅|酷狗|酷我|微信读书|和平精英|英雄联盟|长隆|方特|海昌|德云社|开心麻花|乐刻|超级猩猩`,
    weak: `
      ticket|game|show|match|club|park|steam|music|subscription|burj khalifa|castle|palace|temple|app|day pass|会员|玩
      旅游|哈利法塔|公园|团建`,
  },
  gifts: {
    decisive: `
      gift|birthday present|christmas present|wedding present|present for|presents|for the host|as a present|礼物|礼品
      送礼|伴手礼|手信|见面礼|贺礼|寿礼|谢礼`,
    terms: `
      souvenir|flowers|bouquet|florist|donation|donated|charity|zakat|eidiya|red packet|red envelope|hongbao|roses
      tulips|postcard|fridge magnet|keychain|keyring|greeting card|birthday card|christmas card|wrapping paper|hamper
      sadaqah|tithe|eidi|baby shower|红包|份子|随礼|礼金|礼盒|压岁钱|人情|纪念品|特产|鲜花|买花|束花|花店|捐款|孝敬
      冰箱贴|明信片|钥匙扣|贺卡|玫瑰|康乃馨|花束|果篮|月饼|喜糖|彩礼|满月酒|捐赠|捐助|善款|香火钱`,
    weak: 'present|birthday|wedding|anniversary|送给|送客户|送朋友|生日|结婚|送领导|送同事|送人',
  },
};
