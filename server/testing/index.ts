export { sampleAddress } from './addresses';
export { createClient, type ApiClient, type LooseRequest } from './client';
export { runCommand } from './command';
export { plainImage } from './photos';
export { startPostgres } from './postgres';
export { startSeaweedFs } from './seaweedFs';
export { connectSocket, type TestSocket } from './socket';
export { startStandIn, type ReceivedRequest, type StandInAnswer } from './standIn';
export { withStatements } from './statements';
export { createStorage, type TestStorage } from './storage';
export {
  openingTime,
  serverForTest,
  startTestServer,
  type SignedInClient,
  type TestServer,
  type TestServerOptions,
} from './testServer';
