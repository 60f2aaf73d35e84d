import { format } from 'node:util';

import fc from 'fast-check';

import { removeTemporarySqlDrivers } from './temporarySqlDriver';

fc.configureGlobal({ seed: 20270114 });

// Console output fails the test. A test that expects some replaces the spy's implementation.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});

afterAll(removeTemporarySqlDrivers);
