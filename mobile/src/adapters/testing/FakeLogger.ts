export class FakeLogger {
  readonly logError = jest.fn();
}
