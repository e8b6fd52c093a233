import { format } from 'util';

let messages = [];

beforeEach(() => {
  messages = [];
  for (const level of ['warn', 'error']) {
    console[level] = (...values) => messages.push(format(...values));
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
  }
});
