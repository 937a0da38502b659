export { createHub, type SocketServer } from './hub';
export { serveSockets } from './sockets';
