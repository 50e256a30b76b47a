/** Import this module dynamically, so that xlsx and jszip load with the first export. */
export {exportPackage} from './exportPackage';
export {exportWorkbook} from './exportWorkbook';
