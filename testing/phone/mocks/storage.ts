jest.mock('react-native-mmkv', () => {
  const {device} = require('../device');
  return {
    createMMKV(config) {
      device.storageConfig = config;
      return {
        getString: key => device.storage.get(key),
        set: (key, value) => void device.storage.set(key, value),
        remove: key => device.storage.delete(key),
        getAllKeys: () => [...device.storage.keys()],
        trim() {},
        encrypt(encryptionKey, encryptionType) {
          device.storageConfig = {...config, encryptionKey, encryptionType};
        },
      };
    },
  };
});

jest.mock('expo-secure-store', () => {
  const {device} = require('../device');
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItem: name => device.secrets.get(name) ?? null,
    setItem(name, value, options) {
      device.secrets.set(name, value);
      device.secretOptions.set(name, options);
    },
    deleteItemAsync: async name => void device.secrets.delete(name),
  };
});

jest.mock('expo-file-system', () => {
  const {device} = require('../device');
  class Directory {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }
    create() {}
  }
  class File extends Directory {
    get exists() {
      return device.files.has(this.uri);
    }
    create({overwrite} = {}) {
      if (this.exists && !overwrite) throw new Error('The file exists.');
      device.files.set(this.uri, new Uint8Array());
    }
    write(content) {
      device.files.set(this.uri, new Uint8Array(Buffer.from(content)));
    }
    async bytes() {
      return device.files.get(this.uri).slice();
    }
    delete() {
      if (!device.files.delete(this.uri)) throw new Error('No such file.');
    }
  }
  return {
    Directory,
    File,
    Paths: {document: 'file:///documents', cache: 'file:///cache'},
  };
});

jest.mock('expo-crypto', () => {
  const {createHash, randomFillSync, randomUUID} = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {SHA256: 'sha256'},
    digest: async (algorithm, bytes) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
    getRandomValues: randomFillSync,
    randomUUID,
  };
});
