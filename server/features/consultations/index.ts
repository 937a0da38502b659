export { countChats } from './counts';
export { consultationHandlers, socketHandlers } from './handlers';
export { releaseConsultations } from './lifecycle';
export { findPlanToBook, lockRevisions, type PlanToBook } from './planReading';
export { eraseConsultations, hasConsultations } from './records';
