export { createHub, type SocketServer } from './hub';
export { noticeOtherWriters } from './otherWriters';
export { relayThroughPostgres } from './relay';
export { serveSockets } from './sockets';
