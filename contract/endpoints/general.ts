import { serverInfo } from '../schemas/accounts';
import { pageOf, pageQuery } from '../schemas/fields';
import { notification } from '../schemas/notifications';
import { photoQuery, uploadedPhoto } from '../schemas/uploads';
import { everyone, type EndpointTable } from './endpoint';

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
    summary: 'Mark all your notifications as read',
    method: 'POST',
    path: '/notifications/read',
    access: everyone,
  },
} as const satisfies EndpointTable;
