import type {Translation} from '../translation';

export const en = {
  "food": "Food",
  "groceries": "Groceries",
  "transport": "Transport",
  "fuel": "Fuel",
  "hotels": "Hotels",
  "flights": "Flights",
  "shopping": "Shopping",
  "entertainment": "Entertainment",
  "rent": "Rent",
  "mortgage": "Mortgage",
  "car_payment": "Car payment",
  "utilities": "Utilities",
  "internet": "Internet and phone",
  "healthcare": "Healthcare",
  "education": "Education",
  "insurance": "Insurance",
  "gifts": "Gifts",
  "fees": "Fees",
  "office": "Office",
  "other": "Other"
};

export const zh: Translation<typeof en> = {
  "food": "餐饮",
  "groceries": "超市日用",
  "transport": "交通",
  "fuel": "加油",
  "hotels": "酒店",
  "flights": "机票",
  "shopping": "购物",
  "entertainment": "娱乐",
  "rent": "房租",
  "mortgage": "房贷",
  "car_payment": "车贷",
  "utilities": "水电燃气",
  "internet": "网络通讯",
  "healthcare": "医疗",
  "education": "教育",
  "insurance": "保险",
  "gifts": "人情礼物",
  "fees": "签证与手续费",
  "office": "办公",
  "other": "其他"
};
