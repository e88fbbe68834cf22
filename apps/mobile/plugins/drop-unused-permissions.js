const { AndroidConfig, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const android = (name) => `android.permission.${name}`;

/** What Expo's template and the libraries ask for, and the app never uses. */
const unused = [
  // Only the dev menu draws over other apps, and the system's photo picker needs no permission.
  ...['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE'].map(android),
  // NetInfo's Wi-Fi details, and the secure store's biometric lock.
  ...['ACCESS_WIFI_STATE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'].map(android),
  // expo-notifications brings Firebase's remote push, the install referrer and launchers' badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  android('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Expo applies the first plugin's changes last, so list this one first. */
module.exports = function dropUnusedPermissions(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, unused);
  config = withInfoPlist(config, (plist) => {
    // expo-task-manager adds background fetch, which the location task does not need.
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return plist;
  });
  return withEntitlementsPlist(config, (entitlements) => {
    // Notifications are local, and Xcode can't sign remote push with a free account.
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
