import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens the push socket of `account` and collects its messages. */
export async function openNotificationSocket(baseUrl: string, account) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/notifications/socket`, ['bearer', account.token]);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  await once(socket, 'open');
  return { socket, messages, sendCommand: (command) => socket.send(JSON.stringify(command)) };
}
