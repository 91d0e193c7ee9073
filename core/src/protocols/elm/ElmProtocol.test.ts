import { expect, it } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../time';
import { decodeAscii, encodeAscii } from '../bytes';
import { ElmProtocol } from './ElmProtocol';

const OBD_BUS = { name: 'OBD-II', commands: ['ATTP6'] };
const RUNNING_REPLIES = {
  'STP 42': '?',
  ATDPN: 'A6',
  '0100': '7E8064100BE3FA813',
  '010D': '7E803410D50',
  '010C': '7E804410C0FA0',
};

/** An adapter that answers each command after 100 ms. A command without an entry in `replies` finds nothing. */
class Conversation {
  nowMs = 0;
  readonly commands = [];
  readonly outputs = [];
  private readonly protocol;
  private pendingCommand;

  constructor(knownBus?) {
    this.protocol = new ElmProtocol(knownBus);
    this.handleOutput(this.protocol.openSession(0));
  }

  get samples() {
    return this.outputs.flatMap(({ samples }) => samples);
  }

  runFor(durationMs: number, replies, { hasTimer = true } = {}) {
    for (const endMs = this.nowMs + durationMs; this.nowMs < endMs; this.nowMs += 100) {
      const command = this.pendingCommand;
      this.pendingCommand = undefined;
      if (command !== undefined) {
        const reply = { ATZ: 'ELM327 v1.4b', ...replies }[command] ?? (/^AT(?!MP)/.test(command) ? 'OK' : 'NO DATA');
        this.handleOutput(this.protocol.receiveBytes(encodeAscii(`${reply}\r\r>`), this.nowMs));
      } else if (hasTimer) {
        this.handleOutput(this.protocol.checkTimeouts(this.nowMs));
      }
    }
  }

  private handleOutput(output) {
    this.outputs.push(output);
    for (const bytes of output.writes) {
      this.pendingCommand = decodeAscii(bytes).trim();
      this.commands.push(this.pendingCommand);
    }
  }
}

it('keeps polling without a timer after the engine did not answer', () => {
  const conversation = new Conversation(OBD_BUS);
  conversation.runFor(5 * SECOND_MS, RUNNING_REPLIES, { hasTimer: false });
  conversation.runFor(SECOND_MS, {}, { hasTimer: false });

  conversation.runFor(SECOND_MS, RUNNING_REPLIES, { hasTimer: false });

  expect(conversation.samples.at(-1)).toMatchObject({ engineRpm: 1000 });
});

it('reports the protocol on which the engine answered', () => {
  const conversation = new Conversation();

  conversation.runFor(5 * SECOND_MS, RUNNING_REPLIES);

  expect(conversation.outputs.flatMap(({ detectedBus }) => detectedBus ?? [])).toEqual([OBD_BUS]);
});

it('does not search when the engine answers on the known bus', () => {
  const conversation = new Conversation(OBD_BUS);

  conversation.runFor(5 * SECOND_MS, RUNNING_REPLIES);

  expect(conversation.commands).not.toContain('STP 42');
});

it('polls a parked vehicle at most 4 times a minute', () => {
  const conversation = new Conversation(OBD_BUS);
  conversation.runFor(2 * MINUTE_MS, {});
  conversation.commands.length = 0;

  conversation.runFor(10 * MINUTE_MS, {});

  expect(conversation.commands.filter((command) => command === '010D').length).toBeLessThanOrEqual(40);
});

it('notices within 20 seconds that a parked vehicle has started', () => {
  const conversation = new Conversation(OBD_BUS);
  conversation.runFor(10 * MINUTE_MS, {});

  conversation.runFor(20 * SECOND_MS, RUNNING_REPLIES);

  expect(conversation.samples.at(-1)).toMatchObject({ engineRpm: 1000 });
});
