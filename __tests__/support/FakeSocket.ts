/** Replaces the global WebSocket. Tests play the server through its handlers. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  static install(): void {
    FakeSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeSocket });
  }

  static getLatest(): FakeSocket {
    return FakeSocket.instances.at(-1)!;
  }

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  receive(resources: string[]): void {
    this.onmessage?.({ data: JSON.stringify({ resources }) });
  }
}
