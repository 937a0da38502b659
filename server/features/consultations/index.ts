export { countChats } from './counts';
export { consultationHandlers, socketHandlers } from './handlers';
export { releaseConsultations } from './lifecycle';
export { consultationOfPlan } from './plans';
export { eraseConsultations, hasConsultations } from './records';
