import { SECOND_MS } from '../../time';
import { encodeAscii } from '../bytes';
import type { EngineProtocol, ProtocolOutput, VehicleBus } from '../engineProtocol';
import { ElmResponseReader } from './ElmResponseReader';
import { runElmScript } from './elmScript';
import type { ElmScript } from './types';

const COMMAND_TIMEOUT_MS = 3 * SECOND_MS;

/** Runs the ELM327 and STN command script with one command in flight. */
export class ElmProtocol implements EngineProtocol {
  private readonly reader = new ElmResponseReader();
  private script: ElmScript;
  private phase: 'awaitingReply' | 'interrupting' | 'delaying' = 'delaying';
  private deadlineMs = Infinity;

  constructor(private knownBus?: VehicleBus) {
    this.script = runElmScript(knownBus);
  }

  openSession(nowMs: number): ProtocolOutput {
    this.script = runElmScript(this.knownBus);
    return this.resumeScript([], nowMs);
  }

  receiveBytes(bytes: Uint8Array, nowMs: number): ProtocolOutput {
    const output: ProtocolOutput = { samples: [], writes: [] };
    for (const lines of this.reader.readResponses(bytes)) {
      if (this.phase !== 'delaying') this.resumeScript(lines, nowMs, output);
    }
    return output;
  }

  checkTimeouts(nowMs: number): ProtocolOutput {
    if (nowMs < this.deadlineMs) return { samples: [], writes: [] };
    if (this.phase === 'delaying') return this.resumeScript([], nowMs);
    if (this.phase === 'interrupting') return this.openSession(nowMs);
    // A monitor on a silent bus never ends by itself. A space stops it; a carriage return could start it again.
    this.phase = 'interrupting';
    this.deadlineMs = nowMs + COMMAND_TIMEOUT_MS;
    return { samples: [], writes: [encodeAscii(' ')] };
  }

  /** Runs the script up to its next command or delay. */
  private resumeScript(
    lines: string[],
    nowMs: number,
    output: ProtocolOutput = { samples: [], writes: [] },
  ): ProtocolOutput {
    const step = this.script.next({ lines, nowMs }).value;
    if (!step) return output;
    if ('sample' in step) {
      output.samples.push(step.sample);
      return this.resumeScript([], nowMs, output);
    }
    if ('detectedBus' in step) {
      this.knownBus = step.detectedBus;
      output.detectedBus = step.detectedBus;
      return this.resumeScript([], nowMs, output);
    }
    if ('command' in step) {
      output.writes.push(encodeAscii(`${step.command}\r`));
      this.phase = 'awaitingReply';
      this.deadlineMs = nowMs + (step.timeoutMs ?? COMMAND_TIMEOUT_MS);
    } else {
      this.phase = 'delaying';
      this.deadlineMs = nowMs + step.delayMs;
    }
    return output;
  }
}
