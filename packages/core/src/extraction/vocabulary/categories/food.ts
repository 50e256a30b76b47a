import type {CategoryVocabulary} from './types';

export const FOOD_VOCABULARY: CategoryVocabulary = {
  food: {
    terms: `
      breakfast|brekkie|brunch|lunch|dinner|supper|meal|snack|dessert|takeaway|takeout|take-out|buffet|iftar|suhoor
      banquet|catering|room service|food delivery|street food|fast food|food court|food truck|dining|dine in|eating out
      restaurant|restoran|restaurante|ristorante|trattoria|osteria|pizzeria|taqueria|brasserie|bistro|bistrot|cafe
      caffe|cafeteria|canteen|diner|eatery|deli|grill|steakhouse|tavern|taverna|gasthaus|brauhaus|izakaya|kopitiam
      hawker|warung|rumah makan|dhaba|bakery|bakeries|boulangerie|patisserie|pastelaria|padaria|churrasqueira
      cervejaria|bäckerei|confectionery|pub|coffee|latte|cappuccino|espresso|americano|mocha|macchiato|flat white
      cold brew|frappuccino|matcha|tea|chai|karak|boba|bubble tea|kopi|teh|juice|smoothie|milkshake|lemonade|soda|coke
      cola|pepsi|beer|pint|cocktail|drinks|pizza|burger|cheeseburger|hamburger|fries|sandwich|panini|bagel|croissant
      pastry|pastries|donut|doughnut|muffin|bun|cake|cookie|waffle|pancake|crepe|pretzel|pie|toast|ice cream|gelato
      salad|soup|steak|ribs|wings|fried chicken|chicken rice|hot dog|hotdog|bbq|barbecue|fish and chips|seafood|pasta
      spaghetti|risotto|paella|tapas|schnitzel|bratwurst|currywurst|fondue|taco|burrito|nachos|quesadilla|sushi|sashimi
      ramen|udon|soba|bento|tempura|yakitori|poke|noodle|dumpling|dim sum|hotpot|hot pot|fried rice|congee|pho|banh mi
      pad thai|tom yum|laksa|satay|nasi|mee|goreng|roti|curry|biryani|dosa|thali|naan|samosa|bibimbap|shawarma|kebab
      doner|falafel|hummus|kabsa|mandi|manakish|kunafa|broast|gyros|omelette|a bite|bite to eat|quick bite|happy hour
      minibar|mini bar|afternoon tea|high tea|picnic|appetizer|starter|entree|platter|combo|set menu|tasting menu
      drive thru|drive-thru|drive-in|cuisine|cantina|bodega|creperie|gelateria|konditorei|imbiss|biergarten|lokanta
      lokantası|marisqueira|tasca|snack bar|smokehouse|roadhouse|chophouse|brewery|taproom|roastery|teahouse|tea house
      coffeehouse|kedai kopi|kedai makan|mamak|f&b|sausage roll|spring roll|egg roll|lobster roll|cinnamon roll|oysters
      lobster|crab|calamari|mussels|lamb chop|pork chop|roast|brisket|pulled pork|meatball|nugget|tenders
      grilled chicken|grilled fish|butter chicken|tandoori|tikka|masala|paneer|paratha|idli|vada pav|chaat|lassi|momo
      pilaf|plov|tagine|couscous|mezze|meze|tabbouleh|fattoush|shakshuka|mutabbaq|madhbi|machboos|koshari|luqaimat
      baklava|lahmacun|pide|simit|souvlaki|moussaka|goulash|pierogi|borscht|poutine|mac and cheese|lasagna|lasagne
      carbonara|ravioli|gnocchi|tiramisu|cheesecake|cupcake|brownie|macaron|eclair|tart|scone|churro|pudding|sundae
      popsicle|frozen yogurt|froyo|acai|popcorn|hot chocolate|iced tea|milk tea|cortado|frappe|slushie|kombucha
      coconut water|energy drink|red bull|soft drink|mojito|margarita|martini|spritz|sangria|sake|soju|lager|cider
      glass of wine|enchilada|fajita|empanada|ceviche|arepa|chowder|stew|porridge|oatmeal|quiche|baguette|sub sandwich
      club sandwich|skewer|teriyaki|tonkatsu|katsu|gyoza|takoyaki|okonomiyaki|onigiri|donburi|omakase|yakiniku
      shabu shabu|teppanyaki|bulgogi|kimbap|tteokbokki|wonton|bao|chow mein|lo mein|peking duck|char siu|bak kut teh
      rendang|bakso|sticky rice|jollof|nyama choma|big mac|whopper|happy meal|chicken wrap|早餐|早饭|早点|早茶|午餐
      午饭|中饭|中餐|晚餐|晚饭|晚宴|夜宵|宵夜|吃饭|饭钱|餐费|餐饮|用餐|就餐|点餐|堂食|聚餐|工作餐|快餐|简餐|西餐|自助餐
      团餐|伙食|请客|宴请|招待|饭局|外卖|食堂|餐厅|餐馆|饭馆|菜馆|面馆|酒楼|酒家|茶楼|茶馆|下馆子|大排档|小吃|美食
      下午茶|咖啡|拿铁|美式|奶茶|果茶|柠檬茶|茶饮|果汁|饮料|饮品|可乐|啤酒|喝酒|甜品|甜点|蛋糕|蛋挞|烘焙|面包店|冰淇淋
      冰激凌|雪糕|火锅|烧烤|烤肉|烤串|烤鱼|烤鸭|烤鸡|烤羊|撸串|串串|羊肉串|麻辣烫|香锅|冒菜|小龙虾|酸菜鱼|川菜|湘菜
      粤菜|东北菜|炒菜|小炒|日料|韩餐|料理|寿司|拉面|牛肉面|刀削面|炸酱面|热干面|拌面|炒面|汤面|小面|凉面|米线|米粉
      河粉|肠粉|炒粉|螺蛳粉|酸辣粉|凉皮|饺子|水饺|馄饨|云吞|包子|小笼包|生煎|锅贴|馒头|油条|豆浆|煎饼|烧饼|卷饼|肉夹馍
      盖饭|盖浇饭|炒饭|拌饭|盒饭|手抓饭|鸡饭|煲仔饭|猪脚饭|卤肉饭|黄焖鸡|便当|卤味|鸭脖|烧腊|点心|汉堡|披萨|比萨|炸鸡
      薯条|三明治|沙拉|牛排|意面|咖喱|沙威玛|轻食|粥|飲茶|居酒屋|定食|ラーメン|レストラン|カフェ|糖葫芦|烤红薯|烤地瓜
      臭豆腐|大盘鸡|泡馍|胡辣汤|关东煮|小丸子|丸子|椰子鸡|杨枝甘露|叉烧|烧鹅|烧鸭|烧鸡|白切鸡|口水鸡|辣子鸡|炒鸡|鸡排
      鸡翅|鸡腿饭|鸡公煲|宫保鸡丁|红烧肉|回锅肉|锅包肉|水煮鱼|毛血旺|麻婆豆腐|豆腐脑|豆花|涮羊肉|涮肉|羊蝎子|羊排|羊汤
      羊肉汤|牛肉汤|牛杂|羊杂|卤煮|鸭血粉丝|烤冷面|冷面|烩面|臊子面|担担面|油泼面|油泼|米皮|米饭|抓饭|焗饭|咖喱饭|饭团
      烤包子|馕|烧卖|烧麦|虾饺|春卷|粽子|汤圆|年糕|馅饼|葱油饼|鸡蛋灌饼|茶叶蛋|炸串|铁板烧|生蚝|大闸蟹|刺身|天妇罗|乌冬
      鳗鱼饭|冬阴功|泰餐|法餐|意餐|日餐|阿餐|中国菜|家常菜|本帮菜|鲁菜|徽菜|闽菜|云南菜|新疆菜|潮汕菜|泰国菜|越南菜
      印度菜|韩国菜|日本菜|法国菜|意大利菜|土耳其菜|黎巴嫩菜|阿拉伯菜|墨西哥菜|娘惹菜|私房菜|农家菜|凉菜|点菜|农家乐
      茶餐厅|冰室|食府|食肆|食阁|饭庄|小馆|酒馆|路边摊|年夜饭|员工餐|正餐|加餐|订餐|送餐|餐补|饭卡|餐卡|饭费|请吃|吃的
      吃喝|应酬|庆功宴|糖水|双皮奶|冰粉|刨冰|冰棍|甜筒|圣代|奶昔|奶盖|泡芙|可颂|贝果|甜甜圈|华夫饼|曲奇|糕点|爆米花
      热狗|卡布奇诺|摩卡|冷萃|生椰|柠檬水|椰子水|凉茶|酸梅汤|汽水|雪碧|红牛|鸡尾酒|精酿|扎啤|水果捞
      مطعم|مطاعم|مقهى|كافيه`,
    chains: `
      starbucks|mcdonald's|mcdonalds|mcdonald|mcd|maccas|kfc|burger king|wendy's|wendys|taco bell|chipotle|pizza hut
      domino's|dominos|papa johns|papa john's|popeyes|chick-fil-a|five guys|shake shack|in-n-out|dunkin|krispy kreme
      tim hortons|panera|panda express|sweetgreen|ihop|denny's|applebee's|chili's|olive garden|cheesecake factory
      tgi fridays|hardee's|hardees|baskin robbins|peet's|blue bottle|doordash|grubhub|uber eats|ubereats|deliveroo
      just eat|wolt|glovo|lieferando|costa coffee|costa|pret a manger|pret|caffe nero|greggs|nando's|nandos|wagamama
      pizza express|wetherspoon|itsu|vapiano|nordsee|talabat|hungerstation|hunger station|jahez|mrsool|keeta|toyou
      careem food|noon food|al baik|albaik|kudu|herfy|al tazaj|shawarmer|al romansiah|maestro pizza|barn's|dr cafe
      half million|caribou coffee|arabica|zaatar w zeit|swiggy|zomato|haldiram's|chaayos|cafe coffee day|grabfood
      grab food|gofood|foodpanda|jollibee|ya kun|toast box|old town white coffee|secret recipe|din tai fung|ichiran
      yoshinoya|sukiya|mos burger|sushiro|saizeriya|haidilao|luckin coffee|luckin|heytea|chagee|mixue|gong cha
      manner coffee|texas roadhouse|outback|red lobster|buffalo wild wings|wingstop|raising cane's|jack in the box
      carl's jr|arby's|dairy queen|whataburger|jersey mike's|jimmy john's|little caesars|waffle house|cracker barrel
      p.f. chang's|auntie anne's|cinnabon|jamba|dutch bros|coffee bean|gloria jean's|joe & the juice|le pain quotidien
      ladurée|brioche dorée|hippopotamus|telepizza|100 montaditos|autogrill|yo! sushi|gail's|operation falafel
      al safadi|ravi restaurant|filli|mama noura|hamburgini|dose cafe|jco|j.co|breadtalk|paris baguette|tous les jours
      chatime|tealive|papparich|marrybrown|kopi kenangan|highlands coffee|cafe amazon|doutor|matsuya|coco ichibanya
      marugame|ippudo|lotteria|bonchon|cafe de coral|星巴克|麦当劳|肯德基|必胜客|汉堡王|德克士|华莱士|塔斯汀|赛百味
      达美乐|萨莉亚|吉野家|真功夫|老乡鸡|乡村基|永和大王|海底捞|呷哺呷哺|巴奴|西贝|外婆家|太二|全聚德|鼎泰丰|杨国福
      张亮麻辣烫|沙县小吃|兰州拉面|和府捞面|味千拉面|一兰|袁记云饺|南城香|周黑鸭|绝味|瑞幸咖啡|瑞幸|库迪咖啡|库迪|喜茶
      奈雪的茶|奈雪|蜜雪冰城|茶百道|古茗|霸王茶姬|茶颜悦色|沪上阿姨|书亦烧仙草|一点点|好利来|鲍师傅|美团外卖|饿了么
      淘宝闪购|coco都可|大家乐|大快活|翠华|美心|小肥羊|小龙坎|凑凑|九毛九|费大厨|探鱼|绿茶餐厅|南京大牌档|眉州东坡|大董
      点都德|陶陶居|广州酒家|大米先生|米村拌饭|喜家德|李先生|陈香贵|马记永|遇见小面|庆丰包子|巴比馒头|正新鸡排
      紫燕百味鸡|木屋烧烤|棒约翰|尊宝比萨|哈根达斯|幸运咖|挪瓦|皮爷|益禾堂|甜啦啦|乐乐茶|茉莉奶白|爷爷不泡茶|85度c
      巴黎贝甜|面包新语|味多美|泸溪河
      البيك`,
    weak: `
      food|eat|ate|drink|bar|kitchen|wrap|bowl|wine|meituan|roll|dish|feast|吃|喝|饭|餐|面|粉|茶|汤|饼|饭店|海鲜|夜市
      美团|大众点评|沙县|鸡|鸭|串|羹`,
  },
  groceries: {
    terms: `
      grocery|groceries|grocer|grocery shopping|food shopping|food shop|weekly shop|supermarket|hypermarket|minimart
      mini mart|mini market|minimarket|convenience store|corner shop|farmers market|wet market|baqala|bakala
      supermercado|hipermercado|minimercado|supermarché|supermarkt|supermercato|pasaraya|pasar raya|pasar mini
      cash & carry|butcher|talho|frutaria|greengrocer|vegetable|veggies|veg|fruit|milk|egg|bread|butter|cheese|yogurt
      yoghurt|laban|flour|sugar|cereal|cooking oil|olive oil|meat|banana|apples|oranges|grapes|mangoes|strawberries
      watermelon|tomato|potato|onion|bottled water|bottle of water|water bottles|drinking water|mineral water
      toilet paper|tissue|detergent|dish soap|superstore|food market|fresh market|provisions|pantry|fishmonger|butchery
      liquor store|bottle shop|off licence|mercearia|épicerie|alimentari|kedai runcit|avocado|lemon|lime juice|peach
      pear|plum|cherries|berries|blueberries|raspberries|kiwi|melon|pineapple|papaya|pomegranate|mango|durian|coconut
      fig|dates|nuts|almonds|cashews|pistachios|walnuts|peanuts|raisins|garlic|ginger|carrot|cucumber|lettuce|spinach
      cabbage|broccoli|cauliflower|eggplant|zucchini|peppers|mushroom|celery|corn|beans|lentils|chickpeas|herbs|spice
      salt|vinegar|soy sauce|sauce|ketchup|mayonnaise|honey|jam|peanut butter|nutella|oats|granola|tofu|kimchi|salmon
      tuna|shrimp|prawns|mince|minced beef|ground beef|chicken breast|chicken thigh|lamb|mutton|pork|bacon|ham|sausage
      cream cheese|oat milk|soy milk|coffee beans|instant coffee|tea bags|instant noodles|cup noodles|frozen food
      canned food|bag of rice|basmati|chips|crisps|cracker|biscuit|candy|sweets|gum|chewing gum|baby formula|baby food
      milk powder|diaper|nappies|wipes|paper towel|kitchen roll|toilet roll|trash bag|garbage bag|bin bag|cling film
      foil|laundry detergent|washing powder|washing up liquid|fabric softener|bleach|sponge|cleaning supplies
      household supplies|sparkling water|water gallon|water refill|买菜|菜场|菜市场|农贸市场|超市|中超|便利店|小卖部
      杂货|生鲜|食材|蔬菜|青菜|白菜|土豆|西红柿|豆腐|水果|西瓜|香蕉|葡萄|草莓|橙子|橘子|芒果|榴莲|车厘子|椰枣|牛奶|酸奶
      鸡蛋|大米|面粉|粮油|食用油|调料|调味|酱油|老干妈|猪肉|牛肉|羊肉|鸡肉|排骨|买肉|买米|零食|坚果|方便面|泡面|挂面
      速冻|火锅底料|买水|矿泉水|桶装水|纯净水|饮用水|瓶水|纸巾|卫生纸|洗衣液|洗洁精|囤货|スーパー|买了点菜|买点菜
      买了菜|菜钱|菜店|肉店|水果店|粮店|副食|早市|葱|生姜|大蒜|辣椒|青椒|黄瓜|茄子|番茄|萝卜|菠菜|生菜|芹菜|韭菜|香菜
      西兰花|花菜|豆芽|豆角|玉米|红薯|南瓜|冬瓜|蘑菇|香菇|木耳|莲藕|山药|桃子|水蜜桃|梨|柚子|柠檬|菠萝|荔枝|龙眼|蓝莓
      樱桃|猕猴桃|火龙果|哈密瓜|山竹|石榴|牛油果|椰子|红枣|花生|瓜子|核桃|开心果|五花肉|里脊|牛腩|鸡胸|鸡腿|鸡爪|肉馅
      香肠|腊肉|火腿|培根|三文鱼|带鱼|虾仁|买鱼|生抽|老抽|蚝油|料酒|陈醋|香醋|食盐|白糖|味精|鸡精|花椒|豆瓣酱|辣酱|榨菜
      咸菜|泡菜|腐乳|淀粉|粉丝|粉条|麦片|燕麦|蜂蜜|果酱|黄油|奶酪|芝士|橄榄油|花生油|菜籽油|香油|袋米|吐司|饼干|薯片
      辣条|糖果|巧克力|口香糖|罐头|咖啡豆|茶叶|鲜奶|豆奶|奶粉|辅食|尿不湿|纸尿裤|湿巾|抽纸|卷纸|厕纸|垃圾袋|保鲜膜
      洗衣粉|消毒液|清洁剂|桶水
      بقالة|تموينات|أسواق|سوبرماركت`,
    chains: `
      walmart|wal-mart|costco|sam's club|sams club|kroger|safeway|whole foods|trader joe's|trader joes|publix
      albertsons|wegmans|h-e-b|h mart|99 ranch|winco|loblaws|7-eleven|7 eleven|7-11|circle k|tesco|sainsbury's
      sainsburys|sainsbury|asda|morrisons|waitrose|ocado|aldi|lidl|rewe|edeka|kaufland|billa|carrefour|auchan|leclerc
      intermarché|monoprix|franprix|mercadona|continente|pingo doce|minipreço|esselunga|conad|albert heijn|migros|spar
      woolworths|coles|lulu hypermarket|lulu|panda retail|hyperpanda|panda|tamimi markets|tamimi|danube|al othaim
      othaim|bindawood|bin dawood|nesto|spinneys|choithrams|union coop|al maya|al meera|west zone|instashop|bigbasket
      blinkit|zepto|instamart|dmart|reliance fresh|fairprice|ntuc|cold storage|sheng siong|99 speed mart|speedmart
      jaya grocer|mydin|aeon|big c|lotus's|indomaret|alfamart|familymart|family mart|lawson|oxxo|emart|gs25|parknshop
      wellcome|meijer|food lion|stop & shop|giant eagle|harris teeter|ralphs|vons|sprouts|shoprite|wawa|sobeys
      no frills|t&t|iceland foods|m&s food|penny markt|hofer|jumbo supermarkt|delhaize|colruyt|super u|picard|eroski
      alcampo|eurospin|biedronka|żabka|rema 1000|pyaterochka|magnit|bim|a101|farm superstores|manuel market|al raya
      al sadhan|ninja grocery|géant|viva supermarket|grandiose|kibsons|talabat mart|noon minutes|sultan center|naivas
      pick n pay|checkers|village grocer|econsave|kk mart|tops market|makro|winmart|sm supermarket|puregold|ito yokado
      seiyu|ministop|lotte mart|homeplus|沃尔玛|家乐福|山姆会员店|山姆|开市客|麦德龙|奥乐齐|盒马鲜生|盒马|永辉超市|永辉
      华润万家|大润发|物美|联华|胖东来|永旺|叮咚买菜|朴朴|小象超市|美团买菜|美团优选|多多买菜|钱大妈|百果园|罗森|便利蜂
      美宜佳|全家便利店|百佳|惠康|全聯|温超|苏果|中百|家家悦|天虹|世纪联华|京客隆|红旗连锁|七鲜|易捷|十足|每日优鲜
      京东到家|鲜丰水果|锅圈|三只松鼠|良品铺子|来伊份|零食很忙|赵一鸣
      بنده|العثيم|الدانوب|كارفور`,
    weak: 'market|mart|coop|co-op|water|rice|chicken|beef|fish|chocolate|produce|菜|肉|水|米|鱼|虾|面包|苹果|食品|全家|箱水',
  },
};
