import { mergeConfig } from '@react-native/metro-config';
import phoneConfig from '../../metro.config';

/** The phone's Metro configuration, for the web platform. `react-native` is the only module that it maps. */
export const createMetroConfig = port =>
  mergeConfig(phoneConfig, {
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      useWatchman: false,
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
    server: { port },
    watchFolders: [phoneConfig.projectRoot],
    reporter: {
      update: ({ type, error }) =>
        type === 'bundling_error' && console.error(error.message),
    },
  });
