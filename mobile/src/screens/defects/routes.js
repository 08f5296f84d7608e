import { DefectDetailScreen } from './DefectDetailScreen';
import { ReportDefectScreen } from './ReportDefectScreen';

export const DEFECT_ROUTES = [
  { name: 'ReportDefect', component: ReportDefectScreen },
  { name: 'DefectDetail', component: DefectDetailScreen },
];
