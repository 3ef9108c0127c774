const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Adds Swift to the app's launch, once React Native's factory exists. It fails if the template has changed.
 * @param {import('expo/config').ExpoConfig} config @param {string} tag @param {string} swift
 */
exports.insertIntoAppDelegate = (config, tag, swift) =>
  withAppDelegate(config, (mod) => {
    const src = mod.modResults.contents;
    const anchor = /^ +reactNativeFactory = factory$/;
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag,
      src,
      newSrc: swift,
      anchor,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
