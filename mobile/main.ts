/* eslint-disable @typescript-eslint/no-require-imports -- a static import would bundle both entries */
if (__DEV__ && process.env.EXPO_PUBLIC_ENTRY === 'dev') {
  require('./dev');
} else {
  require('./index');
}
