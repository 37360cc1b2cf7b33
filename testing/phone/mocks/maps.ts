jest.mock('react-native-maps', () => require('../googleMap').mapsLibrary);
