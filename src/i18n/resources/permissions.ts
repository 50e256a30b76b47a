import type {Translation} from '../translation';

export const en = {
  names: {camera: 'camera', microphone: 'microphone', photos: 'photos'},
  separator: ', ',
  denied: 'No access to {{names}}',
  openSettings: 'Open settings',
};

export const zh: Translation<typeof en> = {
  names: {camera: '相机', microphone: '麦克风', photos: '相册'},
  separator: '、',
  denied: '{{names}}权限未开启',
  openSettings: '去设置',
};
