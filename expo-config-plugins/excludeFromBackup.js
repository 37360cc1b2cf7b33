const {CodeGenerator, withAppDelegate} = require('expo/config-plugins');

const SWIFT = `    for name in ["mmkv", "packages"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** iOS backs up an app's documents unless each folder opts out, which only native code can do. */
module.exports = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      tag: 'exclude-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
