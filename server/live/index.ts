export { createHub, type SocketServer } from './hub';
export { relayThroughPostgres } from './relay';
export { serveSockets } from './sockets';
