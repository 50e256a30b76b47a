import type {Translation} from '../translation';

export const en = {
  "appName": "Tallygoose",
  "add": "Add",
  "all": "All",
  "back": "Back",
  "cancel": "Cancel",
  "close": "Close",
  "confirm": "Confirm",
  "delete": "Delete",
  "discard": "Discard",
  "done": "Done",
  "edit": "Edit",
  "loading": "Loading",
  "retry": "Try again",
  "save": "Save",
  "undo": "Undo",
  "you": "You",
  "unnamedMember": "Member",
  "formerMember": "Former member",
  "tabs": {
    "Chat": "Chat",
    "Timeline": "Timeline",
    "Statistics": "Statistics",
    "Reimbursement": "Reimbursement"
  }
};

export const zh: Translation<typeof en> = {
  "appName": "鸿雁账",
  "add": "添加",
  "all": "全部",
  "back": "返回",
  "cancel": "取消",
  "close": "关闭",
  "confirm": "确认",
  "delete": "删除",
  "discard": "放弃",
  "done": "完成",
  "edit": "编辑",
  "loading": "正在加载",
  "retry": "重试",
  "save": "保存",
  "undo": "撤销",
  "you": "我",
  "unnamedMember": "成员",
  "formerMember": "已退出的成员",
  "tabs": {
    "Chat": "记账",
    "Timeline": "动态",
    "Statistics": "统计",
    "Reimbursement": "报销"
  }
};
