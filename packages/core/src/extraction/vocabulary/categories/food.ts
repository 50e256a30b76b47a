import type {CategoryVocabulary} from './types';

export const FOOD_VOCABULARY: CategoryVocabulary = {
  food: {
    terms: `
      breakfast|brekkie|brunch|lunch|dinner|supper|meal|snack|dessert|takeaway|takeout|take-out|buffet|iftar|suhoor
      banquet|catering|room service|food delivery|street food|fast food|food court|food truck|dining|dine in
      eating out|restaurant|restoran|restaurante|ristorante|trattoria|osteria|pizzeria|taqueria|brasserie|bistro
      bistrot|cafe|caffe|cafeteria|canteen|diner|eatery|deli|grill|steakhouse|tavern|taverna|gasthaus
      brauhaus|izakaya|kopitiam|hawker|warung|rumah makan|dhaba|bakery|bakeries|boulangerie|patisserie|pastelaria
      padaria|churrasqueira|cervejaria|bäckerei|confectionery|pub|coffee|latte|cappuccino|espresso|americano|mocha
      macchiato|flat white|cold brew|frappuccino|matcha|tea|chai|karak|boba|bubble tea|kopi|teh|juice|smoothie
      milkshake|lemonade|soda|coke|cola|pepsi|beer|pint|cocktail|drinks|pizza|burger|cheeseburger|hamburger|fries
      sandwich|panini|bagel|croissant|pastry|pastries|donut|doughnut|muffin|bun|cake|cookie|waffle|pancake|crepe
      pretzel|pie|toast|ice cream|gelato|salad|soup|steak|ribs|wings|fried chicken|chicken rice|hot dog|hotdog|bbq
      barbecue|fish and chips|seafood|pasta|spaghetti|risotto|paella|tapas|schnitzel|bratwurst|currywurst|fondue
      taco|burrito|nachos|quesadilla|sushi|sashimi|ramen|udon|soba|bento|tempura|yakitori|poke|noodle|dumpling
      dim sum|hotpot|hot pot|fried rice|congee|pho|banh mi|pad thai|tom yum|laksa|satay|nasi|mee|goreng|roti|curry
      biryani|dosa|thali|naan|samosa|bibimbap|shawarma|kebab|doner|falafel|hummus|kabsa|mandi|manakish|kunafa
      broast|gyros|omelette|早餐|早饭|早点|早茶|午餐|午饭|中饭|中餐|晚餐|晚饭|晚宴|夜宵|宵夜|吃饭|饭钱|餐费|餐饮
      用餐|就餐|点餐|堂食|聚餐|工作餐|快餐|简餐|西餐|自助餐|团餐|伙食|请客|宴请|招待|饭局|外卖|食堂|餐厅|餐馆|饭馆
      菜馆|面馆|酒楼|酒家|茶楼|茶馆|下馆子|大排档|小吃|美食|下午茶|咖啡|拿铁|美式|奶茶|果茶|柠檬茶|茶饮|果汁|饮料
      饮品|可乐|啤酒|喝酒|甜品|甜点|蛋糕|蛋挞|烘焙|面包店|冰淇淋|冰激凌|雪糕|火锅|烧烤|烤肉|烤串|烤鱼|烤鸭|烤鸡
      烤羊|撸串|串串|羊肉串|麻辣烫|香锅|冒菜|小龙虾|酸菜鱼|川菜|湘菜|粤菜|东北菜|炒菜|小炒|日料|韩餐|料理|寿司|拉面
      牛肉面|刀削面|炸酱面|热干面|拌面|炒面|汤面|小面|凉面|米线|米粉|河粉|肠粉|炒粉|螺蛳粉|酸辣粉|凉皮|饺子|水饺
      馄饨|云吞|包子|小笼包|生煎|锅贴|馒头|油条|豆浆|煎饼|烧饼|卷饼|肉夹馍|盖饭|盖浇饭|炒饭|拌饭|盒饭|手抓饭|鸡饭
      煲仔饭|猪脚饭|卤肉饭|黄焖鸡|便当|卤味|鸭脖|烧腊|点心|汉堡|披萨|比萨|炸鸡|薯条|三明治|沙拉|牛排|意面|咖喱
      沙威玛|轻食|粥|飲茶|居酒屋|定食|ラーメン|レストラン
      カフェ|مطعم|مطاعم|مقهى|كافيه`,
    chains: `
      starbucks|mcdonald's|mcdonalds|mcdonald|mcd|maccas|kfc|burger king|wendy's|wendys|taco bell|chipotle
      pizza hut|domino's|dominos|papa johns|papa john's|popeyes|chick-fil-a|five guys|shake shack|in-n-out|dunkin
      krispy kreme|tim hortons|panera|panda express|sweetgreen|ihop|denny's|applebee's|chili's|olive garden
      cheesecake factory|tgi fridays|hardee's|hardees|baskin robbins|peet's|blue bottle|doordash|grubhub|uber eats
      ubereats|deliveroo|just eat|wolt|glovo|lieferando|costa coffee|costa|pret a manger|pret|caffe nero|greggs
      nando's|nandos|wagamama|pizza express|wetherspoon|itsu|vapiano|nordsee|talabat|hungerstation|hunger station
      jahez|mrsool|keeta|toyou|careem food|noon food|al baik|albaik|kudu|herfy|al tazaj|shawarmer|al romansiah
      maestro pizza|barn's|dr cafe|half million|caribou coffee|arabica|zaatar w zeit|swiggy|zomato|haldiram's
      chaayos|cafe coffee day|grabfood|grab food|gofood|foodpanda|jollibee|ya kun|toast box|old town white coffee
      secret recipe|din tai fung|ichiran|yoshinoya|sukiya|mos burger|sushiro|saizeriya|haidilao|luckin coffee
      luckin|heytea|chagee|mixue|gong cha|manner coffee|星巴克|麦当劳|肯德基|必胜客|汉堡王|德克士|华莱士
      塔斯汀|赛百味|达美乐|萨莉亚|吉野家|真功夫|老乡鸡|乡村基|永和大王|海底捞|呷哺呷哺|巴奴|西贝|外婆家|太二|全聚德
      鼎泰丰|杨国福|张亮麻辣烫|沙县小吃|兰州拉面|和府捞面|味千拉面|一兰|袁记云饺|南城香|周黑鸭|绝味|瑞幸咖啡|瑞幸
      库迪咖啡|库迪|喜茶|奈雪的茶|奈雪|蜜雪冰城|茶百道|古茗|霸王茶姬|茶颜悦色|沪上阿姨|书亦烧仙草|一点点|好利来
      鲍师傅|美团外卖|饿了么|淘宝闪购|البيك`,
    weak: `
      food|eat|ate|drink|bar|kitchen|wrap|bowl|wine|tip|gratuity|meituan|吃|喝|饭|餐|面|粉|茶|汤|饼|饭店|海鲜|夜市
      美团|大众点评|沙县|小费`,
  },
  groceries: {
    terms: `
      grocery|groceries|grocer|grocery shopping|food shopping|food shop|weekly shop|supermarket|hypermarket
      minimart|mini mart|mini market|minimarket|convenience store|corner shop|farmers market|wet market|baqala
      bakala|supermercado|hipermercado|minimercado|supermarché|supermarkt|supermercato|pasaraya|pasar raya
      pasar mini|cash & carry|butcher|talho|frutaria|greengrocer|vegetable|veggies|veg|fruit|milk|egg|bread|butter
      cheese|yogurt|yoghurt|laban|flour|sugar|cereal|cooking oil|olive oil|meat|banana|apples|oranges|grapes
      mangoes|strawberries|watermelon|tomato|potato|onion|bottled water|bottle of water|water bottles
      drinking water|mineral water|toilet paper|tissue|detergent|dish soap|买菜|菜场|菜市场|农贸市场|超市|中超
      便利店|小卖部|杂货|生鲜|食材|蔬菜|青菜|白菜|土豆|西红柿|豆腐|水果|西瓜|香蕉|葡萄|草莓|橙子|橘子|芒果|榴莲
      车厘子|椰枣|牛奶|酸奶|鸡蛋|大米|面粉|粮油|食用油|调料|调味|酱油|老干妈|猪肉|牛肉|羊肉|鸡肉|排骨|买肉|买米
      零食|坚果|方便面|泡面|挂面|速冻|火锅底料|买水|矿泉水|桶装水|纯净水|饮用水|瓶水|纸巾|卫生纸|洗衣液|洗洁精|囤货
      スーパー|بقالة|تموينات|أسواق|سوبرماركت`,
    chains: `
      walmart|wal-mart|costco|sam's club|sams club|kroger|safeway|whole foods|trader joe's|trader joes|publix
      albertsons|wegmans|h-e-b|h mart|99 ranch|winco|loblaws|7-eleven|7 eleven|7-11|circle k|tesco|sainsbury's
      sainsburys|sainsbury|asda|morrisons|waitrose|ocado|aldi|lidl|rewe|edeka|kaufland|billa|carrefour|auchan
      leclerc|intermarché|monoprix|franprix|mercadona|continente|pingo doce|minipreço
      esselunga|conad|albert heijn|migros|spar|woolworths|coles|lulu hypermarket|lulu|panda retail|hyperpanda|panda
      tamimi markets|tamimi|danube|al othaim|othaim|bindawood|bin dawood|nesto|spinneys|choithrams|union coop
      al maya|al meera|west zone|instashop|bigbasket|blinkit|zepto|instamart|dmart|reliance fresh|fairprice|ntuc
      cold storage|sheng siong|99 speed mart|speedmart|jaya grocer|mydin|aeon|big c|lotus's|indomaret|alfamart
      familymart|family mart|lawson|emart|gs25|parknshop|wellcome|沃尔玛|家乐福|山姆会员店|山姆|开市客|麦德龙
      奥乐齐|盒马鲜生|盒马|永辉超市|永辉|华润万家|大润发|物美|联华|胖东来|永旺|叮咚买菜|朴朴|小象超市|美团买菜
      美团优选|多多买菜|钱大妈|百果园|罗森|便利蜂|美宜佳|全家便利店|百佳|惠康|全聯|温超|بنده|العثيم|الدانوب|كارفور`,
    weak: 'market|mart|coop|co-op|water|rice|chicken|beef|fish|chocolate|produce|菜|肉|水|米|鱼|虾|面包|苹果|食品|全家',
  },
};
