import type { ConfigContext } from 'expo/config';

const REQUIRED_VARIABLES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID', 'EAS_PROJECT_ID'];

/** Adds the settings of the environment to `app.json`. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const { env } = process;
  // Without Firebase Cloud Messaging's file, an Android build succeeds and never receives a push.
  const requiredNames = [
    ...REQUIRED_VARIABLES,
    ...(env.EAS_BUILD_PLATFORM === 'android' ? ['GOOGLE_SERVICES_JSON'] : []),
  ];
  const missingNames = requiredNames.filter((name) => !env[name]);
  // A development build loads its JavaScript from `dev/phone`, which uses the emulators.
  if (missingNames.length > 0 && env.APP_VARIANT !== 'development') {
    throw new Error(
      `A production build needs ${missingNames.join(', ')}. Copy .env.example to .env and fill it in, or set APP_VARIANT=development for a development build.`,
    );
  }

  return {
    ...config,
    android: { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_JSON },
    extra: {
      eas: { projectId: env.EAS_PROJECT_ID },
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
    },
  };
}
