const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Through `exports`, the app and @hookform/resolvers each get their own copy of react-hook-form.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'react-hook-form'
          ? { ...context, unstable_enablePackageExports: false }
          : context,
        moduleName,
        platform,
      ),
  },
});
