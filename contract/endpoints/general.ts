import { serverInfo } from '../schemas/accounts';
import { erasedCustomers, erasureQuery } from '../schemas/erasure';
import { pageOf, pageQuery } from '../schemas/fields';
import { badges, notification, readNotifications } from '../schemas/notifications';
import { photoQuery, uploadedPhoto } from '../schemas/uploads';
import { everyone, operators, type EndpointTable } from './endpoint';

export const generalEndpoints = {
  checkHealth: {
    summary: 'Check that the database answers',
    method: 'GET',
    path: '/health',
    access: 'public',
  },
  getServerInfo: {
    summary: 'Read what the app needs before sign-in',
    method: 'GET',
    path: '/info',
    access: 'public',
    response: serverInfo,
  },
  uploadPhoto: {
    summary: 'Upload a photo',
    method: 'POST',
    path: '/uploads',
    access: everyone,
    file: 'photo',
    response: uploadedPhoto,
    creates: true,
  },
  getPhoto: {
    summary: 'Open a photo by its expiring link',
    method: 'GET',
    path: '/photos/:id',
    access: 'public',
    query: photoQuery,
    response: 'image/jpeg',
  },
  listNotifications: {
    summary: 'List your notifications',
    method: 'GET',
    path: '/notifications',
    access: everyone,
    query: pageQuery,
    response: pageOf(notification),
  },
  markNotificationsRead: {
    summary: 'Mark your notifications as read: all, one, or those of a booking or a chat',
    method: 'POST',
    path: '/notifications/read',
    access: everyone,
    body: readNotifications,
  },
  getBadges: {
    summary: 'Count your unread notifications and messages, and the chats in the queue',
    method: 'GET',
    path: '/badges',
    access: everyone,
    response: badges,
  },
  findErasedCustomers: {
    summary: 'Learn which of these customers have deleted their account',
    method: 'GET',
    path: '/erased-customers',
    access: operators,
    query: erasureQuery,
    response: erasedCustomers,
  },
} as const satisfies EndpointTable;
