// Each read of an export calls `require` again, which under Jest is a search.
jest.mock('react-native', () => {
  const actual = jest.requireActual('react-native');
  const loaded = {};
  return new Proxy(actual, {get: (_, name) => (loaded[name] ??= actual[name])});
});
