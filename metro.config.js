const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    // Metro's own import transform emits less code than Babel's. Inline requires evaluate a module
    // at its first use, which keeps screens and large libraries out of the launch.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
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
