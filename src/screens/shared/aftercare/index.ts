export { ProblemsSection } from './ProblemsSection';
export { RatingSection } from './RatingSection';
export { ReportsSection } from './ReportsSection';
export { RevisitNotice } from './RevisitNotice';
