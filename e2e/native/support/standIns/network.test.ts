import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import axios from 'axios';
import { Server } from 'socket.io';
import { io } from 'socket.io-client';
import { appendFile } from '../../../../src/utils/device/files';
import { serverUrl } from '../../../../src/utils/device/serverUrl';
import { images } from '../images';
import { phone } from '../phone';
import { writeFile } from './disk';

const echoServer = createServer(async (request, response) => {
  response.setHeader('x-content-type', request.headers['content-type'] ?? '');
  response.end(await buffer(request));
});
const live = new Server(echoServer);

beforeAll(async () => {
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');
  phone.network.connectTo(`http://127.0.0.1:${(echoServer.address() as AddressInfo).port}`);
});

afterAll(() => {
  echoServer.closeAllConnections();
  return live.close();
});

test("a file's bytes reach the server as multipart", async () => {
  const photo = await images.small();
  const form = new FormData();
  appendFile(form, { uri: writeFile(photo), name: 'photo.jpg', type: 'image/jpeg' });
  const { data, headers } = await axios.post(serverUrl, form, {
    responseType: 'arraybuffer',
    onUploadProgress: () => {},
  });
  expect(headers['x-content-type']).toMatch(/^multipart\/form-data; boundary=/);
  expect(Buffer.from(data).includes(photo)).toBe(true);
});

test('going offline breaks requests and sockets, and going online mends them', async () => {
  const socket = io(serverUrl, { transports: ['websocket'], reconnection: false });
  await new Promise<void>((resolve) => socket.on('connect', resolve));
  const dropped = new Promise((resolve) => socket.on('disconnect', resolve));
  phone.network.goOffline();
  await dropped;
  await expect(axios.get(serverUrl)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  phone.network.goOnline();
  expect((await axios.get(serverUrl)).status).toBe(200);
});
