export { googleFcm, type FcmOptions } from './fcm';
export {
  countUnreadNotifications,
  markNotificationsRead,
  notificationHandlers,
  pruneNotifications,
  withdrawNotifications,
} from './inbox';
export { notify, type NotificationTexts } from './notify';
export { startPushSender } from './pushSender';
