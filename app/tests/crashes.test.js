const mockClient = { notify: jest.fn() };
const mockStart = jest.fn(() => mockClient);

jest.mock('@bugsnag/expo', () => ({ default: { start: mockStart } }));

const loadWithKey = (key) => {
  jest.resetModules();
  jest.doMock('../src/helpers/settings', () => ({ BUGSNAG_KEY: key }));
  return require('../src/helpers/crashes');
};

test('without a key Bugsnag never starts', () => {
  loadWithKey(undefined).reportCrash(new Error('Broken'));
  expect(mockStart).not.toHaveBeenCalled();
});

test('with a key a crash is reported, without what the user typed', () => {
  const error = new Error('Cannot read +254712345678');
  loadWithKey('key').reportCrash(error);
  expect(mockClient.notify).toHaveBeenCalledWith(error);

  const event = { errors: [{ errorClass: 'Error', errorMessage: error.message }], breadcrumbs: [error.message] };
  mockStart.mock.calls[0][0].onError(event);
  expect(JSON.stringify(event)).not.toContain('254712345678');
  expect(event.errors[0].errorClass).toBe('Error');
});
