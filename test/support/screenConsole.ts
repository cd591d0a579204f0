import { format } from 'node:util';

const messages: string[] = [];

/** Makes each test of the calling file fail if it leaves a warning or an error on the console. */
export function failOnConsoleOutput() {
  beforeEach(() => {
    for (const method of ['warn', 'error'] as const) {
      jest.spyOn(console, method).mockImplementation((...args) => messages.push(format(...args)));
    }
  });

  afterEach(() => {
    expect(consumeConsoleOutput()).toEqual([]);
  });
}

/** Returns the messages logged so far and marks them as expected. */
export function consumeConsoleOutput() {
  return messages.splice(0);
}
